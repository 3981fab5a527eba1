import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import { CHECKLIST_ITEM_LENGTH } from '@domain/inspections';
import { normalizeText, toNameKey } from '@domain/text';
import { Button } from '@/components/forms/Button';
import { TextButton } from '@/components/forms/TextButton';
import { TextField } from '@/components/forms/TextField';
import { BottomSheet } from '@/components/layout/BottomSheet';
import type { ChecklistTemplateItem } from '@/services/api/generated';

interface AddItemActionProps {
  checklist: ChecklistTemplateItem[];
  onAdd(item: string): void;
}

/** The form outlives the sheet, so closing the sheet keeps the typed text. */
export function AddItemAction({ checklist, onAdd }: AddItemActionProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { text: '' } });
  const existingKeys = checklist.flatMap(({ item, hindiItem = '' }) => [toNameKey(item), toNameKey(hindiItem)]);

  const submitItem = handleSubmit(({ text }) => {
    onAdd(normalizeText(text));
    setIsSheetOpen(false);
    reset();
  });

  return (
    <>
      <TextButton icon={AddLine} label={t('inspections.addItem')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet
          title={t('inspections.addItem')}
          message={t('inspections.addItemMessage')}
          footer={<Button label={t('inspections.confirmAddItem')} onPress={submitItem} />}
          onClose={() => setIsSheetOpen(false)}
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
      )}
    </>
  );
}
