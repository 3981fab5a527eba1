import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { showErrorToast, showToast } from '@/components/feedback/toast';
import { Button, ButtonRow } from '@/components/forms/Button';
import { TextButton } from '@/components/forms/TextButton';
import { Row } from '@/components/layout/Stack';
import { NoteSheet } from '@/features/drafts/NoteSheet';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type LeaveRequest, type LeaveSummary } from '@/services/api/generated';
import { spacing } from '@/theme/dimensions';
import { getFirstName } from '@/utils/text';
import { STATUS_APPEARANCES } from '../appearances';
import { describeLeave } from '../descriptions';

const REMARK_ACTIONS = {
  reject: { icon: CloseLine, endpoint: api.endpoints.rejectLeaveRequest },
  revoke: { icon: ArrowGoBackLine, endpoint: api.endpoints.revokeLeaveRequest },
};

export function findRemarkAction({ allowedActions }: LeaveSummary): keyof typeof REMARK_ACTIONS | undefined {
  return allowedActions.find((action) => action === 'reject' || action === 'revoke');
}

interface DecisionActionsProps {
  request: LeaveSummary;
  /** For a card in a list. */
  isCompact?: boolean;
  /** An approval is sent only if this returns true. */
  acceptTap?(): boolean;
  onChange(request: LeaveRequest): void;
}

/** The approver's buttons: reject and approve for a Pending request, and revoke for an Approved one. */
export function DecisionActions({ request, isCompact, acceptTap, onChange }: DecisionActionsProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [openSheet, setOpenSheet] = useState<keyof typeof REMARK_ACTIONS>();
  const { id, userName, allowedActions } = request;
  const remarkAction = findRemarkAction(request);
  const { sendAction, isSending } = useRecordAction((changedRequest: LeaveRequest) => {
    const message = t(`approvals.${openSheet ?? 'approve'}.result`, { name: userName });
    showToast({ ...STATUS_APPEARANCES[changedRequest.status], message });
    onChange(changedRequest);
  });

  async function approveRequest(): Promise<void> {
    if (acceptTap && !acceptTap()) return;
    const { error } = await sendAction(api.endpoints.approveLeaveRequest, { id });
    if (error) showErrorToast(error);
  }

  if (!remarkAction) return null;
  const name = getFirstName(userName);
  const remarkButtonProps = {
    icon: REMARK_ACTIONS[remarkAction].icon,
    label: t(`approvals.${remarkAction}.label`),
    onPress: () => !isSending && setOpenSheet(remarkAction),
  };
  return (
    <>
      {isCompact && remarkAction === 'revoke' ? (
        <Row justify="flex-end" style={{ margin: -spacing.sm }}>
          <TextButton {...remarkButtonProps} color="danger" />
        </Row>
      ) : (
        <ButtonRow>
          <Button {...remarkButtonProps} variant="outline" tone="danger" isCompact={isCompact} />
          {allowedActions.includes('approve') && (
            <Button
              isCompact={isCompact}
              icon={CheckLine}
              label={t('approvals.approve.label')}
              isBusy={isSending && !openSheet}
              onPress={approveRequest}
            />
          )}
        </ButtonRow>
      )}
      {openSheet && (
        <NoteSheet
          formKey={`leave:${openSheet}:${id}`}
          title={t(`approvals.${openSheet}.title`, { name })}
          message={t(`approvals.${openSheet}.message`, { name, leave: describeLeave(request, { t, dates }) })}
          label={t('approvals.remark')}
          placeholder={t(`approvals.${openSheet}.placeholder`)}
          requiredMessage={t(`approvals.${openSheet}.required`)}
          confirmLabel={t(`approvals.${openSheet}.confirm`)}
          tone="danger"
          onSubmit={(remark) => sendAction(REMARK_ACTIONS[openSheet].endpoint, { id, body: { remark } })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
