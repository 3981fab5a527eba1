import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import type { LookupOption } from '../fields/lookups';
import { IssuePasswordsRow } from '../records/IssuePasswordsRow';

interface MissingPartNoticeProps {
  missingPart: 'approver' | 'password';
  office: LookupOption | undefined;
  hasUsers: boolean;
}

/** Says how to complete the listed users. Passwords are issued for one office at a time. */
export function MissingPartNotice({ missingPart, office, hasUsers }: MissingPartNoticeProps): ReactNode {
  const { t } = useTranslation();
  // The action stays while the list is empty, because the passwords may have been issued and the file not shared.
  if (missingPart === 'password' && office) {
    return (
      <Card>
        <IssuePasswordsRow office={office} />
      </Card>
    );
  }
  return hasUsers ? <Banner message={t(`admin.users.missing.${missingPart}.hint`)} /> : null;
}
