import { buffer } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/node';
import type { ImportKind } from '../../src/domain/imports.ts';
import { unpackRows } from '../../src/modules/imports/parsing/batches.ts';
import { parseFile } from '../../src/modules/imports/parsing/parse-file.ts';
import { startTestServer } from './test-server.ts';

export const PASS_HEADER = 'Pass no,Issued at,Valid until,Mineral,Quantity tonnes,Vehicle reg no,Origin,Destination';

export async function parseContent(kind: ImportKind, content: string | Buffer) {
  const file = await parseFile({ kind, content: Buffer.from(content), timeZone: 'Asia/Kolkata' });
  return { ...file.report, values: [...unpackRows(file.batches)].map(({ values }) => values) };
}

/** Returns the first sheet of the workbook that a supertest request receives. */
export async function readSheetRows(request) {
  const response = await request
    .buffer()
    .parse((stream, callback) => buffer(stream).then((content) => callback(null, content)))
    .expect(200);
  return (await readXlsxFile(response.body))[0].data;
}

export async function startImportServer() {
  const server = await startTestServer();
  const admin = server.addUser(['official', 'admin'], { employeeCode: 'ADMIN' });
  const uploadLines = (route: string, ...lines: string[]) =>
    admin.post(`/admin/imports/${route}`).attach('file', Buffer.from(lines.join('\n')), 'data.csv');
  return {
    server,
    admin,
    uploadLines,
    /** Returns the created, updated and unchanged counts. */
    async importLines(route: string, ...lines: string[]) {
      const { body } = await uploadLines(route, ...lines).expect(200);
      return [body.createdCount, body.updatedCount, body.unchangedCount];
    },
    listRowErrors: async (route: string, ...lines: string[]) =>
      (await uploadLines(route, ...lines).expect(422)).body.rowErrors,
    listItems: async (route: string) => (await admin.get(route).expect(200)).body.items,
  };
}
