import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import UserSharedLine from 'react-native-remix-icon/src/icons/UserSharedLine';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { showErrorToast } from '@/components/feedback/toast';
import { Button, ButtonRow } from '@/components/forms/Button';
import { NoteSheet } from '@/features/drafts/NoteSheet';
import { useKeyboardTop } from '@/hooks/useKeyboardTop';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type Grievance, type GrievanceAction } from '@/services/api/generated';
import { STATUS_APPEARANCES } from '../appearances';
import { AssignSheet } from './AssignSheet';

interface GrievanceActionsProps {
  grievance: Grievance;
  onChange(grievance: Grievance): void;
}

/** The buttons for the caller's allowed actions, and the sheet that each one opens. */
export function GrievanceActions({ grievance, onChange }: GrievanceActionsProps): ReactNode {
  const { t } = useTranslation();
  const { id, allowedActions, assignedTo } = grievance;
  const { sendAction, checkConnection, isSending } = useRecordAction(onChange);
  const [openSheet, setOpenSheet] = useState<GrievanceAction>();
  // With the keyboard open for a comment, the buttons would leave a small phone no room for the timeline.
  const isKeyboardOpen = useKeyboardTop() !== undefined;
  const closeSheet = (): void => setOpenSheet(undefined);
  const isAllowed = (action: GrievanceAction): boolean => allowedActions.includes(action);

  async function startWork(): Promise<void> {
    const { error } = await sendAction(api.endpoints.startGrievance, { id });
    if (error) showErrorToast(error);
  }

  return (
    <>
      {!isKeyboardOpen && (
        <ButtonRow>
          {isAllowed('assign') && (
            <Button
              variant={assignedTo ? 'outline' : 'solid'}
              icon={UserSharedLine}
              label={t(assignedTo ? 'grievances.reassign' : 'grievances.assign')}
              onPress={() => checkConnection() && setOpenSheet('assign')}
            />
          )}
          {isAllowed('start') && (
            <Button
              icon={STATUS_APPEARANCES.InProgress.icon}
              label={t('grievances.start')}
              isBusy={isSending && !openSheet}
              onPress={startWork}
            />
          )}
          {isAllowed('resolve') && (
            <Button
              icon={STATUS_APPEARANCES.Resolved.icon}
              label={t('grievances.resolve')}
              onPress={() => setOpenSheet('resolve')}
            />
          )}
          {isAllowed('reopen') && (
            <Button
              variant="outline"
              icon={STATUS_APPEARANCES.Reopened.icon}
              label={t('grievances.reopen')}
              onPress={() => setOpenSheet('reopen')}
            />
          )}
          {isAllowed('close') && (
            <Button
              icon={STATUS_APPEARANCES.Resolved.icon}
              label={t('grievances.close')}
              onPress={() => setOpenSheet('close')}
            />
          )}
        </ButtonRow>
      )}
      {openSheet === 'assign' && (
        <AssignSheet
          grievance={grievance}
          onAssign={(officialId) => sendAction(api.endpoints.assignGrievance, { id, body: { assignedTo: officialId } })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'resolve' && (
        <NoteSheet
          formKey={`grievanceResolution:${id}`}
          title={t('grievances.resolveTitle')}
          message={t('grievances.resolveMessage', { name: grievance.raisedByName })}
          label={t('grievances.resolutionNote')}
          placeholder={t('grievances.resolutionPlaceholder')}
          requiredMessage={t('grievances.resolutionRequired')}
          confirmLabel={t('grievances.confirmResolve')}
          onSubmit={(resolutionNote) => sendAction(api.endpoints.resolveGrievance, { id, body: { resolutionNote } })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reopen' && (
        <NoteSheet
          formKey={`grievanceReopening:${id}`}
          title={t('grievances.reopenTitle')}
          message={t('grievances.reopenMessage')}
          label={t('grievances.reopenReason')}
          placeholder={t('grievances.reopenPlaceholder')}
          requiredMessage={t('grievances.reopenRequired')}
          confirmLabel={t('grievances.confirmReopen')}
          onSubmit={(reason) => sendAction(api.endpoints.reopenGrievance, { id, body: { reason } })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'close' && (
        <ConfirmSheet
          title={t('grievances.closeTitle')}
          message={t('grievances.closeMessage')}
          confirmLabel={t('grievances.confirmClose')}
          onConfirm={() => sendAction(api.endpoints.closeGrievance, { id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
