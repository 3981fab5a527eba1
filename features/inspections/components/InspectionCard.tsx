import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import RepeatLine from 'react-native-remix-icon/src/icons/RepeatLine';
import { DetailRow } from '@/components/display/DetailRow';
import { Text } from '@/components/display/Text';
import { TextButton } from '@/components/forms/TextButton';
import { Card, CardSection } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { OpenInMapsButton } from '@/features/location/OpenInMapsButton';
import { SyncChip } from '@/features/outbox/SyncChip';
import type { DisplayedItem } from '@/features/outbox/types';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Inspection } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { listInspectionDetails } from '../inspectionDetails';
import { InspectionStatusChip } from './InspectionStatusChip';

interface InspectionCardProps {
  inspection: Inspection;
  queuedItem: DisplayedItem | undefined;
}

export function InspectionCard({ inspection, queuedItem }: InspectionCardProps): ReactNode {
  const { siteName, siteType, lat, lng, findingsPosition, followUpId, followUpOf } = inspection;
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const position = lat !== null && lng !== null ? { lat, lng } : findingsPosition;
  return (
    <Card>
      <CardSection>
        <Row justify="space-between" isWrapping>
          {queuedItem ? <SyncChip status={queuedItem.status} /> : <InspectionStatusChip inspection={inspection} />}
          <Text variant="bodySmall" color="textTertiary">
            {joinDetails(t(`inspections.siteTypes.${siteType}`), followUpOf && t('inspections.followUp'))}
          </Text>
        </Row>
        <Text variant="titleLarge" selectable>
          {siteName}
        </Text>
        {listInspectionDetails(inspection, { t, dates }).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </CardSection>
      {(position || followUpId) && (
        <Row gap="none" justify="space-evenly" isWrapping>
          {position && <OpenInMapsButton position={position} label={siteName} />}
          {followUpId && (
            <TextButton
              icon={RepeatLine}
              label={t('inspections.openFollowUp')}
              onPress={() => router.push(`/inspections/${followUpId}`)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
