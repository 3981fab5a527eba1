import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CloseCircleLine from 'react-native-remix-icon/src/icons/CloseCircleLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import QrScan2Line from 'react-native-remix-icon/src/icons/QrScan2Line';
import { CODE_LENGTH } from '@domain/limits';
import { normalizeCode } from '@domain/text';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { InputFrame } from '@/components/forms/Field';
import { IconButton } from '@/components/forms/IconButton';
import { Input } from '@/components/forms/Input';
import { Touchable } from '@/components/forms/Touchable';
import { Column, Row } from '@/components/layout/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { borderWidth, MAX_HEADER_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import type { VerificationValues } from '../outboxKinds';

// Keeps a pass number of 15 characters whole on a 320 dp screen.
const MAX_INPUT_FONT_SCALE = 1.2;

interface PassNumberBarProps {
  control: Control<VerificationValues>;
  isScanning: boolean;
  onToggleScanner(): void;
  onSubmit(): void;
}

/** The pass number and the Scan button, on the header's background. */
export function PassNumberBar({ control, isScanning, onToggleScanner, onSubmit }: PassNumberBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const scanLabel = t(isScanning ? 'common.close' : 'etp.scan');

  function findError(text: string): string | undefined {
    const { length } = normalizeCode(text);
    if (length === 0) return t('etp.passNoRequired');
    return length > CODE_LENGTH.max ? t('fieldErrors.TOO_LONG', { limit: CODE_LENGTH.max }) : undefined;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'passNo', rules: { validate: findError } });
  useAnnouncement(error?.message);

  return (
    <Row align="stretch">
      <InputFrame hasError={error !== undefined} style={[styles.frame, !error && styles.borderless]}>
        <Column gap="none" isFlexible>
          <Text
            variant="caption"
            color={error ? 'danger' : 'textTertiary'}
            style={styles.label}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {error?.message ?? t('etp.passNo')}
          </Text>
          <Input
            ref={ref}
            aria-label={t('etp.passNo')}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            weight="semibold"
            maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={onSubmit}
            style={styles.input}
          />
        </Column>
        {value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={CloseCircleLine}
              size="control"
              label={t('etp.clearPassNo')}
              onPress={() => onChange('')}
            />
          </View>
        )}
      </InputFrame>
      <Touchable aria-label={scanLabel} onPress={onToggleScanner} style={styles.scanButton}>
        <Icon icon={isScanning ? CloseLine : QrScan2Line} color="onHeader" />
        {!isLargeText && (
          <Text variant="titleSmall" color="onHeader">
            {scanLabel}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

const LABEL_HEIGHT = 22;

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, gap: 0, paddingRight: 0 },
  borderless: { borderColor: colors.surface },
  label: { paddingTop: 6, minHeight: LABEL_HEIGHT, pointerEvents: 'none' },
  // The input reaches up under its label, so that the whole frame is its touch target.
  input: {
    flex: 0,
    flexBasis: 'auto',
    minHeight: MIN_TOUCH_TARGET + spacing.xxs,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: spacing.xs,
  },
  clearButton: { marginLeft: -spacing.xs },
  scanButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidth.default,
    borderRadius: radius.control,
    borderColor: colors.onHeaderSecondary,
    backgroundColor: colors.headerControl,
  },
}));
