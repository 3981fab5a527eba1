import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapPinLine from 'react-native-remix-icon/src/icons/MapPinLine';
import { IconBadge } from '@/components/display/IconBadge';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { showErrorToast } from '@/components/feedback/toast';
import { Button } from '@/components/forms/Button';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { LocationStatus } from '@/features/location/LocationStatus';
import { useLocationFix } from '@/features/location/useLocationFix';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordAction } from '@/hooks/useRecordAction';
import type { ApiError } from '@/services/api/errors';
import { api, type Vehicle } from '@/services/api/generated';
import type { LocationFix } from '@/services/device/types';
import { borderWidth, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { MODULE_APPEARANCE, VEHICLE_APPEARANCES } from '../appearances';
import { usePositionAge } from '../positionAge';
import { describeProgress } from '../progress';

const DUTY_STATUSES = ['Available', 'OnDuty'] as const;
// The plate is large already, and at 200% it would fill the card.
const MAX_PLATE_FONT_SCALE = 1.2;

interface VehicleCardProps {
  vehicle: Vehicle;
  onChange(vehicle: Vehicle): void;
}

function DutyControl({ vehicle: { id, status, statusChangedAt, positionAt }, onChange }: VehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOrDate } = useDateFormatter();
  const { sendAction, isSending } = useRecordAction(onChange);
  const positionAction = useRecordAction();
  const location = useLocationFix();
  const getAge = usePositionAge();
  const hasLocationFailed = !['idle', 'locating', 'found'].includes(location.status);
  // The periodic updates never prompt, so they stop silently without the permission or with location switched off.
  const isPositionOverdue = status === 'OnDuty' && (!positionAt || getAge(positionAt).isStale);

  async function sendPosition(onError?: (error: ApiError) => void): Promise<LocationFix | undefined> {
    const fix = await location.requestFix();
    if (!fix) return undefined;
    const body = { lat: fix.lat, lng: fix.lng };
    const { error } = await positionAction.sendAction(api.endpoints.recordVehiclePosition, { id, body });
    if (error) onError?.(error);
    return fix;
  }

  // The position follows in its own request, because a fix can take 15 s.
  async function changeStatus(newStatus: (typeof DUTY_STATUSES)[number]): Promise<void> {
    if (isSending || newStatus === status) return;
    const { error } = await sendAction(api.endpoints.changeVehicleStatus, { id, body: { status: newStatus } });
    if (error) showErrorToast(error);
    else await sendPosition();
  }

  const since = statusChangedAt && t('fleet.driver.since', { time: formatTimeOrDate(statusChangedAt) });
  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <Text variant="label" color="textSecondary">
          {t('fleet.driver.status')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {isSending ? t('outbox.status.sending') : since}
        </Text>
      </Row>
      <SegmentedControl
        label={t('fleet.driver.status')}
        options={DUTY_STATUSES.map((value) => ({
          value,
          label: t(`fleet.vehicleStatus.${value}`),
          icon: VEHICLE_APPEARANCES[value].icon,
        }))}
        value={status === 'OnDuty' ? 'OnDuty' : 'Available'}
        onChange={changeStatus}
      />
      {hasLocationFailed && (
        <LocationStatus request={{ ...location, requestFix: () => sendPosition(showErrorToast) }} />
      )}
      {!hasLocationFailed && isPositionOverdue && (
        <Button
          variant="outline"
          isCompact
          icon={MapPinLine}
          label={t('fleet.driver.sendPosition')}
          isBusy={location.status === 'locating' || positionAction.isSending}
          onPress={() => positionAction.checkConnection() && sendPosition(showErrorToast)}
        />
      )}
    </Column>
  );
}

export function VehicleCard({ vehicle, onChange }: VehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getAge = usePositionAge();
  const { regNo, type, status, positionAt, openBreakdown, allowedActions } = vehicle;
  return (
    <Card>
      <CardSection style={styles.section}>
        <Row gap="md">
          <IconBadge {...MODULE_APPEARANCE} isSolid />
          <Column gap="xxs" align="flex-start" isFlexible>
            <View style={styles.plate}>
              <Text variant="headline" maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}>
                {regNo}
              </Text>
            </View>
            <Text color="textTertiary">{type}</Text>
          </Column>
        </Row>
        {allowedActions.includes('changeStatus') ? (
          <DutyControl vehicle={vehicle} onChange={onChange} />
        ) : (
          <Banner
            {...VEHICLE_APPEARANCES[status]}
            title={t(`fleet.vehicleStatus.${status}`)}
            message={openBreakdown ? describeProgress(t, openBreakdown) : t('fleet.driver.underRepair')}
          />
        )}
        <Column gap="xs">
          <IconText icon={MapPinLine} color="textSecondary" weight="medium">
            {positionAt ? t('fleet.driver.positionSent', { age: getAge(positionAt).text }) : t('fleet.noPosition')}
          </IconText>
          <Text variant="caption" color="textTertiary">
            {t('fleet.driver.positionNotice')}
          </Text>
        </Column>
      </CardSection>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: spacing.md, padding: spacing.lg, paddingVertical: spacing.lg },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderWidth: borderWidth.emphasis,
    borderRadius: radius.statusChip,
    borderColor: colors.textPrimary,
  },
}));
