import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraftLine from 'react-native-remix-icon/src/icons/DraftLine';
import { IconText } from '@/components/display/IconText';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { TextButton } from '@/components/forms/TextButton';
import { Row } from '@/components/layout/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/dimensions';

/** Explains why a form is not empty, and offers to start over. */
export function DraftNotice({ draft }: { draft: { isRestored: boolean; resetDraft(): void } }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLargeText = useIsLargeText();
  if (!draft.isRestored) return null;
  return (
    <Row gap="none" justify="space-between" isWrapping style={isLargeText ? undefined : styles.compactRow}>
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

// The button's touch target supplies the spacing.
const styles = StyleSheet.create({ compactRow: { marginVertical: -spacing.md, marginRight: -spacing.md } });
