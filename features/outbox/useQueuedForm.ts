import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { setFieldErrors } from '@/hooks/useServerErrors';
import type { ApiError } from '@/services/api/errors';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { useDraftForm, type DraftForm } from '../drafts/useDraftForm';
import { itemsRemoved, selectIsSubmitted, selectOwnItems } from './outboxSlice';
import { enqueueItem, listDependentIds, waitForOutcome, type Outcome } from './outboxThunks';
import type { OutboxKind } from './types';

export type AcceptedOutcome<Result> = Exclude<Outcome<Result>, { status: 'refused' }> & { id: string };

interface QueuedFormOptions<Values, Result> {
  kind: OutboxKind<Values, Result>;
  /** Distinguishes the drafts of one kind, such as the comments on different records. */
  draftScope?: string;
  defaultValues: Values;
  /** How long the form waits for the server's answer before it reports `queued`. */
  outcomeTimeoutMs?: number;
  /** Called once the write is on disk or on the server. The form is empty again by then. */
  onAccepted?(outcome: AcceptedOutcome<Result>, values: Values): void;
}

export interface QueuedForm<Values extends FieldValues> extends DraftForm<Values> {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  /** Why the write was refused or could not be stored. Show it with `ErrorBanner`. */
  submitError: ApiError | undefined;
}

/**
 * A form whose submission goes through the outbox, online or not. When the route has an `edit` parameter that names
 * a refused item of this kind, the form opens with that item's values and replaces it.
 */
export function useQueuedForm<Values extends FieldValues, Result>({
  kind,
  draftScope = '',
  defaultValues,
  outcomeTimeoutMs,
  onAccepted,
}: QueuedFormOptions<Values, Result>): QueuedForm<Values> {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const [editedItem, setEditedItem] = useState(() =>
    selectOwnItems(store.getState()).find(
      (item) => item.id === edit && item.kind === kind.name && item.status === 'refused',
    ),
  );
  const [submitError, setSubmitError] = useState(editedItem?.lastError);
  const pendingSubmission = useRef<Promise<void>>(undefined);
  const formKey = `${kind.name}:${editedItem?.id ?? draftScope}`;
  const draft = useDraftForm(
    formKey,
    defaultValues,
    editedItem && { clientId: editedItem.id, values: editedItem.payload as Values },
  );
  const { form, clientId } = draft;

  // A refusal is about the values that were submitted, so the user's next edit clears it.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setSubmitError(undefined),
      }),
    [form],
  );

  function resetForm(): void {
    setEditedItem(undefined);
    draft.resetDraft();
  }

  // Two screens in the stack can restore the same draft. Once one submits it, the other needs a new `clientId`.
  const isSubmitted = useAppSelector((state) => selectIsSubmitted(state, kind.name, clientId));
  const resetStaleCopy = useEffectEvent(() => {
    if (!pendingSubmission.current) resetForm();
  });
  useEffect(() => {
    if (isSubmitted) resetStaleCopy();
  }, [isSubmitted]);

  /** Takes a new item back out of the outbox once its draft is on disk again, so that one copy always exists. */
  function withdrawItem(): Promise<void> {
    return store.dispatch(async (dispatch, getState, { flushSlice }) => {
      draft.saveDraft();
      await flushSlice('drafts');
      dispatch(itemsRemoved(listDependentIds(getState().outbox.items, clientId)));
    });
  }

  async function submitValues(formValues: Values): Promise<void> {
    const values: Values = JSON.parse(JSON.stringify(formValues));
    const storageError = await store.dispatch(enqueueItem(kind, clientId, values));
    setSubmitError(storageError);
    if (storageError) return;

    const outcome = await waitForOutcome<Result>(store, clientId, outcomeTimeoutMs);
    // The user has left the form, so the outbox and its toast report the outcome.
    if (!navigation.isFocused()) return resetForm();
    if (outcome.status === 'refused') {
      if (!editedItem) await withdrawItem().catch(() => undefined);
      setFieldErrors(form, outcome.error, t);
      return setSubmitError(outcome.error);
    }
    resetForm();
    onAccepted?.({ ...outcome, id: clientId }, values);
  }

  // A second tap before the first has rendered must not submit again.
  async function submitForm(): Promise<void> {
    pendingSubmission.current ??= form
      .handleSubmit(submitValues)()
      .finally(() => (pendingSubmission.current = undefined));
    await pendingSubmission.current;
  }

  return { ...draft, submitError, isSubmitting: form.formState.isSubmitting, submitForm };
}
