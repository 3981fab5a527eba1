import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AlarmWarningLine from 'react-native-remix-icon/src/icons/AlarmWarningLine';
import Loader4Line from 'react-native-remix-icon/src/icons/Loader4Line';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { CardSection } from '@/components/layout/Card';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/utils/text';
import { useVerdictFeedback } from '../useVerdictFeedback';
import type { PreviewState } from '../useVerdictPreview';
import { VerdictFrame } from './VerdictFrame';
import { VerdictPanel } from './VerdictPanel';

export function NotFoundPanel({ passesLastReceivedAt }: { passesLastReceivedAt: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  return (
    <VerdictFrame verdict="NotFound" summary={t('etp.notFoundSummary')}>
      <CardSection>
        <Text>{t('etp.notFoundHint')}</Text>
        <IconText icon={TimeLine}>
          {passesLastReceivedAt
            ? t('etp.passesLastReceived', { time: formatDateTime(passesLastReceivedAt) })
            : t('etp.passesNeverReceived')}
        </IconText>
      </CardSection>
    </VerdictFrame>
  );
}

/** Shows the verdict that recording would give on a known pass, or why there is none yet. */
export function PreviewPanel({ status, preview }: PreviewState): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  useVerdictFeedback(preview);
  return (
    <>
      {preview?.recentFlag && (
        <Banner
          tone="warning"
          icon={AlarmWarningLine}
          title={t('etp.recentFlag')}
          message={joinDetails(preview.recentFlag.checkpostName, formatDateTime(preview.recentFlag.at))}
        />
      )}
      {status === 'incomplete' && <Banner message={t('etp.incompleteHint')} />}
      {status === 'loading' && <Banner tone="neutral" icon={Loader4Line} message={t('etp.loadingHint')} />}
      {status === 'unavailable' && (
        <Banner tone="warning" icon={TimeLine} title={t('etp.verdicts.Pending')} message={t('etp.unavailableHint')} />
      )}
      {status === 'ready' && preview && <VerdictPanel assessment={preview} isPreview />}
    </>
  );
}
