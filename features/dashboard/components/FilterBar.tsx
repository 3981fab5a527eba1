import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/forms/TextButton';
import { Row } from '@/components/layout/Stack';
import { spacing } from '@/theme/dimensions';

interface FilterBarProps {
  menu: ReactNode;
  action: ComponentProps<typeof TextButton>;
}

/** A filter menu and an action, which takes a line of its own when both do not fit. */
export function FilterBar({ menu, action }: FilterBarProps): ReactNode {
  return (
    <Row gap="none" justify="space-between" isWrapping style={styles.bar}>
      <View style={styles.menu}>{menu}</View>
      <View style={styles.action}>
        <TextButton {...action} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -spacing.sm },
  menu: { maxWidth: '100%', paddingRight: spacing.sm },
  // Cancels the button's padding, so that its label aligns with either edge of the cards.
  action: { marginHorizontal: -spacing.md },
});
