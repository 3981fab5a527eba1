import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { Text } from '../display/Text';
import { ModalToastHost } from '../feedback/toast';
import { KeyboardFrame } from './KeyboardFrame';
import { ScrollToViewContext } from './ScrollToViewContext';
import { Column } from './Stack';

export interface BottomSheetProps {
  title: string;
  message?: string;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. The Android back button and a tap outside call `onClose`. */
export function BottomSheet({ title, message, onClose, footer, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardFrame bottomInset={bottom} style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.dismissArea, { marginTop: top }]}
        />
        <View accessibilityViewIsModal style={[styles.sheet, { paddingBottom: spacing.md + bottom }]}>
          <View style={styles.handle} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap="xs">
              <Text role="heading" aria-level={2} variant="titleLarge">
                {title}
              </Text>
              {message ? <Text color="textTertiary">{message}</Text> : null}
            </Column>
            {/* The screen's context reaches into a modal, whose views are not in its `ScrollBody`. */}
            <ScrollToViewContext value={undefined}>{children}</ScrollToViewContext>
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardFrame>
      <ModalToastHost />
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.bottomSheet,
    borderTopRightRadius: radius.bottomSheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  content: { gap: spacing.lg, padding: layout.screenPadding, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: layout.screenPadding },
}));
