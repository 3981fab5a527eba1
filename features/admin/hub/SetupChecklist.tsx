import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LockPasswordLine from 'react-native-remix-icon/src/icons/LockPasswordLine';
import UserFollowLine from 'react-native-remix-icon/src/icons/UserFollowLine';
import UserStarLine from 'react-native-remix-icon/src/icons/UserStarLine';
import type { Appearance } from '@/components/display/StatusChip';
import { TextButton } from '@/components/forms/TextButton';
import { Card, CardSection } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { DestinationRow } from '@/features/modules/DestinationRow';
import type { AdminOverview, SetupStep } from '@/services/api/generated';
import { radius } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { RECORD_KINDS } from '../recordKinds';

const COLLAPSED_STEP_COUNT = 3;

const STEP_TARGETS: Record<SetupStep, Appearance & { path: `/admin/${string}` }> = {
  ...RECORD_KINDS,
  statewideOfficial: { icon: UserStarLine, tone: 'primary', path: '/admin/users?role=official' },
  approvers: { icon: UserFollowLine, tone: 'primary', path: '/admin/users?status=noApprover' },
  passwords: { icon: LockPasswordLine, tone: 'warning', path: '/admin/users?status=noPassword' },
  passes: RECORD_KINDS.apiKeys,
};

/** Lists the steps that are still open, and renders nothing once there are none. */
export function SetupChecklist({ steps }: { steps: AdminOverview['setupSteps'] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const openSteps = steps.filter((step) => !step.isDone);
  if (openSteps.length === 0) return null;

  const doneCount = steps.length - openSteps.length;
  const visibleSteps = isExpanded ? openSteps : openSteps.slice(0, COLLAPSED_STEP_COUNT);
  const hiddenCount = openSteps.length - visibleSteps.length;
  return (
    <Section title={t('admin.setup.title')} accessory={t('admin.setup.progress', { doneCount, total: steps.length })}>
      <Card>
        <CardSection aria-hidden>
          <Row gap="xs">
            {steps.map(({ name }, index) => (
              <View key={name} style={[styles.segment, index < doneCount && styles.doneSegment]} />
            ))}
          </Row>
        </CardSection>
        {visibleSteps.map(({ name }) => (
          <DestinationRow
            key={name}
            destination={{
              ...STEP_TARGETS[name],
              title: t(`admin.setup.steps.${name}.title`),
              subtitle: t(`admin.setup.steps.${name}.hint`),
              href: STEP_TARGETS[name].path,
            }}
          />
        ))}
        {hiddenCount > 0 && (
          <TextButton label={t('admin.setup.showMore', { hiddenCount })} onPress={() => setIsExpanded(true)} />
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.divider },
  doneSegment: { backgroundColor: colors.success },
}));
