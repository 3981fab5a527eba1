import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { Avatar } from '@/components/display/Avatar';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Field, InputFrame } from '@/components/forms/Field';
import { SearchSheet } from '@/components/forms/SearchSheet';
import { Touchable } from '@/components/forms/Touchable';
import { useProfile } from '@/features/auth/useProfile';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { api, type Official } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { InspectionValues } from '../outboxKinds';

export function InspectorField({ control }: { control: Control<InspectionValues> }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { field } = useController({ control, name: 'inspector' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const officials = useCachedQuery(api.endpoints.listInspectors, {
    search: useDebouncedValue(searchText.trim()) || undefined,
  });
  const label = t('inspections.inspector');
  const formatName = ({ id, fullName }: InspectionValues['inspector']): string =>
    id === profile.id ? t('common.nameAndYou', { name: fullName }) : fullName;

  function closeSheet(): void {
    setIsSheetOpen(false);
    setSearchText('');
  }

  const renderOfficial = ({ id, fullName, employeeCode, officeName }: Official): ReactNode => (
    <ListRow
      key={id}
      title={formatName({ id, fullName })}
      subtitle={joinDetails(employeeCode, officeName)}
      leading={<Avatar name={fullName} />}
      trailing={id === field.value.id && <Icon icon={CheckLine} color="primary" />}
      onPress={() => {
        field.onChange({ id, fullName });
        closeSheet();
      }}
    />
  );
  return (
    <Field label={label}>
      <Touchable aria-label={`${label}: ${formatName(field.value)}`} onPress={() => setIsSheetOpen(true)}>
        <InputFrame>
          <Text variant="bodyLarge" isFlexible>
            {formatName(field.value)}
          </Text>
          <Icon icon={ArrowDownSLine} />
        </InputFrame>
      </Touchable>
      {isSheetOpen && (
        <SearchSheet
          title={t('inspections.chooseInspector')}
          searchLabel={t('common.searchPeople')}
          search={searchText}
          onSearchChange={setSearchText}
          query={officials}
          renderItem={renderOfficial}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}
