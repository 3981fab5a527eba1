import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import Filter3Line from 'react-native-remix-icon/src/icons/Filter3Line';
import { MIN_TOUCH_TARGET } from '@/theme/dimensions';
import { Icon, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { NativePicker, type Option } from './NativePicker';
import { Touchable } from './Touchable';

interface FilterMenuProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface FilterLabelProps {
  icon: IconComponent | undefined;
  label: string | undefined;
}

function FilterLabel({ icon = Filter3Line, label }: FilterLabelProps): ReactNode {
  return (
    <Row gap="xs" style={styles.control}>
      <Icon icon={icon} size="inline" color="primary" isInline />
      <Text variant="label" color="primary">
        {label}
      </Text>
      <Icon icon={ArrowDownSLine} color="primary" />
    </Row>
  );
}

/** Looks like a `FilterMenu`, for a filter that opens its own sheet or picker. */
export function FilterButton({ onPress, ...props }: FilterLabelProps & { onPress(): void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <FilterLabel {...props} />
    </Touchable>
  );
}

/** A list filter that shows its current option as a link. */
export function FilterMenu<Value extends string>(props: FilterMenuProps<Value>): ReactNode {
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <NativePicker {...props}>
      <FilterLabel icon={selectedOption?.icon} label={selectedOption?.label} />
    </NativePicker>
  );
}

const styles = StyleSheet.create({ control: { minHeight: MIN_TOUCH_TARGET }, button: { maxWidth: '100%' } });
