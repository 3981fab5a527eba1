import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidth, layout, spacing, type Spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { KeyboardFrame } from './KeyboardFrame';
import { ScrollToViewContext } from './ScrollToViewContext';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps {
  header: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** A `ScrollBody` or a `PagedList`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? bottom : 0;
  return (
    <KeyboardFrame bottomInset={bottomInset} style={styles.screen}>
      {header}
      <View role="main" style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
        <View style={styles.body}>{children}</View>
        {footer ? <View style={[styles.footer, { paddingBottom: spacing.sm + bottomInset }]}>{footer}</View> : null}
      </View>
    </KeyboardFrame>
  );
}

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  /** `xl` separates form fields. */
  gap?: Spacing;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function ScrollBody({ ref, gap = 'md', onRefresh, children }: ScrollBodyProps): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  useImperativeHandle(ref, () => scrollView.current as ScrollView);
  const scrollToView = useCallback((view: View) => {
    if (!contentView.current) return;
    view.measureLayout(contentView.current, (_x, y) => scrollView.current?.scrollTo({ y: y - layout.screenPadding }));
  }, []);
  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={styles.scrollContainer}
    >
      <View ref={contentView} collapsable={false} style={[styles.content, { gap: spacing[gap] }]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, padding: layout.screenPadding },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: layout.screenPadding,
    borderTopWidth: borderWidth.default,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
