import { useState } from 'react';
import type { Permission, Profile } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from './sessionSlice';

/** Returns the signed-in user. A screen that renders once more during sign-out keeps the last profile. */
export function useProfile(): Profile {
  const currentProfile = useAppSelector(selectProfile);
  const [initialProfile] = useState(currentProfile);
  const profile = currentProfile ?? initialProfile;
  if (!profile) throw new Error('useProfile needs a signed-in user.');
  return profile;
}

export function useHasPermission(permission: Permission): boolean {
  return useProfile().permissions.includes(permission);
}
