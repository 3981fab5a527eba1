import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import MapPin2Line from 'react-native-remix-icon/src/icons/MapPin2Line';
import { IconText } from '@/components/display/IconText';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Stack';
import { TitleRow } from '@/components/layout/TitleRow';
import { useProfile } from '@/features/auth/useProfile';
import type { Vehicle } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { VehicleStatusChip } from '../components/StatusChips';
import { usePositionAge } from '../positionAge';
import { describeProgress } from '../progress';

function PositionAgeLabel({ positionAt }: { positionAt: string | null }): ReactNode {
  const { t } = useTranslation();
  const getAge = usePositionAge();
  if (!positionAt) return <IconText icon={MapPin2Line}>{t('fleet.noPosition')}</IconText>;
  const { text, isStale } = getAge(positionAt);
  return isStale ? (
    <IconText icon={HistoryLine} color="warning" weight="medium">
      {text}
    </IconText>
  ) : (
    <IconText icon={MapPin2Line}>{text}</IconText>
  );
}

interface VehicleRowProps {
  vehicle: Vehicle;
  onPress(vehicle: Vehicle): void;
}

export const VehicleRow = memo(function VehicleRow({ vehicle, onPress }: VehicleRowProps): ReactNode {
  const { t } = useTranslation();
  const { hasStatewideScope } = useProfile();
  const { regNo, status, type, officeName, driverName, openBreakdown, positionAt } = vehicle;
  return (
    <RowFrame onPress={() => onPress(vehicle)}>
      <Row justify="space-between" isWrapping>
        <Text variant="titleSmall">{regNo}</Text>
        <VehicleStatusChip status={status} />
      </Row>
      <TitleRow align="center" accessory={<PositionAgeLabel positionAt={positionAt} />}>
        <Text variant="bodySmall" color="textTertiary" numberOfLines={1}>
          {joinDetails(driverName ?? t('fleet.noDriver'), type)}
        </Text>
      </TitleRow>
      {hasStatewideScope && (
        <Text variant="bodySmall" color="textTertiary">
          {officeName}
        </Text>
      )}
      {openBreakdown && (
        <Text variant="bodySmall" weight="medium" color="danger" numberOfLines={2}>
          {joinDetails(t(`fleet.issues.${openBreakdown.issueType}`), describeProgress(t, openBreakdown))}
        </Text>
      )}
    </RowFrame>
  );
});
