import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/feedback/toast';
import { navigateBack } from '@/components/layout/Header';
import { useDraftForm, type DraftForm } from '@/features/drafts/useDraftForm';
import { setFieldErrors } from '@/hooks/useServerErrors';
import type { ApiError } from '@/services/api/errors';
import type { AppThunk } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';
import type { RequestResult } from '@/store/requests';
import type { RecordKind } from '../recordKinds';

type Write<Result> = AppThunk<Promise<RequestResult<Result>>>;

interface RecordFormOptions<Values, Fields, Created> {
  kind: RecordKind;
  /** Undefined for a new record. */
  recordId: string | undefined;
  initialValues: Values;
  toFields(values: Values): Fields;
  create?(body: Fields & { clientId: string }): Write<Created>;
  update?(id: string, body: Partial<Fields>): Write<unknown>;
  /** Replaces the return to the list. */
  onCreated?(record: Created): void;
}

export interface RecordForm<Values extends FieldValues> extends DraftForm<Values> {
  kind: RecordKind;
  isNew: boolean;
  /** A refusal that names no field of the form. */
  saveError: ApiError | undefined;
  /** Sends the current values without validating them. `extraChanges` are added to an update. */
  saveRecord(extraChanges?: object): Promise<void>;
}

function pickChanges<Fields extends object>(originalFields: Fields, fields: Fields): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/**
 * A form that creates or edits one record. The draft keeps the values that the edit started from as `baseline`, and an
 * update sends only what differs from them, so it never reverts another administrator's change.
 */
export function useRecordForm<Values extends FieldValues, Fields extends object, Created>(
  options: RecordFormOptions<Values, Fields, Created>,
): RecordForm<Values> {
  const { kind, recordId, initialValues, toFields, create, update, onCreated } = options;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [saveError, setSaveError] = useState<ApiError>();
  const baseline = JSON.stringify(initialValues);
  const defaultValues = { ...initialValues, baseline };
  const draft = useDraftForm<Values>(`admin.${kind}.${recordId ?? 'new'}`, defaultValues);

  function getChanges(): Partial<Fields> {
    const values = draft.form.getValues();
    return pickChanges(toFields(JSON.parse(values.baseline)), toFields(values));
  }

  const hasChanges = (): boolean => Object.keys(getChanges()).length > 0;

  // The form opens on the cached record, and follows the fetched one until the user edits it.
  const followRecord = useEffectEvent((currentBaseline: string) => {
    const isOutdated = draft.form.getValues().baseline !== currentBaseline;
    if (isOutdated && !hasChanges()) draft.form.reset(defaultValues);
  });
  useEffect(() => followRecord(baseline), [baseline]);

  function closeForm(): void {
    showToast({ message: t('admin.saved') });
    navigateBack();
  }

  async function sendWrite<Result>(write: Write<Result>, onSaved: (record: Result) => void): Promise<void> {
    const { data, error } = await dispatch(write);
    setSaveError(error && !setFieldErrors(draft.form, error, t) ? error : undefined);
    if (error) return;
    draft.resetDraft();
    onSaved(data);
  }

  async function saveRecord(extraChanges?: object): Promise<void> {
    if (!recordId && create) {
      await sendWrite(
        create({ ...toFields(draft.form.getValues()), clientId: draft.clientId }),
        onCreated ?? closeForm,
      );
    } else if (recordId && update && hasChanges()) {
      await sendWrite(update(recordId, { ...getChanges(), ...extraChanges }), closeForm);
    } else {
      // An empty update would only add an empty event to the audit log.
      navigateBack();
    }
  }

  return { ...draft, kind, isNew: !recordId, saveError, saveRecord };
}
