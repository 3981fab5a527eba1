import { useEffect, useEffectEvent } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useLocationFix, type LocationRequest } from '../location/useLocationFix';
import { listAnsweredItems, type FindingsValues } from './outboxKinds';

/**
 * Takes a fix when the form opens and replaces it at the first answer, because the form may have been opened far from
 * the site. Without a network a fix often times out, so each later answer retries until there is one.
 */
export function useFindingsLocation(control: Control<FindingsValues>, isEnabled: boolean): LocationRequest {
  const location = useLocationFix({ isAutomatic: isEnabled });
  const answerCount = listAnsweredItems(useWatch({ control, name: 'checklist' })).length;

  // Any other status would show a system dialog again.
  const renewFix = useEffectEvent(() => {
    if (location.status === 'noFix' || (location.status === 'found' && answerCount === 1)) void location.requestFix();
  });
  useEffect(() => {
    if (answerCount > 0) renewFix();
  }, [answerCount]);

  return location;
}
