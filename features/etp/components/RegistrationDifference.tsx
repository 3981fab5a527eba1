import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { borderWidth, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { alignRegistrations, type CharacterPair } from '../registrationDifference';

const CELL_HEIGHT = 28;
// Keeps ten characters on one line and level with their labels.
const MAX_FONT_SCALE = 1.3;

function CharacterColumn({ onPass, seen }: CharacterPair): ReactNode {
  const styles = useStyles();
  const isDifferent = onPass !== seen;
  return (
    <Column gap="xs" style={styles.column}>
      <View style={[styles.cell, isDifferent && styles.expectedCell]}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="titleSmall"
          weight="bold"
          color={isDifferent ? 'danger' : 'textPrimary'}
        >
          {onPass || ' '}
        </Text>
      </View>
      <View style={[styles.cell, isDifferent && styles.differentCell]}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="titleSmall"
          weight="bold"
          color={isDifferent ? 'onSolid' : 'textPrimary'}
        >
          {seen || ' '}
        </Text>
      </View>
    </Column>
  );
}

/** Sets the two registrations above each other and marks the characters that differ. */
export function RegistrationDifference({ onPass, seen }: CharacterPair): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={t('etp.checks.registrations', { onPass, seen })} align="flex-start">
      <Column gap="xs" justify="space-around" style={styles.labels}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color="textTertiary">
          {t('etp.checks.onPass')}
        </Text>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color="textTertiary">
          {t('etp.checks.seen')}
        </Text>
      </Column>
      <Row gap="xxs" isFlexible isWrapping>
        {alignRegistrations(onPass, seen).map((pair, index) => (
          <CharacterColumn key={index} {...pair} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  labels: { minHeight: 2 * CELL_HEIGHT + spacing.xs },
  column: { flexGrow: 1, minWidth: 16, maxWidth: 36 },
  cell: {
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidth.default,
    borderRadius: radius.statusChip,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  expectedCell: { borderColor: colors.danger, backgroundColor: colors.dangerContainer },
  differentCell: { borderColor: colors.danger, backgroundColor: colors.danger },
}));
