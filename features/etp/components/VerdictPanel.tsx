import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import CloseCircleLine from 'react-native-remix-icon/src/icons/CloseCircleLine';
import SubtractLine from 'react-native-remix-icon/src/icons/SubtractLine';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { VerdictReason } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { describeReason, listPassedChecks, type Assessment, type Check } from '../checks';
import { RegistrationDifference } from './RegistrationDifference';
import { VerdictFrame } from './VerdictFrame';

function CheckRow({ title, value, isSkipped = false }: Check & { isSkipped?: boolean }): ReactNode {
  return (
    <Row>
      <Icon icon={isSkipped ? SubtractLine : CheckLine} color={isSkipped ? 'textTertiary' : 'success'} />
      <Row gap="xxs" justify="space-between" isFlexible isWrapping>
        <Text>{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {value}
        </Text>
      </Row>
    </Row>
  );
}

function ReasonSection({ reason, assessment }: { reason: VerdictReason; assessment: Assessment }): ReactNode {
  const { t } = useTranslation();
  const { title, value } = describeReason(reason, assessment, { t, dates: useDateFormatter() });
  return (
    <CardSection>
      <Row align="flex-start">
        <Icon icon={CloseCircleLine} color="danger" />
        <Column gap="xxs" isFlexible>
          <Text variant="label">{title}</Text>
          {value ? (
            <Text variant="bodySmall" color="textTertiary">
              {value}
            </Text>
          ) : null}
        </Column>
      </Row>
      {reason === 'VEHICLE_MISMATCH' && assessment.pass && (
        <RegistrationDifference onPass={assessment.pass.vehicleRegNo} seen={assessment.seenVehicleRegNo} />
      )}
    </CardSection>
  );
}

/** `isPreview` marks a verdict that is not recorded yet. */
export function VerdictPanel({ assessment, isPreview }: { assessment: Assessment; isPreview?: boolean }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { pass, verdict, reasons } = assessment;
  if (!pass) return <VerdictFrame verdict="NotFound" summary={t('etp.notFoundRecorded')} />;

  if (verdict === 'Flagged') {
    const summary = joinDetails(t('etp.problemCount', { count: reasons.length }), isPreview && t('etp.noOverride'));
    return (
      <VerdictFrame verdict={verdict} summary={summary}>
        {reasons.map((reason) => (
          <ReasonSection key={reason} reason={reason} assessment={assessment} />
        ))}
      </VerdictFrame>
    );
  }
  const checks = listPassedChecks(assessment, pass, { t, dates });
  return (
    <VerdictFrame verdict={verdict} summary={t('etp.allPassed', { checkCount: checks.length })}>
      <CardSection>
        <Column>
          {checks.map((check) => (
            <CheckRow key={check.title} {...check} />
          ))}
          {assessment.observedQuantityTonnes === null && (
            <CheckRow title={t('etp.quantity')} value={t('etp.notWeighed')} isSkipped />
          )}
        </Column>
      </CardSection>
    </VerdictFrame>
  );
}
