import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { Icon, type IconComponent } from '@/components/display/Icon';
import { IconBadge } from '@/components/display/IconBadge';
import { Text } from '@/components/display/Text';
import { Touchable } from '@/components/forms/Touchable';
import { Column, Row } from '@/components/layout/Stack';
import { MIN_TOUCH_TARGET } from '@/theme/dimensions';
import { formatCount, joinDetails } from '@/utils/text';

interface TotalRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  count: number;
  onPress(): void;
}

/** The heading of a card, with the total that the rest of the card breaks down. */
export function TotalRow({ icon, title, subtitle, count, onPress }: TotalRowProps): ReactNode {
  return (
    <Touchable aria-label={joinDetails(title, subtitle, formatCount(count))} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <IconBadge icon={icon} tone="primary" size="tile" isSolid />
        <Column gap="none" isFlexible>
          <Text variant="titleSmall">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textTertiary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap="xs">
          <Text variant="display">{formatCount(count)}</Text>
          <Icon icon={ArrowRightSLine} color="textTertiary" />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_TARGET } });
