import type { Draft } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { filterDrafts, QUEUE_FILTERS, type QueueFilter } from './queue-sections';

interface QueueFiltersProps {
  drafts: Draft[];
  filter: QueueFilter;
  onChange: (filter: QueueFilter) => void;
}

export function QueueFilters({ drafts, filter, onChange }: QueueFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {QUEUE_FILTERS.map(option => (
        <Chip
          key={option}
          label={t(`drafts.queue.filter.${option}`, { count: filterDrafts(drafts, option).length })}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
