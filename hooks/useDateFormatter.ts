import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter, type DateFormatter } from '@/i18n/dateFormatter';
import { getServerTime } from '@/store/clockSlice';
import { useAppSelector, useAppStore } from '@/store/hooks';

/** Formats in the user's language, in the directorate's time zone and by the server's clock. */
export function useDateFormatter(): DateFormatter {
  const { t, i18n } = useTranslation();
  const store = useAppStore();
  const utcOffsetMinutes = useAppSelector((state) => state.clock.utcOffsetMinutes);
  return useMemo(
    () =>
      createDateFormatter({
        t,
        language: i18n.language,
        utcOffsetMinutes,
        getTime: () => getServerTime(store.getState().clock),
      }),
    [t, i18n.language, utcOffsetMinutes, store],
  );
}
