import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTE_LENGTH } from '@domain/limits';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/feedback/ConfirmSheet';
import { TextField } from '@/components/forms/TextField';
import type { RequestResult } from '@/store/requests';
import { submitDraft } from './submitDraft';
import { useDraftForm } from './useDraftForm';

interface NoteSheetProps extends Omit<ConfirmSheetProps, 'onConfirm' | 'children'> {
  /** Names the action and the record, so that each keeps its own draft. */
  formKey: string;
  label: string;
  placeholder: string;
  requiredMessage: string;
  onSubmit(text: string): Promise<RequestResult<unknown>>;
}

/** Asks for the text that an action requires. The text is kept until the action succeeds. */
export function NoteSheet({
  formKey,
  label,
  placeholder,
  requiredMessage,
  onSubmit,
  ...sheetProps
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const draft = useDraftForm(formKey, { text: '' });

  return (
    <ConfirmSheet {...sheetProps} onConfirm={() => submitDraft(draft, ({ text }) => onSubmit(text))}>
      <TextField
        control={draft.form.control}
        name="text"
        label={label}
        note={t('common.required')}
        placeholder={placeholder}
        requiredMessage={requiredMessage}
        limit={NOTE_LENGTH}
        multiline
        autoFocus
      />
    </ConfirmSheet>
  );
}
