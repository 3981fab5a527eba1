import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeContext';
import type { IconComponent } from '../display/Icon';
import { BottomSheet } from '../layout/BottomSheet';
import { Button } from './Button';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface NativePickerProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** The drawn control that opens the picker. */
  children: ReactNode;
}

/** Puts the platform's picker behind a drawn control: a wheel in a sheet on iOS, and a dialog elsewhere. */
export function NativePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: NativePickerProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const items = options.map((option) => <Picker.Item key={option.value} value={option.value} label={option.label} />);

  if (Platform.OS !== 'ios') {
    return (
      <View style={styles.control}>
        <View aria-hidden>{children}</View>
        <Picker
          accessibilityLabel={label}
          aria-label={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          style={styles.overlay}
        >
          {items}
        </Picker>
      </View>
    );
  }

  const closeWheel = (): void => setIsWheelOpen(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        onPress={() => setIsWheelOpen(true)}
        style={styles.control}
      >
        {children}
      </Touchable>
      {isWheelOpen && (
        <BottomSheet
          title={label}
          onClose={closeWheel}
          footer={<Button label={t('common.done')} onPress={closeWheel} />}
        >
          <Picker
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            itemStyle={{ color: colors.textPrimary }}
          >
            {items}
          </Picker>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { maxWidth: '100%' },
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.select({ android: 0.01, default: 0 }),
  },
});
