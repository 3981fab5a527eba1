import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SendPlane2Line from 'react-native-remix-icon/src/icons/SendPlane2Line';
import { NOTE_LENGTH } from '@domain/limits';
import { countCharacters } from '@domain/text';
import { translateFieldError } from '@/i18n/errorMessages';
import { controlHeight } from '@/theme/dimensions';
import { Column } from '../layout/Stack';
import { FieldError, InputFrame } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_INPUT_HEIGHT = 120;

interface MessageFieldProps<Values extends { text: string }> {
  control: Control<Values>;
  label: string;
  onSend(): void;
}

/** A composer for the `text` value of a form. It grows with the text, up to `MAX_INPUT_HEIGHT`. */
export function MessageField<Values extends { text: string }>({
  control,
  label,
  onSend,
}: MessageFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: control as unknown as Control<{ text: string }>,
    name: 'text',
    rules: {
      validate: (text) =>
        countCharacters(text) <= NOTE_LENGTH.max ||
        translateFieldError(t, { code: 'TOO_LONG', limit: NOTE_LENGTH.max }),
    },
  });

  function sendText(): void {
    if (countCharacters(field.value) > 0) onSend();
  }

  return (
    <Column gap="xs">
      <InputFrame hasError={fieldState.invalid} style={styles.frame}>
        <Input
          aria-label={label}
          placeholder={label}
          value={field.value}
          onChangeText={field.onChange}
          multiline
          style={styles.input}
        />
        <IconButton icon={SendPlane2Line} label={t('common.send')} color="primary" onPress={sendText} />
      </InputFrame>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'flex-end', minHeight: controlHeight.search, paddingRight: 0 },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
