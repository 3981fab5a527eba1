import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlagFill from 'react-native-remix-icon/src/icons/FlagFill';
import QuestionFill from 'react-native-remix-icon/src/icons/QuestionFill';
import ShieldCheckFill from 'react-native-remix-icon/src/icons/ShieldCheckFill';
import TimeFill from 'react-native-remix-icon/src/icons/TimeFill';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { borderWidth, layout, radius } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { VERDICT_APPEARANCES, type DisplayedVerdict } from '../appearances';

const ICONS = { Verified: ShieldCheckFill, Flagged: FlagFill, NotFound: QuestionFill, Pending: TimeFill };

interface VerdictFrameProps {
  verdict: DisplayedVerdict;
  summary: string;
  /** `CardSection`s. */
  children?: ReactNode;
}

/** A solid band with the verdict, large enough to read at arm's length, above its details. */
export function VerdictFrame({ verdict, summary, children }: VerdictFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = colors[VERDICT_APPEARANCES[verdict].tone];
  return (
    <View style={[styles.frame, { borderColor: color }]}>
      <Row gap="md" style={[styles.band, { backgroundColor: color }]}>
        <Icon icon={ICONS[verdict]} size="hero" color="onSolid" />
        <Column gap="none" isFlexible>
          <Text role="heading" aria-level={2} variant="headline" color="onSolid">
            {t(`etp.verdicts.${verdict}`)}
          </Text>
          <Text variant="bodySmall" weight="medium" color="onSolid">
            {summary}
          </Text>
        </Column>
      </Row>
      <Card style={[styles.details, verdict === 'Verified' && { backgroundColor: colors.successContainer }]}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: borderWidth.emphasis, borderRadius: radius.card },
  band: { paddingHorizontal: layout.rowPaddingHorizontal, paddingVertical: 10 },
  details: { borderWidth: 0, borderRadius: 0 },
});
