import { i18n } from '@/i18n';
import { createDateFormatter } from '@/i18n/dateFormatter';
import { createProblem } from '@/testing/fakeServer';
import { buildInspection } from '@/testing/inspections';
import { startTestRuntime } from '@/testing/testRuntime';
import { shareReport } from './shareReport';

async function startApp(fields = {}, language = 'en') {
  const app = await startTestRuntime();
  const cachedInspection = buildInspection({ status: 'Completed', completedAt: '2027-01-09T20:38:00.000Z', ...fields });
  const t = i18n.getFixedT(language);
  const dates = createDateFormatter({ t, language, utcOffsetMinutes: 330, getTime: Date.now });
  app.server.respond('GET /inspections/inspection-1', { body: { ...cachedInspection, photoUrls: ['/uploads/1'] } });
  app.server.respond('GET /uploads/1', { body: Uint8Array.of(255, 216, 255).buffer });
  return {
    ...app,
    shareReport: () => app.dispatch(shareReport(cachedInspection, { t, dates, language, organisationName: 'DGM' })),
    getHtml: () => app.device.pdf.createPdf.mock.lastCall[0],
  };
}

it('shares a PDF that is named after the site and the local date', async () => {
  const app = await startApp();

  await app.shareReport();

  expect(app.device.files.shareLocalFile).toHaveBeenCalledWith('file:///report.pdf', {
    fileName: 'Bhedaghat-Quarry-2027-01-10.pdf',
    mimeType: 'application/pdf',
  });
});

it('embeds a photo that the cached record lacks', async () => {
  const app = await startApp();

  await app.shareReport();

  expect(app.getHtml()).toContain('src="data:image/jpeg;base64,/9j/"');
});

it("escapes every user's text", async () => {
  const text = '<b>"A&B"';
  const checklist = [{ item: text, result: 'pass' }];
  const app = await startApp({ siteName: text, remarks: text, inspectorName: text, officeName: text, checklist });

  await app.shareReport();

  expect(app.getHtml()).not.toContain('<b>');
  expect(app.getHtml()).toContain('<h1>&#60;b&#62;&#34;A&#38;B&#34;</h1>');
});

it.each(['निरीक्षण रिपोर्ट', 'बाड़ लगी है', '10 जनवरी 2027, 02:08'])('writes %s in a Hindi report', async (text) => {
  const app = await startApp({ checklist: [{ item: 'Fenced', hindiItem: 'बाड़ लगी है', result: 'pass' }] }, 'hi');

  await app.shareReport();

  expect(app.getHtml()).toContain(text);
});

it('shares nothing when a photo cannot be fetched', async () => {
  const app = await startApp();
  app.server.respond('GET /uploads/1', createProblem(500, 'INTERNAL_ERROR'));

  expect(await app.shareReport()).toMatchObject({ code: 'INTERNAL_ERROR' });
  expect(app.device.files.shareLocalFile).not.toHaveBeenCalled();
});

it.each([
  [[], undefined],
  [['/uploads/1'], { code: 'CONNECTION_REQUIRED' }],
])('offline, with the photos %j, yields %j', async (photoUrls, expectedError) => {
  const app = await startApp({ photoUrls });
  app.device.network.setOnline(false);

  expect(await app.shareReport()).toEqual(expectedError);
});

it('reports a document that cannot be printed', async () => {
  const app = await startApp();
  app.device.pdf.createPdf.mockRejectedValue(new Error('No space left on device'));

  expect(await app.shareReport()).toEqual({ code: 'FILE_SHARING_FAILED' });
});
