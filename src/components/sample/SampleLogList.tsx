import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import { loadSampleLog, type SampleLogItem } from '@/services/samples/sampleLog';
import { colors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';
import type { SampleOrder } from '@/types/repository.types';
import type { SampleType } from '@/types/sample.types';
import { formatDay } from '@/utils/displayTime';
import { formatCount } from '@/utils/text';

import { SampleLogRow } from './SampleLogRow';

const FIRST_PAGE_SIZE = 50;

export interface LogView {
  type: SampleType | undefined;
  order: SampleOrder;
}

export const DEFAULT_LOG_VIEW: LogView = { type: undefined, order: 'time' };

interface SampleLogListProps {
  projectId: string;
  searchText: string;
  view?: LogView;
  onSelect: (sampleUuid: string) => void;
  /** Scrolls with the log. */
  header?: ReactElement | null;
}

export function SampleLogList({
  projectId,
  searchText,
  view = DEFAULT_LOG_VIEW,
  onSelect,
  header,
}: SampleLogListProps): ReactElement {
  const services = useServices();
  // The limit doubles at the end of the list, and starts again for each new search.
  const [page, setPage] = useState({ searchText, limit: FIRST_PAGE_SIZE });
  const limit = page.searchText === searchText ? page.limit : FIRST_PAGE_SIZE;
  const query = useQuery(
    useCallback(
      () => loadSampleLog(services, { projectId, searchText, ...view }, limit),
      [services, projectId, searchText, view, limit],
    ),
  );

  const renderItem = useCallback(
    ({ item }: { item: SampleLogItem }) =>
      item.kind === 'sample' ? (
        <SampleLogRow entry={item.entry} hasDate={view.order === 'id'} onSelect={onSelect} />
      ) : (
        <AppText role="heading" variant="label" color={colors.textMuted} style={styles.dayHeading}>
          {formatDay(item.dayStart)} · {formatCount(item.sampleCount, 'sample')}
        </AppText>
      ),
    [onSelect, view.order],
  );

  const log = query.data;
  if (!log) return <QueryFallback query={query} />;
  if (log.items.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title="No matches"
        message={
          view.type
            ? 'Only one sample type is shown. Try all types.'
            : 'Try part of an ID, or a word from the notes.'
        }
      />
    );
  }
  return (
    <FlashList
      data={log.items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      // The default would hold the old first row in place and hide a new sample above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (log.hasMore) setPage({ searchText, limit: limit * 2 });
      }}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
