import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'build/preview';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runExpo(
  `export:embed --entry-file dev/preview.tsx --platform web --dev false --minify false --bundle-output ${OUTPUT_DIRECTORY}/preview.js --assets-dest ${OUTPUT_DIRECTORY}`,
);
const page = readFileSync('dev/public/index.html', 'utf8').replace(/src="[^"]+"/, 'src="/preview.js"');
writeFileSync(`${OUTPUT_DIRECTORY}/index.html`, page);
