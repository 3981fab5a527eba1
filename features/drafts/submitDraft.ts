import type { FieldValues } from 'react-hook-form';
import type { RequestResult } from '@/store/requests';
import type { DraftForm } from './useDraftForm';

/** Validates and sends an online write, and deletes the draft if it succeeds. Returns false if a field is invalid. */
export async function submitDraft<Values extends FieldValues>(
  { form, resetDraft }: DraftForm<Values>,
  sendValues: (values: Values) => Promise<RequestResult<unknown>>,
): Promise<RequestResult<unknown> | false> {
  let result: RequestResult<unknown> | false = false;
  await form.handleSubmit(async (values) => {
    result = await sendValues(values);
    if (!result.error) resetDraft();
  })();
  return result;
}
