import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { lodgeGrievance, startGrievanceOffice } from './support/grievances.ts';
import { createImage, uploadPhoto } from './support/photos.ts';

async function startWithRecord() {
  const setup = await startGrievanceOffice();
  return { ...setup, record: { recordType: 'grievance', recordId: (await lodgeGrievance(setup.employee)).id } };
}

it('stores a photo upright and without metadata', async () => {
  const { employee, record } = await startWithRecord();
  const { url } = (
    await uploadPhoto(employee, record, await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer())
  ).body;

  const { width, height, exif } = await sharp((await employee.get(url)).body).metadata();

  expect({ width, height, exif }).toEqual({ width: 30, height: 40, exif: undefined });
});

it.each(['png', 'webp'])('recognizes %s by content', async (format) => {
  const { employee, record } = await startWithRecord();

  expect((await uploadPhoto(employee, record, await createImage().toFormat(format).toBuffer())).status).toBe(201);
});

it('attaches a replayed upload once', async () => {
  const { employee, record } = await startWithRecord();
  const fields = { ...record, clientId: randomUUID() };
  await uploadPhoto(employee, fields);

  const replay = await uploadPhoto(employee, fields);

  expect([replay.status, (await employee.get(`/grievances/${record.recordId}`)).body.photoUrls]).toEqual([
    200,
    [replay.body.url],
  ]);
});

it('keeps three of four simultaneous photos, and no file of the fourth', async () => {
  const { server, employee, record } = await startWithRecord();

  const responses = await Promise.all(Array.from({ length: 4 }, () => uploadPhoto(employee, record)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409]);
  expect(readdirSync(server.services.config.photoDirectory)).toHaveLength(3);
});

it('lets only the complainant attach a photo', async () => {
  const { official, record } = await startWithRecord();

  expect((await uploadPhoto(official, record)).status).toBe(403);
});

it("serves a photo only within its record's scope", async () => {
  const { server, employee, official, otherOfficial, record } = await startWithRecord();
  const { url } = (await uploadPhoto(employee, record)).body;

  const responses = await Promise.all(
    [official, otherOfficial, server.anonymous].map((client) => client.get(`${url}?size=thumbnail`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 403, 401]);
});

it.each([
  ['text', async () => Buffer.from('not a photo'), 'PHOTO_UNREADABLE'],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'PHOTO_UNREADABLE',
  ],
  ['over 25 megapixels', () => createImage(5100, 5000).jpeg().toBuffer(), 'PHOTO_UNREADABLE'],
  ['over 5 MB', async () => Buffer.alloc(6_000_000), 'PAYLOAD_TOO_LARGE'],
])('refuses %s', async (_title, createContent, code) => {
  const { employee, record } = await startWithRecord();

  expect((await uploadPhoto(employee, record, await createContent())).body.code).toBe(code);
});
