import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/display/Text';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import type { RequestResult } from '@/store/requests';
import { VEHICLE_APPEARANCES } from '../appearances';

const OUTCOMES = ['Available', 'UnderRepair'] as const;

type Outcome = (typeof OUTCOMES)[number];

interface ResolveSheetProps {
  onSubmit(vehicleStatus: Outcome): Promise<RequestResult<unknown>>;
  onClose(): void;
}

export function ResolveSheet({ onSubmit, onClose }: ResolveSheetProps): ReactNode {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Outcome>('Available');
  return (
    <ConfirmSheet
      title={t('fleet.resolve.title')}
      confirmLabel={t('fleet.actions.resolve')}
      onConfirm={() => onSubmit(outcome)}
      onClose={onClose}
    >
      <SegmentedControl<Outcome>
        label={t('fleet.resolve.title')}
        options={OUTCOMES.map((value) => ({
          value,
          label: t(`fleet.vehicleStatus.${value}`),
          icon: VEHICLE_APPEARANCES[value].icon,
        }))}
        value={outcome}
        onChange={setOutcome}
      />
      <Text color="textTertiary">{t(`fleet.resolve.${outcome}`)}</Text>
    </ConfirmSheet>
  );
}
