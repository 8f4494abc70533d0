import { auditCategorySchema, type AuditCategory } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../../api/api';
import { useListAuditEventsInfiniteQuery } from '../../../api/check-ins';
import { Button } from '../../../components/common/Button';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { EmptyState } from '../../../components/common/EmptyState';
import { OfflineActionNotice } from '../../../components/common/QueryStates';
import { StackScreen } from '../../../components/common/StackScreen';
import { Text } from '../../../components/common/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../navigation/types';
import { PagedList } from '../PagedList';
import { useRecordExport } from '../useRecordExport';
import { AuditEventRow } from './AuditEventRow';

const CATEGORIES = [undefined, ...auditCategorySchema.options];

export function AlertRecordScreen({ route }: ScreenProps<'AlertRecord'>): ReactElement {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const isOnline = useIsOnline();
  const [category, setCategory] = useState<AuditCategory>();
  const query = useListAuditEventsInfiniteQuery({ alertId, category });
  const { exportRecord, isExporting } = useRecordExport(alertId);
  const events = flattenPages(query.currentData);

  const header = (
    <>
      <Text variant="secondary" color="secondary">
        {t('dashboard.record.introduction')}
      </Text>
      <ChipRow>
        {CATEGORIES.map(option => (
          <Chip
            key={option ?? 'all'}
            label={t(`dashboard.record.category.${option ?? 'all'}`)}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipRow>
    </>
  );

  const footer = query.data && (
    <>
      <OfflineActionNotice message={t('dashboard.record.offline')} />
      <Button
        icon="tray-arrow-up"
        label={t('dashboard.record.export')}
        isLoading={isExporting}
        disabled={!isOnline}
        onPress={() => void exportRecord()}
      />
    </>
  );

  return (
    <StackScreen isScrollable={false} footer={footer}>
      <PagedList
        query={query}
        data={events}
        keyExtractor={event => String(event.id)}
        renderItem={({ item, index }) => (
          <AuditEventRow event={item} isFirst={index === 0} isLast={index === events.length - 1} />
        )}
        header={query.data && header}
        emptyState={
          <EmptyState
            icon="history"
            title={t('dashboard.record.emptyTitle')}
            message={t('dashboard.record.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
