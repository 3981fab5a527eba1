import type { ReactNode } from 'react';
import { View } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { controlHeight, layout } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { Touchable } from '../forms/Touchable';
import { Column, Row } from '../layout/Stack';
import { Icon } from './Icon';
import { Text } from './Text';

interface RowFrameProps {
  onPress?(): void;
  /** Tints a row that is still in the outbox. */
  isPending?: boolean;
  children: ReactNode;
}

/** The padding and press behaviour of a row, around any content. */
export function RowFrame({ onPress, isPending = false, children }: RowFrameProps): ReactNode {
  const styles = useStyles();
  const style = [styles.frame, isPending && styles.pending];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

interface ListRowProps extends Omit<RowFrameProps, 'children'> {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 4,
  leading,
  trailing,
  ...frameProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <RowFrame {...frameProps}>
      <Row gap="md">
        {leading}
        <Row isFlexible isWrapping={isLargeText}>
          <Column gap="none" style={isLargeText ? styles.largeTextLabels : styles.labels}>
            <Text variant="titleSmall">{title}</Text>
            {subtitle ? (
              <Text variant="bodySmall" color="textTertiary" numberOfLines={subtitleLineCount}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {trailing ?? (frameProps.onPress && <Icon icon={ArrowRightSLine} color="textTertiary" />)}
        </Row>
      </Row>
    </RowFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    minHeight: controlHeight.rowMin,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: layout.rowPaddingHorizontal,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  // A trailing chip moves under the labels, and an icon stays beside them.
  largeTextLabels: { flexGrow: 1, flexBasis: '70%' },
  pending: { backgroundColor: colors.surfacePending },
}));
