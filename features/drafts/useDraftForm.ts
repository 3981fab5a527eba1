import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { useProfile } from '../auth/useProfile';
import { draftSaved, draftsRemoved, type Draft } from './draftsSlice';

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  clientId: string;
  /** Identifies the user and the form across restarts. */
  draftKey: string;
  /** The form opened with text from an earlier visit. */
  isRestored: boolean;
  saveDraft(): void;
  /** Deletes the draft and empties the form for a new record. */
  resetDraft(): void;
  /** Keeps the values, so that they can be submitted as another record. */
  renewClientId(): void;
}

/**
 * A form that saves a draft for the signed-in user on each change, and restores it after the process is killed.
 * `initialDraft` fills the form when no draft is stored.
 */
export function useDraftForm<Values extends FieldValues>(
  formKey: string,
  defaultValues: Values,
  initialDraft?: Draft,
): DraftForm<Values> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { createId } = useServices().device;
  const key = `${useProfile().id}:${formKey}`;
  const [{ clientId, values: restoredValues }, setIdentity] = useState<{ clientId: string; values?: object }>(
    () => store.getState().drafts.entries[key] ?? initialDraft ?? { clientId: createId() },
  );
  const form = useForm<Values>({ defaultValues: { ...defaultValues, ...restoredValues } as DefaultValues<Values> });

  function storeValues(draftClientId: string): void {
    const serializedValues = JSON.stringify(form.getValues());
    // The store freezes what it holds and react-hook-form mutates its values, so the draft is a copy.
    if (serializedValues === JSON.stringify(defaultValues)) dispatch(draftsRemoved([clientId]));
    else dispatch(draftSaved({ key, clientId: draftClientId, values: JSON.parse(serializedValues) }));
  }

  const saveDraft = (): void => storeValues(clientId);

  function resetDraft(): void {
    form.reset(defaultValues);
    dispatch(draftsRemoved([clientId]));
    setIdentity({ clientId: createId() });
  }

  function renewClientId(): void {
    const newClientId = createId();
    storeValues(newClientId);
    setIdentity({ clientId: newClientId, values: restoredValues });
  }

  const loadStoredDraft = useEffectEvent(() => {
    const storedDraft = store.getState().drafts.entries[key];
    const values = { ...defaultValues, ...storedDraft?.values };
    if (!storedDraft || JSON.stringify(values) === JSON.stringify(form.getValues())) return;
    form.reset(values, { keepDefaultValues: true });
    setIdentity(storedDraft);
  });
  // The next change overwrites the stored draft, so the form must hold it first. It may not after `formKey` changes,
  // or after another screen in the stack has edited the same draft.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) loadStoredDraft();
  }, [key, isFocused]);

  const handleChange = useEffectEvent(saveDraft);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ name }) => name && handleChange() }),
    [form],
  );

  return {
    form,
    clientId,
    draftKey: key,
    isRestored: restoredValues !== undefined && !initialDraft,
    saveDraft,
    resetDraft,
    renewClientId,
  };
}
