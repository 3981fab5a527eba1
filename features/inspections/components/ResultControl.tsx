import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHECKLIST_RESULTS } from '@domain/inspections';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import type { ChecklistResult } from '@/services/api/generated';
import { borderWidth, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import { RESULT_APPEARANCES } from '../appearances';

interface ResultControlProps {
  label: string;
  value: ChecklistResult | '';
  hasError: boolean;
  onChange(result: ChecklistResult): void;
}

export function ResultControl({ label, value, hasError, onChange }: ResultControlProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, hasError && styles.invalid]}>
      {CHECKLIST_RESULTS.map((result, index) => {
        const { icon, tone } = RESULT_APPEARANCES[result];
        const isSelected = result === value;
        const color = isSelected ? 'onSolid' : 'textTertiary';
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={label}
            onPress={() => onChange(result)}
            style={[styles.option, index > 0 && styles.divided, isSelected && { backgroundColor: colors[tone] }]}
          >
            <Icon icon={icon} size="inline" isInline color={color} />
            <Text variant="caption" weight={isSelected ? 'bold' : 'medium'} color={color} align="center">
              {t(`inspections.results.${result}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: {
    flexGrow: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: borderWidth.default,
    borderRadius: radius.filterChip,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerContainer },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET + spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.xs,
  },
  divided: { borderLeftWidth: borderWidth.default, borderColor: colors.divider },
}));
