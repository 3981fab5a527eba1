import { useState, type ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { Icon } from '@/components/display/Icon';
import { Field, InputFrame, InputText } from '@/components/forms/Field';
import { Touchable } from '@/components/forms/Touchable';
import { useChoiceController, type ChoiceFieldProps } from '@/components/forms/useChoiceController';
import type { Lookup, LookupOption } from './lookups';
import { LookupSheet } from './LookupSheet';

interface LookupFieldProps<Values extends FieldValues> extends ChoiceFieldProps<Values> {
  lookup: Lookup;
  /** The form value that holds the chosen record's name, so that a restored draft can show it. */
  captionName: Path<Values>;
  /** What choosing no record means. */
  emptyLabel?: string;
  excludedId?: string;
}

/** Holds the id of a record that is chosen by searching, or the empty string. */
export function LookupField<Values extends FieldValues>(props: LookupFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { control, captionName, label, hint, lookup, excludedId, isOptional } = props;
  const { emptyLabel = t(isOptional ? 'common.none' : 'common.choose') } = props;
  const { field, fieldState } = useChoiceController(props);
  const { field: captionField } = useController({ control, name: captionName });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = field.value ? captionField.value : emptyLabel;

  function selectOption(option: LookupOption | undefined): void {
    captionField.onChange(option?.name ?? '');
    field.onChange(option?.id ?? '');
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable aria-label={`${label}: ${text}`} onPress={() => setIsSheetOpen(true)}>
        <InputFrame isFocused={isSheetOpen} hasError={fieldState.invalid}>
          <InputText isPlaceholder={!field.value}>{text}</InputText>
          <Icon icon={SearchLine} color="primary" />
        </InputFrame>
      </Touchable>
      {isSheetOpen && (
        <LookupSheet
          title={label}
          lookup={lookup}
          selectedId={field.value}
          excludedId={excludedId}
          clearLabel={isOptional ? emptyLabel : undefined}
          onSelect={selectOption}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
