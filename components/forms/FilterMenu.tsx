import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import Filter3Line from 'react-native-remix-icon/src/icons/Filter3Line';
import { MIN_TOUCH_TARGET } from '@/theme/dimensions';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { NativePicker, type Option } from './NativePicker';

interface FilterMenuProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A list filter that shows its current option as a link. */
export function FilterMenu<Value extends string>(props: FilterMenuProps<Value>): ReactNode {
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <NativePicker {...props}>
      <Row gap="xs" style={styles.control}>
        <Icon icon={selectedOption?.icon ?? Filter3Line} size="inline" color="primary" />
        <Text variant="label" color="primary">
          {selectedOption?.label}
        </Text>
        <Icon icon={ArrowDownSLine} color="primary" />
      </Row>
    </NativePicker>
  );
}

const styles = StyleSheet.create({ control: { minHeight: MIN_TOUCH_TARGET } });
