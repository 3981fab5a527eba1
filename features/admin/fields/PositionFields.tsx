import type { ReactNode } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { NumberField, parseOptionalNumber } from './textFields';

const COORDINATE_LIMITS = [
  { name: 'lat', limit: 90 },
  { name: 'lng', limit: 180 },
] as const;

interface PositionValues {
  lat: string;
  lng: string;
}

interface Position {
  lat: number | null;
  lng: number | null;
}

export function toPositionValues(position: Position | undefined): PositionValues {
  return { lat: `${position?.lat ?? ''}`, lng: `${position?.lng ?? ''}` };
}

export function toPosition({ lat, lng }: PositionValues): Position {
  return { lat: parseOptionalNumber(lat), lng: parseOptionalNumber(lng) };
}

/** Latitude and longitude: both or neither. */
export function PositionFields<Values extends PositionValues>({ control }: { control: Control<Values> }): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useWatch({ control, compute: ({ lat, lng }: Values) => `${lat}${lng}`.trim() === '' });
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start">
        {COORDINATE_LIMITS.map(({ name, limit }) => (
          <Column key={name} isFlexible>
            <NumberField
              control={control}
              name={name as Path<Values>}
              label={t(`admin.fields.${name}`)}
              min={-limit}
              max={limit}
              isOptional={isEmpty}
            />
          </Column>
        ))}
      </Row>
      <Text variant="bodySmall" color="textTertiary">
        {t('admin.positionHint')}
      </Text>
    </Column>
  );
}
