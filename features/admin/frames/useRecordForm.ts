import { router, useNavigation, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/feedback/toast';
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
  /** Replaces the return to the list. `isFormOpen` is false if the user left before the response arrived. */
  onCreated?(record: Created, isFormOpen: boolean): void;
  /** Returns the list that shows the saved record, where that may not be the one behind the form. */
  getListHref?(values: Values): Href;
  /** Replaces the general message for an ALREADY_EXISTS error, by field name. */
  conflictMessages?: Record<string, string>;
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
 * A form that creates or edits one record. An update sends only the fields that differ from the record, so it never
 * reverts another administrator's change. The draft stores the record's values as `baseline`, to tell edits from them.
 */
export function useRecordForm<Values extends FieldValues, Fields extends object, Created>(
  options: RecordFormOptions<Values, Fields, Created>,
): RecordForm<Values> {
  const { kind, recordId, initialValues, toFields, create, update, onCreated, getListHref, conflictMessages } = options;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [saveError, setSaveError] = useState<ApiError>();
  const baseline = JSON.stringify(initialValues);
  const draft = useDraftForm<Values>(`admin.${kind}.${recordId ?? 'new'}`, { ...initialValues, baseline });
  const { form } = draft;

  // The form opens on a draft or a cached record. Each field that the user has not edited follows the fetched record.
  const rebaseValues = useEffectEvent((currentBaseline: string) => {
    const values = form.getValues();
    if (values.baseline === currentBaseline) return;
    form.reset({ ...initialValues, ...pickChanges(JSON.parse(values.baseline), values), baseline: currentBaseline });
    draft.saveDraft();
  });
  useEffect(() => rebaseValues(baseline), [baseline]);

  function showRefusal(error: ApiError): void {
    if (!navigation.isFocused()) return showErrorToast(error);
    // The clientId belongs to an earlier version that the server saved, so it would be refused on every attempt.
    if (error.code === 'CLIENT_ID_CONFLICT') draft.renewClientId();
    if (!setFieldErrors(form, error, t)) return setSaveError(error);
    for (const { field, code } of error.errors ?? []) {
      const message = code === 'ALREADY_EXISTS' && conflictMessages?.[field];
      if (message) form.setError(field as Path<Values>, { message });
    }
  }

  async function sendWrite<Result>(
    write: Write<Result>,
    onSaved?: (record: Result, isFormOpen: boolean) => void,
  ): Promise<void> {
    const listHref = getListHref?.(form.getValues());
    setSaveError(undefined);
    const { data, error } = await dispatch(write);
    if (error) return showRefusal(error);
    draft.resetDraft();
    if (onSaved) return onSaved(data, navigation.isFocused());
    showToast({ message: t('admin.saved') });
    if (!navigation.isFocused()) return;
    if (listHref) router.dismissTo(listHref);
    else navigateBack();
  }

  async function saveRecord(extraChanges?: object): Promise<void> {
    const fields = toFields(form.getValues());
    const changes = pickChanges(toFields(initialValues), fields);
    if (!recordId && create) {
      await sendWrite(create({ ...fields, clientId: draft.clientId }), onCreated);
    } else if (recordId && update && Object.keys(changes).length > 0) {
      await sendWrite(update(recordId, { ...changes, ...extraChanges }));
    } else {
      // An empty update would only add an empty event to the audit log.
      draft.resetDraft();
      navigateBack();
    }
  }

  return { ...draft, kind, isNew: !recordId, saveError, saveRecord };
}
