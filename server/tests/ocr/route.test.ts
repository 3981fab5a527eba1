import { expect, it } from 'vitest';
import { createFakeOcrEngine } from '../support/ocr.ts';
import { createImage } from '../support/photos.ts';
import { startTestServer, type TestUser } from '../support/test-server.ts';

async function startCheckpost(engine = createFakeOcrEngine('eTP No: ETP-2027-018452\n')) {
  const server = await startTestServer({}, engine);
  return { server, operator: server.addUser(['checkpost']) };
}

async function postPhoto(user: Pick<TestUser, 'post'>, content?: Buffer) {
  return user.post('/etp/ocr').attach('file', content ?? (await createImage().jpeg().toBuffer()), 'pass.jpg');
}

it('returns the text and the candidates', async () => {
  const { operator } = await startCheckpost();

  expect((await postPhoto(operator)).body).toEqual({
    text: 'eTP No: ETP-2027-018452',
    passNoCandidates: ['ETP-2027-018452'],
  });
});

it('refuses a user without etp.verify', async () => {
  const { server } = await startCheckpost();

  expect((await postPhoto(server.addUser(['official']))).status).toBe(403);
});

it.each([
  ['text', Buffer.from('not an image'), 'PHOTO_UNREADABLE'],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'PHOTO_UNREADABLE'],
  ['over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1), 'PAYLOAD_TOO_LARGE'],
])('refuses a file that is %s', async (_description, content, expectedCode) => {
  const { operator } = await startCheckpost();

  expect((await postPhoto(operator, content)).body.code).toBe(expectedCode);
});

it('reports a failed worker as OCR_FAILED', async () => {
  const { operator } = await startCheckpost({
    startWorker: () => ({
      readImage: () => Promise.reject(new Error('Out of memory')),
      hasExited: () => false,
      terminate() {},
    }),
  });

  expect((await postPhoto(operator)).body).toMatchObject({ status: 503, code: 'OCR_FAILED' });
});
