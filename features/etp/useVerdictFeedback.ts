import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import type { Assessment } from './checks';

const FEEDBACK_TYPES = { Verified: 'success', Flagged: 'error', NotFound: 'warning' } as const;

/** Vibrates and speaks once for each verdict on a pass, however often an edit fetches that verdict again. */
export function useVerdictFeedback(assessment: Assessment | undefined): void {
  const { t } = useTranslation();
  const { haptics } = useServices().device;
  const lastKey = useRef('');
  useEffect(() => {
    if (!assessment) return;
    const key = `${assessment.verdict} ${assessment.passNo}`;
    if (key === lastKey.current) return;
    lastKey.current = key;
    haptics.playFeedback(FEEDBACK_TYPES[assessment.verdict]);
    AccessibilityInfo.announceForAccessibility(t(`etp.verdicts.${assessment.verdict}`));
  }, [assessment, haptics, t]);
}
