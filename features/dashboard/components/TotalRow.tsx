import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { Icon, type IconComponent } from '@/components/display/Icon';
import { IconBadge } from '@/components/display/IconBadge';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Column, Row } from '@/components/layout/Stack';
import { MIN_TOUCH_TARGET } from '@/theme/dimensions';
import { formatCount, joinDetails } from '@/utils/text';

const MIN_TITLE_WIDTH = 84;

interface TotalRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  count: number;
  onPress(): void;
}

/** The heading of a card, with the total that the rest of the card breaks down. */
export function TotalRow({ icon, title, subtitle, count, onPress }: TotalRowProps): ReactNode {
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable aria-label={joinDetails(title, subtitle, formatCount(count))} onPress={onPress}>
      <Row gap="md" isWrapping style={styles.row}>
        <IconBadge icon={icon} tone="primary" size="tile" isSolid />
        <Column gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          <Text variant="titleSmall">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textTertiary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap="xs" style={styles.count}>
          <Text variant="display">{formatCount(count)}</Text>
          <Icon icon={ArrowRightSLine} color="textTertiary" />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, alignContent: 'center' },
  count: { maxWidth: '100%', marginLeft: 'auto' },
});
