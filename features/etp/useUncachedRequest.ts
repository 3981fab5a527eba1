import { useEffect, useEffectEvent, useState } from 'react';
import { MINUTE_MS } from '@domain/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Endpoint } from '@/services/api/endpoints';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startMutation, type RequestResult } from '@/store/requests';

/**
 * Sends a read `delayMs` after `argument` last changed, and again every minute. It returns only a response to the
 * current argument over the current connection, because a stored pass or verdict may no longer be true.
 * `endpoint` is generated as a mutation, which keeps its responses out of the offline cache.
 */
export function useUncachedRequest<Argument, Data>(
  endpoint: Endpoint<Argument, Data>,
  argument: NoInfer<Argument> | undefined,
  delayMs: number,
): RequestResult<Data> | undefined {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const refreshTime = useCurrentTime(MINUTE_MS);
  const key = isOnline ? JSON.stringify(argument) : undefined;
  const [response, setResponse] = useState<{ key?: string; result?: RequestResult<Data> }>({ key });
  if (response.key !== key) setResponse({ key });

  const sendRequest = useEffectEvent(() => dispatch(startMutation(endpoint, argument as Argument)));
  useEffect(() => {
    if (key === undefined) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await sendRequest();
      if (isCurrent) setResponse({ key, result });
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [key, delayMs, refreshTime]);

  return response.key === key ? response.result : undefined;
}
