import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import ArrowUpLine from 'react-native-remix-icon/src/icons/ArrowUpLine';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import { CHECKLIST_ITEM_LENGTH, MAX_TEMPLATE_ITEM_COUNT } from '@domain/inspections';
import { Text } from '@/components/display/Text';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { TextField } from '@/components/forms/TextField';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/dimensions';

// A multiline input that starts at one line and grows with its text.
const ITEM_INPUT_PROPS = {
  limit: CHECKLIST_ITEM_LENGTH,
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  style: undefined,
} as const;

export interface ChecklistValues {
  items: { item: string; hindiItem: string }[];
}

export function ChecklistItemsField({ control }: { control: Control<ChecklistValues> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'items' });
  return (
    <Column>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <Card key={id}>
            <CardSection style={{ paddingTop: spacing.xs }}>
              <Row gap="none" style={{ minHeight: MIN_TOUCH_TARGET, marginRight: -spacing.sm }}>
                <Text variant="titleSmall" color="primary" isFlexible>
                  {t('admin.checklists.position', { position })}
                </Text>
                {index > 0 && (
                  <IconButton
                    icon={ArrowUpLine}
                    size="control"
                    label={t('admin.checklists.moveUp', { position })}
                    onPress={() => swap(index, index - 1)}
                  />
                )}
                {fields.length > 1 && (
                  <IconButton
                    icon={DeleteBinLine}
                    size="control"
                    color="danger"
                    label={t('admin.checklists.remove', { position })}
                    onPress={() => remove(index)}
                  />
                )}
              </Row>
              <TextField
                control={control}
                name={`items.${index}.item`}
                label={t('admin.checklists.englishText')}
                {...ITEM_INPUT_PROPS}
              />
              <TextField
                control={control}
                name={`items.${index}.hindiItem`}
                label={t('admin.checklists.hindiText')}
                note={t('admin.optional')}
                isOptional
                {...ITEM_INPUT_PROPS}
              />
            </CardSection>
          </Card>
        );
      })}
      {fields.length < MAX_TEMPLATE_ITEM_COUNT && (
        <Button
          variant="outline"
          icon={AddLine}
          label={t('admin.checklists.add')}
          onPress={() => append({ item: '', hindiItem: '' })}
        />
      )}
    </Column>
  );
}
