import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { useTheme } from '@/theme/ThemeContext';
import { getTextStyle, type FontWeight } from '@/theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  weight?: FontWeight;
}

/** A themed text input with no outline of its own. */
export function Input({ weight, style, ...props }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  // A line height on a single-line input pushes its text off centre on iOS.
  const { lineHeight, ...font } = getTextStyle('bodyLarge', props.value || props.placeholder, weight);
  return (
    <TextInput
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, font, { color: colors.textPrimary }, props.multiline && { lineHeight }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
