import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { LANGUAGE_NAMES, type Language } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value: value as Language, label }));

export function LanguageControl({ background }: { background?: 'header' }): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={t('profile.language')}
      background={background}
      options={OPTIONS}
      value={i18n.language as Language}
      onChange={(language) => dispatch(preferencesChanged({ language }))}
    />
  );
}
