import { createFakeDevice } from '@/testing/fakeDevice';
import { pickDraftPhotos, recoverDraftPhotos } from './draftPhotos';

async function createDeviceWithPendingPhoto(draftKey: string) {
  const device = createFakeDevice();
  await pickDraftPhotos(device, draftKey, 'camera', 3);
  device.photos.recoverPhotos.mockResolvedValue(['photo-1']);
  return device;
}

it('recovers a photo for the draft that opened the camera', async () => {
  const device = await createDeviceWithPendingPhoto('rohit:grievance:');

  expect(await recoverDraftPhotos(device, 'rohit:grievance:')).toEqual(['photo-1']);
});

it.each([
  ['another form', 'rohit:inspectionFindings:1'],
  ['another user', 'meena:grievance:'],
])('recovers no photo for %s', async (_title, draftKey) => {
  const device = await createDeviceWithPendingPhoto('rohit:grievance:');

  expect(await recoverDraftPhotos(device, draftKey)).toEqual([]);
});
