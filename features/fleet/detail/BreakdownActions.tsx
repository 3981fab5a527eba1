import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { showErrorToast } from '@/components/feedback/toast';
import { Button, ButtonRow } from '@/components/forms/Button';
import { TextButton } from '@/components/forms/TextButton';
import { Row } from '@/components/layout/Stack';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type Breakdown, type BreakdownAction } from '@/services/api/generated';
import { BREAKDOWN_APPEARANCES } from '../appearances';
import { HelperSheet } from './HelperSheet';
import { ResolveSheet } from './ResolveSheet';

type StateAction = Exclude<BreakdownAction, 'message'>;

interface BreakdownActionsProps {
  breakdown: Breakdown;
  onChange(breakdown: Breakdown): void;
}

const NEXT_STEPS = [
  { action: 'dispatch', status: 'Dispatched' },
  { action: 'resolve', status: 'Resolved' },
  { action: 'close', status: 'Closed' },
] as const;

function useBreakdownActions({ breakdown, onChange }: BreakdownActionsProps): {
  startAction(action: StateAction): void;
  busyAction: StateAction | undefined;
  sheet: ReactNode;
} {
  const { t } = useTranslation();
  const { id } = breakdown;
  const { sendAction, isSending } = useRecordAction(onChange);
  const [action, setAction] = useState<StateAction>();
  const closeSheet = (): void => setAction(undefined);

  async function startAction(newAction: StateAction): Promise<void> {
    setAction(newAction);
    if (newAction !== 'acknowledge' && newAction !== 'close') return;
    const endpoint = newAction === 'close' ? api.endpoints.closeBreakdown : api.endpoints.acknowledgeBreakdown;
    const { error } = await sendAction(endpoint, { id });
    if (error) showErrorToast(error);
  }

  const helperEndpoint = action === 'dispatch' ? api.endpoints.dispatchHelp : api.endpoints.changeHelper;
  const sheet = (
    <>
      {(action === 'dispatch' || action === 'changeHelper') && (
        <HelperSheet
          breakdown={breakdown}
          onSubmit={(body) => sendAction(helperEndpoint, { id, body })}
          onClose={closeSheet}
        />
      )}
      {action === 'resolve' && (
        <ResolveSheet
          onSubmit={(vehicleStatus) => sendAction(api.endpoints.resolveBreakdown, { id, body: { vehicleStatus } })}
          onClose={closeSheet}
        />
      )}
      {action === 'withdraw' && (
        <ConfirmSheet
          tone="danger"
          title={t('fleet.withdraw.title')}
          message={t('fleet.withdraw.message')}
          confirmLabel={t('fleet.withdraw.confirm')}
          onConfirm={() => sendAction(api.endpoints.withdrawBreakdown, { id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
  return { startAction, busyAction: isSending ? action : undefined, sheet };
}

function findNextStep({ allowedActions }: Breakdown): (typeof NEXT_STEPS)[number] | undefined {
  return NEXT_STEPS.find(({ action }) => allowedActions.includes(action));
}

/** The next step of an official, for the footer. */
export function PrimaryActions(props: BreakdownActionsProps): ReactNode {
  const { t } = useTranslation();
  const { startAction, busyAction, sheet } = useBreakdownActions(props);
  const nextStep = findNextStep(props.breakdown);
  const canAcknowledge = props.breakdown.allowedActions.includes('acknowledge');
  return (
    <>
      {nextStep && (
        <ButtonRow>
          {canAcknowledge && (
            <Button
              variant="outline"
              label={t('fleet.actions.acknowledge')}
              isBusy={busyAction === 'acknowledge'}
              onPress={() => startAction('acknowledge')}
            />
          )}
          <Button
            icon={canAcknowledge ? undefined : BREAKDOWN_APPEARANCES[nextStep.status].icon}
            label={t(`fleet.actions.${nextStep.action}`)}
            isBusy={busyAction === nextStep.action}
            onPress={() => startAction(nextStep.action)}
          />
        </ButtonRow>
      )}
      {sheet}
    </>
  );
}

/** The actions that leave the usual path. */
export function SecondaryActions(props: BreakdownActionsProps): ReactNode {
  const { t } = useTranslation();
  const { startAction, sheet } = useBreakdownActions(props);
  const actions = (['changeHelper', 'resolve', 'withdraw'] as const).filter(
    (action) => props.breakdown.allowedActions.includes(action) && action !== findNextStep(props.breakdown)?.action,
  );
  return (
    <>
      {actions.length > 0 && (
        <Row justify="center" isWrapping>
          {actions.map((action) => (
            <TextButton
              key={action}
              color={action === 'withdraw' ? 'danger' : 'primary'}
              label={t(action === 'resolve' ? 'fleet.actions.resolveWithoutHelp' : `fleet.actions.${action}`)}
              onPress={() => startAction(action)}
            />
          ))}
        </Row>
      )}
      {sheet}
    </>
  );
}
