import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from '@/services/api/generated';
import { useServices } from '@/services/ServicesContext';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startMutation } from '@/store/requests';
import { POSITION_INTERVAL_MS } from '../positionAge';
import { useOwnVehicle } from '../useOwnVehicle';

/** Sends the position while the driver is on duty, online and in the app. It never asks for the permission. */
export function usePositionUpdates(): void {
  const dispatch = useAppDispatch();
  const { location } = useServices().device;
  const isOnline = useAppSelector(selectIsOnline);
  const vehicle = useOwnVehicle().data;
  const id = isOnline && vehicle?.status === 'OnDuty' ? vehicle.id : undefined;

  useEffect(() => {
    if (!id) return;
    let isStopped = false;
    const sendPosition = async (): Promise<void> => {
      if (AppState.currentState === 'background') return;
      const result = await location.getFix({ canPrompt: false });
      if (isStopped || result.status !== 'found') return;
      const { lat, lng } = result.fix;
      await dispatch(startMutation(api.endpoints.recordVehiclePosition, { id, body: { lat, lng } }));
    };
    void sendPosition();
    const timer = setInterval(sendPosition, POSITION_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && sendPosition());
    return () => {
      isStopped = true;
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch, location, id]);
}
