import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { startRuntime } from '@/bootstrap/runtime';
import { createFakeDevice } from '../fakeDevice';
import { PERSISTENCE_DELAY_MS, TEST_CONFIG } from '../testRuntime';

const PHOTO_CONTENT = readFileSync('dev/server/demo/photos/quarry.png', 'base64');

/** A phone whose storage fails at random, and whose app process can be killed at any point. */
export function createSimulatedPhone(
  network: { liveBaseUrl: string; faultRate: number },
  isChosen: (probability: number) => boolean,
) {
  const device = createFakeDevice();
  let processCount = 0;

  /** A killed process keeps running in this test, so nothing that it does afterwards may reach the disk. */
  function createProcessDevice(processNumber: number) {
    const guard =
      (operation, failureRate = () => 0) =>
      async (...parameters) => {
        await new Promise(setImmediate);
        if (processNumber !== processCount || isChosen(failureRate())) throw new Error('Simulated storage failure');
        return operation(...parameters);
      };
    const guardStorage = ({ getItem, setItem, removeItem }, failureRate?) => ({
      getItem: guard(getItem, failureRate),
      setItem: guard(setItem, failureRate),
      removeItem: guard(removeItem),
    });
    return {
      ...device,
      storage: guardStorage(device.storage, () => network.faultRate / 4),
      secureStorage: guardStorage(device.secureStorage),
      photos: {
        ...device.photos,
        getUploadPart: (photoId) => device.photos.getUploadPart(photoId) && PHOTO_CONTENT,
        deletePhoto: (photoId) => processNumber === processCount && device.photos.deletePhoto(photoId),
      },
    };
  }

  const phone = {
    device,
    runtime: undefined,
    /** Kills the app without flushing anything, and starts it until the stored outbox can be read. */
    async restart() {
      phone.runtime?.stop();
      phone.runtime = undefined;
      while (!phone.runtime) {
        processCount += 1;
        network.liveBaseUrl = `https://process-${processCount}.test`;
        phone.runtime = await startRuntime(
          { ...TEST_CONFIG, apiUrl: network.liveBaseUrl },
          createProcessDevice(processCount),
        ).catch(() => undefined);
      }
    },
    /** Waits for redux-persist's throttle timer, which is a real timer here and would outlive the test. */
    async stop() {
      phone.runtime?.stop();
      await sleep(PERSISTENCE_DELAY_MS);
    },
  };
  return phone;
}
