import type { ReactNode } from 'react';
import { NotFoundState } from '@/components/feedback/QueryView';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<Header title="Kshetra" />}>
      <ScrollBody>
        <NotFoundState />
      </ScrollBody>
    </Screen>
  );
}
