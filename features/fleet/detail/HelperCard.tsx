import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import PhoneLine from 'react-native-remix-icon/src/icons/PhoneLine';
import { Avatar } from '@/components/display/Avatar';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Button } from '@/components/forms/Button';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Breakdown } from '@/services/api/generated';
import { useTheme } from '@/theme/ThemeContext';
import { BREAKDOWN_APPEARANCES } from '../appearances';
import { callPhone } from '../contactLinks';

export function HelperCard({
  breakdown: { status, helperName, helperPhone, etaNote },
}: {
  breakdown: Breakdown;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (!helperName) return null;
  const isOnTheWay = status === 'Dispatched';
  const callButton = helperPhone && (
    <Button
      variant="outline"
      isCompact
      icon={PhoneLine}
      label={t('fleet.call')}
      onPress={() => callPhone(helperPhone)}
    />
  );
  return (
    <Card>
      {isOnTheWay && (
        <CardSection style={{ backgroundColor: colors.accentContainer }}>
          <Row gap="md">
            <IconBadge {...BREAKDOWN_APPEARANCES.Dispatched} isSolid />
            <Column gap="none" isFlexible>
              <Text variant="bodySmall" color="textSecondary">
                {t('fleet.helper.onTheWay')}
              </Text>
              <Text variant="titleLarge">{etaNote}</Text>
            </Column>
          </Row>
        </CardSection>
      )}
      <ListRow
        leading={<Avatar name={helperName} tone="neutral" />}
        title={helperName}
        subtitle={isOnTheWay && helperPhone ? helperPhone : t('fleet.helper.role')}
        trailing={!isLargeText && callButton}
      />
      {isLargeText && callButton ? <CardSection>{callButton}</CardSection> : null}
    </Card>
  );
}
