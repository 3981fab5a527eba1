import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ETA_NOTE_LENGTH } from '@domain/fleet';
import { NAME_LENGTH, PHONE_PATTERN } from '@domain/limits';
import { normalizeCode } from '@domain/text';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { TextField } from '@/components/forms/TextField';
import { submitDraft } from '@/features/drafts/submitDraft';
import { useDraftForm } from '@/features/drafts/useDraftForm';
import type { Breakdown, DispatchHelpApiArg } from '@/services/api/generated';
import type { RequestResult } from '@/store/requests';

interface HelperSheetProps {
  breakdown: Breakdown;
  onSubmit(helper: DispatchHelpApiArg['body']): Promise<RequestResult<unknown>>;
  onClose(): void;
}

/** Dispatches a helper, or changes the one who was dispatched. The text is kept until that succeeds. */
export function HelperSheet({ breakdown, onSubmit, onClose }: HelperSheetProps): ReactNode {
  const { t } = useTranslation();
  const draft = useDraftForm(`breakdownHelper:${breakdown.id}`, {
    helperName: breakdown.helperName ?? '',
    helperPhone: breakdown.helperPhone ?? '',
    etaNote: breakdown.etaNote ?? '',
  });
  const { control, setFocus } = draft.form;
  const title = t(breakdown.helperName ? 'fleet.actions.changeHelper' : 'fleet.actions.dispatch');

  function submitHelper(): Promise<RequestResult<unknown> | false> {
    return submitDraft(draft, (values) =>
      onSubmit({ ...values, helperPhone: normalizeCode(values.helperPhone) || undefined }),
    );
  }

  return (
    <ConfirmSheet
      title={title}
      message={t('fleet.helper.sheetMessage')}
      confirmLabel={t('fleet.helper.confirm')}
      onConfirm={submitHelper}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="helperName"
        label={t('fleet.helper.name')}
        limit={NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('etaNote')}
      />
      <TextField
        control={control}
        name="etaNote"
        label={t('fleet.helper.eta')}
        placeholder={t('fleet.helper.etaPlaceholder')}
        limit={ETA_NOTE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('helperPhone')}
      />
      <TextField
        control={control}
        name="helperPhone"
        label={t('fleet.helper.phone')}
        note={t('fleet.optional')}
        isOptional
        inputMode="tel"
        returnKeyType="done"
        validate={(text) => (PHONE_PATTERN.test(normalizeCode(text)) ? undefined : t('fleet.helper.phoneInvalid'))}
      />
    </ConfirmSheet>
  );
}
