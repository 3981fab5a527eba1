import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { borderWidth, controlHeight, layout, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { IconText } from '../display/IconText';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Stack';
import { TitleRow } from '../layout/TitleRow';

export interface FieldProps {
  label: string;
  /** Shown beside the label, such as a counter. */
  note?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <IconText role="alert" icon={ErrorWarningLine} color="danger" weight="medium">
      {message}
    </IconText>
  ) : null;
}

/** The label above a control and the message under it. */
export function Field({
  ref,
  label,
  note,
  hint,
  error,
  children,
}: FieldProps & { ref?: Ref<View>; children: ReactNode }): ReactNode {
  return (
    <Column ref={ref} gap="xs">
      <Row justify="space-between" isWrapping style={useStyles().labelRow}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {note ? (
          <Text variant="caption" color="textTertiary">
            {note}
          </Text>
        ) : null}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="bodySmall" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The outline of an input. The emphasis is an inset shadow, so that it does not move the content. */
export function InputFrame({
  isFocused = false,
  hasError = false,
  style,
  ...props
}: ViewProps & { isFocused?: boolean; hasError?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]} />;
}

interface InputTextProps {
  isPlaceholder: boolean;
  detail?: string;
  children: string;
}

/** The chosen value or the placeholder of a field that opens a picker. */
export function InputText({ isPlaceholder, detail, children }: InputTextProps): ReactNode {
  return (
    <Column isFlexible style={useStyles().inputText}>
      <TitleRow
        accessory={
          detail ? (
            <Text variant="bodySmall" color="textTertiary">
              {detail}
            </Text>
          ) : null
        }
      >
        <Text variant="bodyLarge" color={isPlaceholder ? 'placeholder' : 'textPrimary'}>
          {children}
        </Text>
      </TitleRow>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  labelRow: { rowGap: 0, marginBottom: spacing.xs },
  inputText: { paddingVertical: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: controlHeight.input,
    paddingHorizontal: layout.rowPaddingHorizontal,
    borderWidth: borderWidth.default,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
