import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MODULES } from '@/bootstrap/modules';
import { indexOutboxKinds } from '@/features/outbox/useOutboxKinds';
import { advanceTime, startTestRuntime } from '@/testing/testRuntime';

// The files hold storage values as phones have them. A later version migrates the values and never edits the files.
const readFixture = (name: string) => readFileSync(path.join(__dirname, '../testing/fixtures/1.0.0', name), 'utf8');
const STORED_OUTBOX = readFixture('persist-outbox.txt');
const STORED_DRAFTS = readFixture('persist-drafts.txt');

const toId = (suffix: string) => `00000000-0000-4000-8000-0000000000${suffix}`;
const getQueueFields = (suffix: string) => ({ clientId: toId(suffix), capturedAt: '2027-01-10T04:30:00.000Z' });

const EXPECTED_BODIES = {
  'POST /grievances': {
    ...getQueueFields('01'),
    category: 'pay',
    subject: 'भत्ता नहीं मिला',
    description: 'Not credited for November',
    isConfidential: true,
  },
  'POST /uploads': {
    clientId: toId('02'),
    recordType: 'grievance',
    recordId: toId('01'),
    file: `content of ${toId('02')}`,
  },
  [`POST /grievances/${toId('01')}/comments`]: { ...getQueueFields('03'), text: 'Also December' },
  'POST /leave-requests': {
    ...getQueueFields('04'),
    leaveTypeId: toId('91'),
    startDate: '2027-02-08',
    endDate: '2027-02-09',
    halfDay: false,
    reason: 'Family function',
  },
  'POST /breakdowns': {
    ...getQueueFields('05'),
    vehicleId: toId('92'),
    issueType: 'engine',
    description: 'Engine overheated',
    odometer: 84312,
    lat: 23.28,
    lng: 79.69,
    locationText: '',
  },
  [`POST /breakdowns/${toId('05')}/messages`]: { ...getQueueFields('06'), text: 'Near Bargi dam' },
  'POST /verifications': {
    ...getQueueFields('07'),
    passNo: 'etp-1',
    seenVehicleRegNo: 'ab12cd3456',
    observedQuantityTonnes: 21.42,
    remark: '',
    isFlaggedByOperator: false,
    isPendingCheck: true,
  },
  'POST /inspections': {
    ...getQueueFields('08'),
    siteName: 'Bhedaghat Quarry',
    siteType: 'quarry',
    scheduledDate: '2027-01-10',
    inspectorId: toId('93'),
    lat: 23.28,
    lng: 79.69,
  },
  [`POST /inspections/${toId('08')}/findings`]: {
    ...getQueueFields('09'),
    checklist: [
      { item: 'Boundary pillars', hindiItem: 'सीमा स्तंभ', result: 'pass' },
      { item: 'Sprinklers', result: 'fail' },
    ],
    remarks: 'Dusty',
    followUpDate: '2027-02-10',
    lat: 23.28,
    lng: 79.69,
    accuracyMetres: 8,
  },
};

async function startOnStoredValues() {
  const app = await startTestRuntime();
  await app.stop();
  app.device.storage.values.set('persist:outbox', STORED_OUTBOX).set('persist:drafts', STORED_DRAFTS);
  app.device.photos.addPhoto(toId('02'));
  app.device.photos.addPhoto(toId('21'));
  for (const line of Object.keys(EXPECTED_BODIES)) app.server.respond(line, {});
  app.server.requests.length = 0;
  await app.restart();
  await advanceTime(1000);
  return app;
}

describe('the storage of version 1.0.0', () => {
  it('holds an item of every outbox kind', () => {
    const storedKinds = JSON.parse(JSON.parse(STORED_OUTBOX).items).map((item) => item.kind);
    expect(new Set(storedKinds)).toEqual(new Set(indexOutboxKinds(MODULES).keys()));
  });

  it('sends each item once, with the body that the server may already have hashed', async () => {
    const { server } = await startOnStoredValues();
    const writes = server.requests.filter(({ line }) => !line.startsWith('GET'));
    expect(Object.fromEntries(writes.map(({ line, body }) => [line, body]))).toEqual(EXPECTED_BODIES);
    expect(writes.map(({ userId }) => userId)).toEqual(Array(9).fill('rohit'));
  });

  it("keeps a refused item and another user's item", async () => {
    const app = await startOnStoredValues();
    expect(app.getState().outbox.items).toMatchObject([
      { id: toId('10'), status: 'refused', lastError: { code: 'INVALID_STATE' }, payload: { text: 'Too late' } },
      { id: toId('11'), status: 'queued', ownerId: 'meena' },
    ]);
  });

  it('keeps a draft with its photo', async () => {
    const app = await startOnStoredValues();
    expect(app.getState().drafts.entries).toEqual({
      'rohit:grievance:': {
        clientId: toId('20'),
        values: {
          category: 'safety',
          subject: 'Loose wiring',
          description: '',
          isConfidential: false,
          photoIds: [toId('21')],
        },
      },
    });
    expect(app.device.photos.listPhotoIds()).toEqual([toId('21')]);
  });
});
