import type { ReactNode } from 'react';
import type { CachedQuery } from '@/hooks/useCachedQuery';
import { OfflineBanner } from './Banner';
import { LastUpdated } from './LastUpdated';
import { QueryView } from './QueryView';

interface RecordViewProps<Data> {
  query: CachedQuery<Data>;
  children(data: Data): ReactNode;
}

/** A `QueryView` for a detail screen, which says above the record when it may be stale. */
export function RecordView<Data>({ query, children }: RecordViewProps<Data>): ReactNode {
  return (
    <QueryView query={query}>
      {(data) => (
        <>
          <OfflineBanner />
          <LastUpdated query={query} isStaleOnly />
          {children(data)}
        </>
      )}
    </QueryView>
  );
}
