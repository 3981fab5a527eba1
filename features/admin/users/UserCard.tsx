import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import { Avatar } from '@/components/display/Avatar';
import { DetailRow } from '@/components/display/DetailRow';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/display/Text';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { User } from '@/services/api/generated';
import { InactiveChip } from '../frames/RecordRow';

export function UserCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { roles } = user;
  const notAssigned = t('admin.users.notAssigned');
  const details = [
    ['roles', roles.map((role) => t(`roles.${role}`)).join(', ')],
    ['officeId', user.officeName],
    ['hasStatewideScope', user.hasStatewideScope && t('admin.yes')],
    ['checkpostId', roles.includes('checkpost') && (user.checkpostName ?? notAssigned)],
    ['vehicleId', roles.includes('driver') && (user.vehicleRegNo ?? notAssigned)],
    ['approverId', roles.includes('employee') && (user.approverName ?? notAssigned)],
    ['phone', user.phone],
    ['lastSignedInAt', user.lastSignedInAt ? formatDateTime(user.lastSignedInAt) : t('admin.users.neverSignedIn')],
  ] as const;
  return (
    <Card>
      <CardSection>
        <Row gap="md">
          <Avatar name={user.fullName} size="large" tone={user.active ? 'primary' : 'neutral'} />
          <Column gap="xxs" isFlexible>
            <Text variant="titleLarge">{user.fullName}</Text>
            <Row justify="space-between" isWrapping>
              <Text color="textTertiary" selectable>
                {user.employeeCode}
              </Text>
              {user.active ? (
                <StatusChip icon={CheckboxCircleLine} tone="success" label={t('admin.active')} />
              ) : (
                <InactiveChip />
              )}
            </Row>
          </Column>
        </Row>
      </CardSection>
      <CardSection>
        {details.map(([field, value]) =>
          value ? <DetailRow key={field} label={t(`admin.fields.${field}`)} value={value} /> : null,
        )}
      </CardSection>
    </Card>
  );
}
