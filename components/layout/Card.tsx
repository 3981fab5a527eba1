import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { borderWidth, layout, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';

/** Draws a divider between its children, which are rows or `CardSection`s. */
export function Card({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function CardSection({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().section, style]} />;
}

/** One slice of a card, for virtualized rows that have no common parent. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => {
  const surface = { overflow: 'hidden', borderColor: colors.divider, backgroundColor: colors.surface } as const;
  return {
    card: {
      ...surface,
      borderWidth: borderWidth.default,
      borderRadius: radius.card,
      boxShadow: `0 1px 2px ${colors.shadow}`,
    },
    divider: { height: borderWidth.default, backgroundColor: colors.divider },
    section: {
      gap: spacing.sm,
      paddingHorizontal: layout.rowPaddingHorizontal,
      paddingVertical: layout.rowPaddingVertical,
    },
    slice: { ...surface, borderWidth: borderWidth.default, borderTopWidth: 0 },
    firstSlice: {
      borderTopWidth: borderWidth.default,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastSlice: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  };
});
