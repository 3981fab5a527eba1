import { useState } from 'react';
import { showErrorToast } from '@/components/feedback/toast';
import type { Endpoint } from '@/services/api/endpoints';
import { useAppStore } from '@/store/hooks';
import { startMutation, type RequestResult } from '@/store/requests';

export interface RecordAction<Entity> {
  /** Sends a write that is not queued. It never rejects, and yields CONNECTION_REQUIRED at once while offline. */
  sendAction<Argument, Result extends Entity>(
    endpoint: Endpoint<Argument, Result>,
    argument: NoInfer<Argument>,
  ): Promise<RequestResult<Result>>;
  isSending: boolean;
  /** Returns false, after telling the user, while offline. */
  checkConnection(): boolean;
}

/** Sends online writes, and passes each returned record to `onChange`. A write invalidates the queries of its tag. */
export function useRecordAction<Entity = unknown>(onChange?: (record: Entity) => void): RecordAction<Entity> {
  const store = useAppStore();
  const [isSending, setIsSending] = useState(false);
  return {
    isSending,
    async sendAction(endpoint, argument) {
      setIsSending(true);
      const result = await store.dispatch(startMutation(endpoint, argument));
      setIsSending(false);
      if (!result.error) onChange?.(result.data);
      return result;
    },
    checkConnection() {
      const { isOnline } = store.getState().connection;
      if (!isOnline) showErrorToast({ code: 'CONNECTION_REQUIRED' });
      return isOnline;
    },
  };
}
