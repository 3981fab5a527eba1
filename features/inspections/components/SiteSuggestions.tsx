import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import { toNameKey } from '@domain/text';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Card } from '@/components/layout/Card';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api, type InspectionSite } from '@/services/api/generated';

const MAX_SUGGESTION_COUNT = 3;

interface SiteSuggestionsProps {
  text: string;
  onSelect(site: InspectionSite): void;
}

/** Offers the office's known sites, because earlier scores are matched by the site's name. */
export function SiteSuggestions({ text, onSelect }: SiteSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const sites = useCachedQuery(api.endpoints.listInspectionSites, undefined).data?.items ?? [];
  const searchKey = toNameKey(text);
  const matches = searchKey ? sites.filter(({ siteName }) => toNameKey(siteName).includes(searchKey)) : [];
  if (matches.length === 0 || matches.some(({ siteName }) => toNameKey(siteName) === searchKey)) return null;
  return (
    <Card>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((site) => (
        <ListRow
          key={site.siteName}
          title={site.siteName}
          subtitle={t(`inspections.siteTypes.${site.siteType}`)}
          leading={<Icon icon={HistoryLine} color="textTertiary" />}
          onPress={() => onSelect(site)}
        />
      ))}
    </Card>
  );
}
