import { skipToken } from '@reduxjs/toolkit/query';
import { useCachedQuery, type UpdatableQuery } from '@/hooks/useCachedQuery';
import { api, type Profile, type Vehicle } from '@/services/api/generated';
import { useProfile } from '../auth/useProfile';

export function getOwnVehicleId({ permissions, vehicleId }: Profile): string | null {
  return permissions.includes('vehicle.drive') ? vehicleId : null;
}

/** Fetches nothing for a user who drives no vehicle. */
export function useOwnVehicle(): UpdatableQuery<Vehicle> {
  const id = getOwnVehicleId(useProfile());
  return useCachedQuery(api.endpoints.getVehicle, id ? { id } : skipToken);
}
