import { AppState } from 'react-native';
import type { ApiTag } from '@/services/api/endpoints';
import { addTagTypes, api } from '@/services/api/generated';
import type { AppServices } from '@/services/ServicesContext';
import { liveEventReceived } from '@/store/actions';
import { socketChanged } from '@/store/connectionSlice';
import type { AppStore } from '@/store/createStore';
import { startQuery } from '@/store/requests';
import { selectActiveUserId } from '../auth/sessionSlice';
import type { AppModule } from '../modules/types';
import { openLiveConnection } from './liveConnection';

// One change often sends several events, which then cost one fetch.
const INVALIDATION_DELAY_MS = 150;

/**
 * Holds a socket while a user is signed in, online and in the foreground, and turns its events into refetches.
 * Returns a function that stops it.
 */
export function startLiveUpdates(store: AppStore, services: AppServices, modules: AppModule[]): () => void {
  const { dispatch } = store;
  const pendingTags = new Set<ApiTag>();
  let invalidationTimer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection: (() => void) | undefined;
  let previousUserId: string | undefined;

  function invalidateTags(tags: readonly ApiTag[]): void {
    for (const tag of tags) pendingTags.add(tag);
    invalidationTimer ??= setTimeout(() => {
      invalidationTimer = undefined;
      dispatch(api.util.invalidateTags([...pendingTags]));
      pendingTags.clear();
    }, INVALIDATION_DELAY_MS);
  }

  function openConnection(): () => void {
    return openLiveConnection(services, {
      onOpen(isReconnection) {
        dispatch(socketChanged(true));
        if (isReconnection) invalidateTags(addTagTypes);
      },
      onClose(isUnauthenticated) {
        dispatch(socketChanged(false));
        // The request either refreshes an expired token or finds that the session was revoked.
        if (isUnauthenticated) void dispatch(startQuery(api.endpoints.getProfile, undefined));
      },
      onEvent(event) {
        if (event.type === 'notification.created') invalidateTags(['Notifications']);
        else dispatch(liveEventReceived(event));
        invalidateTags(['Home', ...modules.flatMap((module) => module.liveEventTags?.[event.type] ?? [])]);
      },
    });
  }

  function updateConnection(): void {
    const state = store.getState();
    const userId = selectActiveUserId(state);
    const isResuming = userId === previousUserId;
    previousUserId = userId;
    const isNeeded = userId !== undefined && state.connection.isOnline && AppState.currentState !== 'background';
    if (isNeeded === (closeConnection !== undefined)) return;

    closeConnection?.();
    closeConnection = isNeeded ? openConnection() : undefined;
    if (!isNeeded) return void dispatch(socketChanged(false));
    // After time offline or in the background, the open screens are stale.
    if (isResuming) invalidateTags(addTagTypes);
    const { profile } = state.session;
    for (const { prefetchData } of modules) {
      if (profile && prefetchData) dispatch(prefetchData(profile));
    }
  }

  const unsubscribe = store.subscribe(updateConnection);
  const appStateSubscription = AppState.addEventListener('change', updateConnection);
  updateConnection();
  return () => {
    unsubscribe();
    appStateSubscription.remove();
    closeConnection?.();
    clearTimeout(invalidationTimer);
  };
}
