import { restoreSession, signOut } from '@/features/auth/sessionThunks';
import { startLiveUpdates } from '@/features/live-updates/liveUpdates';
import { startOutboxSender } from '@/features/outbox/outboxSender';
import { cleanUpStorage } from '@/features/outbox/outboxThunks';
import { indexOutboxKinds } from '@/features/outbox/useOutboxKinds';
import { baseApi } from '@/services/api/baseApi';
import { HttpClient } from '@/services/api/httpClient';
import type { AppConfig } from '@/services/config';
import type { DeviceServices } from '@/services/device/types';
import type { AppServices } from '@/services/ServicesContext';
import { getServerTime, serverTimeReceived } from '@/store/clockSlice';
import { networkChanged } from '@/store/connectionSlice';
import { createStore, type AppStore } from '@/store/createStore';
import { MODULES } from './modules';

/** Everything that runs without a screen. */
export interface Runtime {
  store: AppStore;
  services: AppServices;
  stop(): void;
}

/** Rejects, with nothing changed, if the stored outbox or drafts cannot be read. */
export async function startRuntime(config: AppConfig, device: DeviceServices): Promise<Runtime> {
  const http: HttpClient = new HttpClient({
    baseUrl: config.apiUrl,
    secureStorage: device.secureStorage,
    getServerTime: () => getServerTime(store.getState().clock),
    onServerTime: (serverTimeMs) => store.dispatch(serverTimeReceived(serverTimeMs)),
    onSessionExpired: () => void store.dispatch(signOut({ hasExpired: true })),
  });
  const services = { config, device, http };
  const store = await createStore(services);
  await store.dispatch(restoreSession());
  store.dispatch(cleanUpStorage());

  const stopFunctions = [
    device.network.subscribe((isOnline) => store.dispatch(networkChanged(isOnline))),
    startOutboxSender(store, indexOutboxKinds(MODULES)),
    startLiveUpdates(store, services, MODULES),
    () => store.dispatch(baseApi.util.resetApiState()),
  ];
  return { store, services, stop: () => stopFunctions.forEach((stop) => stop()) };
}
