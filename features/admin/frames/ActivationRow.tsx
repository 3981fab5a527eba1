import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import ForbidLine from 'react-native-remix-icon/src/icons/ForbidLine';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/feedback/ConfirmSheet';
import { showToast } from '@/components/feedback/toast';
import { useRecordAction } from '@/hooks/useRecordAction';
import type { Endpoint } from '@/services/api/endpoints';
import type { RequestResult } from '@/store/requests';
import type { RecordKind } from '../recordKinds';
import { ActionRow } from './ActionRow';

export interface ActivationSheetProps extends ConfirmSheetProps {
  /** `extraChanges` are sent with `active`. */
  onConfirm(extraChanges?: object): Promise<RequestResult<unknown>>;
}

interface ActivationRowProps {
  kind: Exclude<RecordKind, 'checklists' | 'apiKeys'>;
  record: { id: string; active: boolean };
  name: string;
  endpoint: Endpoint<{ id: string; body: { active?: boolean } }, unknown>;
  renderSheet?(props: ActivationSheetProps): ReactNode;
}

/** Deactivates or reactivates a record after a confirmation. */
export function ActivationRow({
  kind,
  record: { id, active },
  name,
  endpoint,
  renderSheet = (props) => <ConfirmSheet {...props} />,
}: ActivationRowProps): ReactNode {
  const { t } = useTranslation();
  const action = active ? 'deactivate' : 'reactivate';
  const { sendAction } = useRecordAction(() => showToast({ message: t(`admin.${action}.done`, { name }) }));
  return (
    <ActionRow
      // `key` closes the sheet when a lost response turns out to have succeeded, so that a retry does not undo it.
      key={action}
      icon={active ? ForbidLine : ArrowGoBackLine}
      tone={active ? 'danger' : 'success'}
      title={t(`admin.${action}.label`)}
      subtitle={t(`admin.${action}.hint`)}
      renderSheet={(onClose) =>
        renderSheet({
          title: t(`admin.${action}.title`, { name }),
          message: active ? t(`admin.${kind}.deactivation`) : undefined,
          confirmLabel: t(`admin.${action}.label`),
          tone: active ? 'danger' : 'primary',
          onConfirm: (extraChanges) => sendAction(endpoint, { id, body: { active: !active, ...extraChanges } }),
          onClose,
        })
      }
    />
  );
}
