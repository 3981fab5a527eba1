import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { Text } from '../display/Text';
import { Column } from '../layout/Stack';
import type { FormFieldProps } from './TextField';
import { Touchable } from './Touchable';

type SwitchFieldProps<Values extends FieldValues> = Pick<
  FormFieldProps<Values>,
  'control' | 'name' | 'label' | 'hint'
> & { isDisabled?: boolean };

/** The whole row is the control, so the target is larger than a platform switch. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isDisabled = false,
}: SwitchFieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { field } = useController({ control, name });
  const isOn = Boolean(field.value);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => field.onChange(!isOn)}
      style={styles.row}
    >
      <Column gap="none" isFlexible>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {hint ? (
          <Text variant="bodySmall" color="textTertiary">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabledTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabledTrack: { backgroundColor: colors.divider },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface },
}));
