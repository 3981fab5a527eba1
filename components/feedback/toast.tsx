import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { i18n } from '@/i18n';
import { translateError } from '@/i18n/errorMessages';
import type { ApiError } from '@/services/api/errors';
import { borderWidth, layout, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { IconBadge } from '../display/IconBadge';
import type { Appearance } from '../display/StatusChip';
import { Text } from '../display/Text';
import { Touchable } from '../forms/Touchable';

interface ToastContent extends Partial<Appearance> {
  message: string;
  durationMs?: number;
  onPress?(): void;
}

export function showToast({ durationMs = 4000, ...content }: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ type: 'message', visibilityTime: durationMs, props: content });
}

export function showErrorToast(error: ApiError): void {
  showToast({ tone: 'danger', icon: ErrorWarningLine, message: translateError(i18n.t, error), durationMs: 6000 });
}

function ToastCard({ message, icon = CheckboxCircleLine, tone = 'success', onPress }: ToastContent): ReactNode {
  function dismissToast(): void {
    Toast.hide();
    onPress?.();
  }
  return (
    <Touchable onPress={dismissToast} style={useStyles().card}>
      <IconBadge icon={icon} tone={tone} size="tile" isSolid />
      <Text weight="medium" isFlexible>
        {message}
      </Text>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
  // The library renders this type before the first toast.
  success: () => null,
};

function useTopOffset(): number {
  return useSafeAreaInsets().top + spacing.xs;
}

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useTopOffset()} />;
}

// A sheet would stay on top of the screen that a toast opens, so a press only dismisses the toast.
const MODAL_TOAST_CONFIG: ToastConfig = {
  ...TOAST_CONFIG,
  message: ({ props, isVisible }) => isVisible && <ToastCard {...props} onPress={undefined} />,
};

/**
 * A modal covers `ToastHost`, so it needs its own host, which receives every toast while it is mounted. A toast that is
 * still visible when the modal closes moves to the host behind it.
 */
export function ModalToastHost(): ReactNode {
  const visibleToast = useRef<ToastShowParams>(undefined);
  useEffect(() => () => visibleToast.current && Toast.show(visibleToast.current), []);
  return (
    <Toast
      config={MODAL_TOAST_CONFIG}
      topOffset={useTopOffset()}
      onShow={(toast) => (visibleToast.current = toast)}
      onHide={() => (visibleToast.current = undefined)}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    // The leading margin leaves the header's back button reachable.
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    marginLeft: MIN_TOUCH_TARGET + spacing.xs,
    marginRight: layout.screenPadding / 2,
    padding: spacing.sm,
    borderWidth: borderWidth.default,
    borderRadius: radius.control,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
}));
