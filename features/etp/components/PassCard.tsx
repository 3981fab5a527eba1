import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ArrowRightLine from 'react-native-remix-icon/src/icons/ArrowRightLine';
import { IconText } from '@/components/display/IconText';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/display/Text';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { TransitPass } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { PASS_APPEARANCES } from '../appearances';
import { formatQuantity } from '../quantity';

function PassFact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column gap="xxs" style={styles.fact}>
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Column>
  );
}

/** `at` is the instant at which the pass is judged. The issuing system need not mark a lapsed pass Expired. */
export function PassCard({ pass, at }: { pass: TransitPass; at: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const status = pass.status === 'Active' && at > pass.validUntil ? 'Expired' : pass.status;
  return (
    <Card>
      <CardSection>
        <Column gap="xxs">
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="titleMedium">
              {joinDetails(pass.mineral, t('etp.quantityTonnes', { quantity: formatQuantity(pass.quantityTonnes) }))}
            </Text>
            <StatusChip label={t(`etp.passStatuses.${status}`)} {...PASS_APPEARANCES[status]} />
          </Row>
          <Row gap="xs" isWrapping>
            <Text variant="bodySmall" color="textTertiary">
              {pass.origin}
            </Text>
            <IconText icon={ArrowRightLine}>{pass.destination}</IconText>
          </Row>
        </Column>
      </CardSection>
      <CardSection>
        <Row align="flex-start" isWrapping>
          <PassFact label={t('etp.vehicleOnPass')} value={pass.vehicleRegNo} />
          {/* The two times move to the next line together. */}
          <Row align="flex-start" isWrapping style={styles.fact}>
            <PassFact label={t('etp.issued')} value={formatDateTime(pass.issuedAt)} />
            <PassFact label={t('etp.validUntil')} value={formatDateTime(pass.validUntil)} />
          </Row>
        </Row>
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexShrink: 1 } });
