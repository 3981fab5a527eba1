import { useEffect, useEffectEvent } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useLocationFix, type LocationRequest } from '../location/useLocationFix';
import type { FindingsValues } from './outboxKinds';

/**
 * Takes a fix when the form opens, and another once every item has an answer: the form may have been opened far from
 * the site, and a first fix without a network often times out. The earlier fix stays in the form as a fallback.
 */
export function useFindingsLocation(
  { control, setValue }: UseFormReturn<FindingsValues>,
  isEnabled: boolean,
): LocationRequest {
  const location = useLocationFix({ isAutomatic: isEnabled });
  const isChecklistAnswered = useWatch({ control, name: 'checklist' }).every(({ result }) => result);

  const renewFix = useEffectEvent(() => {
    if (location.fix) setValue('position', location.fix);
    // After any other status, a request would show a system dialog again.
    if (location.status === 'found' || location.status === 'noFix') void location.requestFix();
  });
  useEffect(() => {
    if (isChecklistAnswered) renewFix();
  }, [isChecklistAnswered]);

  return location;
}
