import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DraftLine from 'react-native-remix-icon/src/icons/DraftLine';
import { IconText } from '@/components/display/IconText';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { TextButton } from '@/components/forms/TextButton';
import { Row } from '@/components/layout/Stack';
import { spacing } from '@/theme/dimensions';

/** Explains why a form is not empty, and offers to start over. */
export function DraftNotice({ draft }: { draft: { isRestored: boolean; resetDraft(): void } }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!draft.isRestored) return null;
  return (
    <Row justify="space-between" style={{ marginVertical: -spacing.md, marginRight: -spacing.md }}>
      <IconText icon={DraftLine}>{t('drafts.restored')}</IconText>
      <TextButton label={t('drafts.discard')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('drafts.discardTitle')}
          message={t('drafts.discardMessage')}
          confirmLabel={t('drafts.discard')}
          tone="danger"
          onConfirm={draft.resetDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
