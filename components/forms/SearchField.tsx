import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CloseCircleLine from 'react-native-remix-icon/src/icons/CloseCircleLine';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { SEARCH_LENGTH } from '@domain/limits';
import { controlHeight, MAX_HEADER_FONT_SCALE } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { Icon } from '../display/Icon';
import { InputFrame } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  /** For use outside the header, whose colour already sets the field apart. */
  hasOutline?: boolean;
}

export function SearchField({ label, value, onChange, hasOutline = false }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <InputFrame style={[styles.frame, value !== '' && styles.frameWithButton, !hasOutline && styles.borderless]}>
      <Icon icon={SearchLine} color="textTertiary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={SEARCH_LENGTH.max}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CloseCircleLine}
          size="control"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </InputFrame>
  );
}

const useStyles = createStyleHook(() => ({
  frame: { minHeight: controlHeight.search },
  frameWithButton: { paddingRight: 0 },
  input: { minHeight: controlHeight.search },
  borderless: { borderWidth: 0 },
}));
