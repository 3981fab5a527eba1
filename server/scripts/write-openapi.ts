import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/http/openapi.ts';
import { routes } from '../src/routes.ts';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
