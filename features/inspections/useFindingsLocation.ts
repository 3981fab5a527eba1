import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useLocationFix, type LocationRequest } from '../location/useLocationFix';
import { listAnsweredItems, type FindingsValues } from './outboxKinds';

/**
 * Takes a fix when the form opens and replaces it at the first answer, because the form may have been opened far from
 * the site. Without a network a fix often times out, so each later answer retries until there is one. The fix is then
 * stored in `position`, and a restored draft keeps it.
 */
export function useFindingsLocation(
  { control, setValue }: UseFormReturn<FindingsValues>,
  isEnabled: boolean,
): LocationRequest {
  const [checklist, position] = useWatch({ control, name: ['checklist', 'position'] });
  const [isAutomatic] = useState(isEnabled && !position);
  const location = useLocationFix({ isAutomatic });
  const { status, fix } = location;
  const answerCount = listAnsweredItems(checklist).length;

  const renewFix = useEffectEvent(() => {
    // Any other status would show a system dialog again.
    const isFixNeeded = status === 'idle' || status === 'noFix' || (status === 'found' && answerCount === 1);
    if (isEnabled && !position && isFixNeeded) void location.requestFix();
  });
  useEffect(() => {
    if (answerCount > 0) renewFix();
  }, [answerCount]);

  const storeFix = useEffectEvent(() => {
    if (fix && answerCount > 0) setValue('position', fix);
  });
  useEffect(() => storeFix(), [fix]);

  return status === 'idle' && position ? { ...location, status: 'found', fix: position } : location;
}
