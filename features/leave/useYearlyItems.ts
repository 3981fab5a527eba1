import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import type { Endpoint } from '@/services/api/endpoints';

function toArgument(year: number | undefined): { year: number } | SkipToken {
  return year === undefined ? skipToken : { year };
}

/** Joins the items of up to three years, the most that a request covers. Undefined while any year is missing. */
export function useYearlyItems<Item>(
  endpoint: Endpoint<{ year?: number }, { items: Item[] }>,
  years: number[],
): Item[] | undefined {
  const pages = [
    useCachedQuery(endpoint, toArgument(years[0])).data,
    useCachedQuery(endpoint, toArgument(years[1])).data,
    useCachedQuery(endpoint, toArgument(years[2])).data,
  ].slice(0, years.length);
  return pages.every((page) => page !== undefined) ? pages.flatMap((page) => page.items) : undefined;
}
