import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CHECKLIST_ITEM_LENGTH } from '@domain/inspections';
import { normalizeText, toNameKey } from '@domain/text';
import { Button } from '@/components/forms/Button';
import { TextField } from '@/components/forms/TextField';
import { BottomSheet } from '@/components/layout/BottomSheet';
import type { ChecklistTemplateItem } from '@/services/api/generated';

interface AddItemSheetProps {
  checklist: ChecklistTemplateItem[];
  onAdd(item: string): void;
  onClose(): void;
}

export function AddItemSheet({ checklist, onAdd, onClose }: AddItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { text: '' } });
  const existingKeys = checklist.flatMap(({ item, hindiItem = '' }) => [toNameKey(item), toNameKey(hindiItem)]);
  const submitItem = handleSubmit(({ text }) => {
    onAdd(normalizeText(text));
    onClose();
  });
  return (
    <BottomSheet
      title={t('inspections.addItem')}
      message={t('inspections.addItemMessage')}
      footer={<Button label={t('inspections.confirmAddItem')} onPress={submitItem} />}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="text"
        label={t('inspections.item')}
        placeholder={t('inspections.itemPlaceholder')}
        limit={CHECKLIST_ITEM_LENGTH}
        validate={(text) => (existingKeys.includes(toNameKey(text)) ? t('inspections.duplicateItem') : undefined)}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitItem()}
      />
    </BottomSheet>
  );
}
