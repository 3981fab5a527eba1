import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { CODE_LENGTH } from '@domain/limits';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { TextField } from '@/components/forms/TextField';
import { Row } from '@/components/layout/Stack';
import type { VerdictPreview } from '@/services/api/generated';
import { spacing } from '@/theme/dimensions';
import type { VerificationValues } from '../outboxKinds';
import { parseQuantity } from '../quantity';

const REGISTRATION_WIDTH = 185;
const QUANTITY_WIDTH = 130;

interface ObservationFieldsProps {
  form: UseFormReturn<VerificationValues>;
  preview: VerdictPreview | undefined;
}

/** What the operator sees on the truck. The fields share a line when it is wide enough for the text size. */
export function ObservationFields({ form: { control, setFocus }, preview }: ObservationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const matchIcon = preview?.reasons.includes('VEHICLE_MISMATCH') ? (
    <Icon icon={ErrorWarningLine} color="danger" />
  ) : (
    <Icon icon={CheckLine} color="success" />
  );
  return (
    <Row gap="md" align="flex-start" isWrapping>
      <View style={[styles.field, { flexBasis: REGISTRATION_WIDTH * fontScale }]}>
        <TextField
          control={control}
          name="seenVehicleRegNo"
          label={t('etp.seenVehicle')}
          requiredMessage={t('etp.seenVehicleRequired')}
          limit={CODE_LENGTH}
          weight="semibold"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('observedQuantityTonnes')}
          trailing={preview?.pass && matchIcon}
        />
      </View>
      <View style={[styles.field, { flexBasis: QUANTITY_WIDTH * fontScale }]}>
        <TextField
          control={control}
          name="observedQuantityTonnes"
          label={t('etp.seenQuantity')}
          isOptional
          validate={(text) => (parseQuantity(text) === undefined ? t('etp.quantityInvalid') : undefined)}
          weight="semibold"
          inputMode="decimal"
          returnKeyType="done"
          trailing={
            <Text variant="bodySmall" color="textTertiary" style={styles.unit}>
              {t('etp.tonnes')}
            </Text>
          }
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  unit: { paddingRight: spacing.md },
});
