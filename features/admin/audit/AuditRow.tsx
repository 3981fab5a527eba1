import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import FileDownloadLine from 'react-native-remix-icon/src/icons/FileDownloadLine';
import FileUploadLine from 'react-native-remix-icon/src/icons/FileUploadLine';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import LockPasswordLine from 'react-native-remix-icon/src/icons/LockPasswordLine';
import { IconBadge } from '@/components/display/IconBadge';
import { RowFrame } from '@/components/display/ListRow';
import type { Appearance } from '@/components/display/StatusChip';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AuditEvent } from '@/services/api/generated';
import { RECORD_KINDS } from '../recordKinds';
import { describeAction, describeDetail, describeTarget } from './auditText';

const DEFAULT_APPEARANCE: Appearance = { icon: HistoryLine, tone: 'neutral' };

/** The first prefix that an action starts with applies. */
const APPEARANCE_BY_PREFIX: [string, Appearance][] = [
  ['auth.signInFailed', { icon: ErrorWarningLine, tone: 'danger' }],
  ['auth', { icon: LockPasswordLine, tone: 'neutral' }],
  ['user', RECORD_KINDS.users],
  ['office', RECORD_KINDS.offices],
  ['checkpost', RECORD_KINDS.checkposts],
  ['verification', RECORD_KINDS.checkposts],
  ['vehicle', RECORD_KINDS.vehicles],
  ['breakdown', RECORD_KINDS.vehicles],
  ['leave', RECORD_KINDS.leaveTypes],
  ['holiday', RECORD_KINDS.holidays],
  ['inspection', RECORD_KINDS.checklists],
  ['checklistTemplate', RECORD_KINDS.checklists],
  ['apiKey', RECORD_KINDS.apiKeys],
  ['import', { icon: FileUploadLine, tone: 'secondary' }],
  ['export', { icon: FileDownloadLine, tone: 'secondary' }],
];

export const AuditRow = memo(function AuditRow({ event }: { event: AuditEvent }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { icon, tone } =
    APPEARANCE_BY_PREFIX.find(([prefix]) => event.action.startsWith(prefix))?.[1] ?? DEFAULT_APPEARANCE;
  return (
    <RowFrame>
      <Row gap="md" align="flex-start">
        <IconBadge icon={icon} tone={tone} />
        <Column gap="xxs" isFlexible>
          <Row align="flex-start">
            <Text variant="titleSmall" isFlexible>
              {describeAction(event, t)}
            </Text>
            <Text variant="bodySmall" color="textTertiary">
              {dates.formatTime(event.at)}
            </Text>
          </Row>
          <Text color="textSecondary">{describeTarget(event, t)}</Text>
          {event.details.map((detail) => (
            <Text key={detail.field} variant="bodySmall" color="textTertiary">
              {describeDetail(detail, { t, dates })}
            </Text>
          ))}
          {event.actorName ? (
            <Text variant="bodySmall" weight="medium" color="textSecondary">
              {t('audit.byActor', { name: event.actorName })}
            </Text>
          ) : null}
        </Column>
      </Row>
    </RowFrame>
  );
});
