import { Linking } from 'react-native';
import { i18n } from '@/i18n';
import { createProblem } from '@/testing/fakeServer';
import { advanceTime, startTestRuntime } from '@/testing/testRuntime';
import { enqueueItem } from '../outbox/outboxThunks';
import { shortenRegistration } from './board/shortenRegistration';
import { composeSms } from './contactLinks';
import { convertReportToMessage } from './duplicateReports';
import { parseOdometer } from './odometer';
import { breakdownKind, describeReport, messageKind } from './outboxKinds';

const REPORT = {
  vehicleId: 'vehicle-1',
  vehicleRegNo: 'MP 20 HB 4821',
  issueType: 'tyre',
  description: 'Burst tyre & no spare #2',
  odometer: '62410',
  position: { lat: 23.34, lng: 80.04 },
  locationText: '',
  photoIds: [],
};

it.each([
  ['84312', 84312],
  ['१२३४५', 12345],
  ['1,52,870', 152870],
  ['84312.6', 84312],
  ['84.312', undefined],
  ['843,1', undefined],
  ['-5', undefined],
  ['10000000', undefined],
  ['', undefined],
])('reads the odometer text "%s" as %s', (text, expected) => {
  expect(parseOdometer(text)).toBe(expected);
});

it.each([
  ['MP 20 HB 4821', '4821'],
  ['22 BH 6517 AA', '6517'],
  ['MP 02 AV 77', '77'],
])('labels the marker of %s as %s', (regNo, expected) => {
  expect(shortenRegistration(regNo)).toBe(expected);
});

it("keeps the user's text inside the body of the SMS", () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  composeSms('0761 000-0101', describeReport(i18n.t, REPORT));

  expect(Linking.openURL).toHaveBeenCalledWith(
    'sms:07610000101?body=Tyre%20problem%0A23.34000%2C%2080.04000%0ABurst%20tyre%20%26%20no%20spare%20%232',
  );
});

it('sends a report before older queued items, and before its own photo', async () => {
  const { server, device, dispatch } = await startTestRuntime();
  const lines = ['POST /breakdowns', 'POST /breakdowns/earlier/messages', 'POST /uploads'];
  lines.forEach((line) => server.respond(line, { body: { id: 'any' } }));
  device.network.setOnline(false);
  void dispatch(enqueueItem(messageKind, 'message-1', { breakdownId: 'earlier', text: 'Thank you' }));
  await advanceTime(1000);
  void dispatch(enqueueItem(breakdownKind, 'report-1', { ...REPORT, photoIds: [device.photos.addPhoto()] }));
  await advanceTime(1000);

  device.network.setOnline(true);
  await advanceTime(1000);

  const sentLines = server.requests.map(({ line }) => line).filter((line) => lines.includes(line));
  expect(sentLines).toHaveLength(3);
  expect(sentLines[0]).toBe('POST /breakdowns');
});

it('moves a waiting message to the open report once after a double tap', async () => {
  const { server, dispatch } = await startTestRuntime();
  server.respond('POST /breakdowns', createProblem(409, 'BREAKDOWN_ALREADY_OPEN'));
  server.respond('POST /breakdowns/open/messages', { body: { id: 'any' } });
  await dispatch(enqueueItem(breakdownKind, 'report-1', REPORT));
  await dispatch(enqueueItem(messageKind, 'message-1', { breakdownId: 'report-1', text: 'Near the bridge' }));
  await advanceTime(1000);

  const conversion = convertReportToMessage('report-1', { breakdownId: 'open', text: 'Burst tyre' });
  await Promise.all([dispatch(conversion), dispatch(conversion)]);
  await advanceTime(1000);

  const sentTexts = server.listRequests('POST /breakdowns/open/messages').map(({ body }) => body.text);
  expect(sentTexts.sort()).toEqual(['Burst tyre', 'Near the bridge']);
});
