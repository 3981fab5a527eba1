import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CheckboxBlankLine from 'react-native-remix-icon/src/icons/CheckboxBlankLine';
import CheckboxFill from 'react-native-remix-icon/src/icons/CheckboxFill';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Field } from '@/components/forms/Field';
import { Touchable } from '@/components/forms/Touchable';
import { Card } from '@/components/layout/Card';
import { ROLES, toggleRole } from './roles';
import type { UserValues } from './userValues';

export function RolesField({ control }: { control: Control<UserValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'roles',
    rules: { validate: (roles) => roles.length > 0 || t('admin.users.rolesRequired') },
  });
  return (
    <Field label={t('admin.fields.roles')} error={fieldState.error?.message}>
      <Card>
        {ROLES.map((role) => {
          const isSelected = field.value.includes(role);
          return (
            <Touchable
              key={role}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => field.onChange(toggleRole(field.value, role))}
            >
              <ListRow
                title={t(`roles.${role}`)}
                subtitle={t(`admin.users.roleHints.${role}`)}
                leading={
                  <Icon
                    size="navigation"
                    icon={isSelected ? CheckboxFill : CheckboxBlankLine}
                    color={isSelected ? 'primary' : 'inputBorder'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </Card>
    </Field>
  );
}
