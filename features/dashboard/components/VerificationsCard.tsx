import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FlagLine from 'react-native-remix-icon/src/icons/FlagLine';
import QrScan2Line from 'react-native-remix-icon/src/icons/QrScan2Line';
import ShieldCheckLine from 'react-native-remix-icon/src/icons/ShieldCheckLine';
import { Card, CardSection } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Dashboard } from '@/services/api/generated';
import { spacing } from '@/theme/dimensions';
import { openList, type OfficeFilter } from '../openList';
import { useRangeLabel } from '../useRangeLabel';
import { CountChip } from './CountChip';
import { TotalRow } from './TotalRow';

export function VerificationsCard({ dashboard, office }: { dashboard: Dashboard; office: OfficeFilter }): ReactNode {
  const { t } = useTranslation();
  const { verificationRange, validVerificationCount, invalidVerificationCount } = dashboard;
  const isLargeText = useIsLargeText();
  const filter = { ...verificationRange, ...office };
  return (
    <Card>
      <CardSection style={styles.section}>
        <TotalRow
          icon={QrScan2Line}
          title={t('dashboard.verifications')}
          subtitle={useRangeLabel(verificationRange)}
          count={validVerificationCount + invalidVerificationCount}
          onPress={() => openList('/verifications', filter)}
        />
        <Row gap="none" isWrapping style={!isLargeText && styles.indented}>
          <CountChip
            icon={ShieldCheckLine}
            tone="success"
            label={t('dashboard.validCount', { total: validVerificationCount })}
            onPress={() => openList('/verifications', { verdict: 'Verified', ...filter })}
          />
          <CountChip
            icon={FlagLine}
            tone="danger"
            label={t('dashboard.invalidCount', { total: invalidVerificationCount })}
            onPress={() => openList('/verifications', { verdict: 'Invalid', ...filter })}
          />
        </Row>
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.none, paddingTop: spacing.sm, paddingBottom: spacing.none },
  // Aligns the chips with the title, after the icon.
  indented: { marginLeft: 48 },
});
