import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { api } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startMutation } from '@/store/requests';

/** Marks a record's notifications read while its screen is open. Pass the cached record, so that a change marks again. */
export function useMarkRead(record: { id: string } | undefined): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (record && isFocused)
      void dispatch(startMutation(api.endpoints.markNotificationsRead, { body: { recordId: record.id } }));
  }, [dispatch, record, isFocused]);
}
