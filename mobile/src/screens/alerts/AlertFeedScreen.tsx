import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useListAlertsInfiniteQuery } from '../../api/alerts';
import { flattenPages } from '../../api/api';
import { SeverityBadge } from '../../components/alerts/SeverityBadge';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { HeroScreen, HeroTitle } from '../../components/common/HeroScreen';
import { QueryPlaceholder, StaleDataNotice } from '../../components/common/QueryStates';
import { Text } from '../../components/common/Text';

export function AlertFeedScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListAlertsInfiniteQuery({});
  return (
    <HeroScreen
      header={<HeroTitle title={t('common.tabs.Alerts')} subtitle={t('common.emergency.banner')} />}
    >
      <FlatList
        data={flattenPages(query.data)}
        contentContainerStyle={{ flexGrow: 1, padding: 16, gap: 12 }}
        ListHeaderComponent={<StaleDataNotice query={query} />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState title={t('alerts.emptyTitle')} message={t('alerts.emptyMessage')} />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        renderItem={({ item }) => (
          <Card stripeTone={item.severity}>
            <SeverityBadge severity={item.severity} />
            <Text variant="cardTitle">{item.title}</Text>
          </Card>
        )}
      />
    </HeroScreen>
  );
}
