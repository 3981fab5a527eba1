import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { NoAccessState } from '@/components/feedback/QueryView';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { canOpenRoute, useModules } from '@/features/modules/ModulesContext';
import { useDeliveryToasts } from '@/features/outbox/useDeliveryToasts';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/api/generated';

function RouteGuard({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const { permissions } = useProfile();
  if (canOpenRoute(useModules(), permissions, routeName)) return children;
  return (
    <Screen header={<Header title="Kshetra" />}>
      <ScrollBody>
        <NoAccessState />
      </ScrollBody>
    </Screen>
  );
}

/** Renders nothing, so that its state changes do not render the navigator again. */
function SessionEffects(): ReactNode {
  // Keeps the roles and the office in the session current.
  useCachedQuery(api.endpoints.getProfile, undefined);
  useDeliveryToasts();
  return useModules().map(({ Background }, index) => Background && <Background key={index} />);
}

export function SignedInNavigator(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <RouteGuard routeName={route.name}>{children}</RouteGuard>}
      />
      <SessionEffects />
    </>
  );
}
