import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { ServiceContext } from '@/services/serviceContext';
import type { SampleFilter, SampleLogQuery } from '@/types/repository.types';
import type { SampleLogEntry } from '@/types/sample.types';
import { groupByKey } from '@/utils/arrays';

export type SampleLogItem =
  | { kind: 'day'; key: string; dayStart: string; sampleCount: number }
  | { kind: 'sample'; key: string; entry: SampleLogEntry };

interface SampleLog {
  items: SampleLogItem[];
  hasMore: boolean;
}

function toSampleItem(entry: SampleLogEntry): SampleLogItem {
  return { kind: 'sample', key: entry.id, entry };
}

function countSamplesOfDay(context: ServiceContext, filter: SampleFilter, dayStart: string): Promise<number> {
  const nextDayStart = addDays(new Date(dayStart), 1).toISOString();
  return context.repository.countSamples({ ...filter, capturedBetween: [dayStart, nextDayStart] });
}

/** The first `limit` samples that match `filter`. In time order they have a heading for each day in the device's zone. */
export async function loadSampleLog(
  context: ServiceContext,
  filter: SampleLogQuery,
  limit: number,
): Promise<SampleLog> {
  const entries = await context.repository.listSampleLog({ ...filter, limit: limit + 1 });
  const hasMore = entries.length > limit;
  if (filter.order === 'id') return { items: entries.slice(0, limit).map(toSampleItem), hasMore };
  const days = [
    ...groupByKey(entries.slice(0, limit), (entry) => startOfDay(entry.capturedAt).toISOString()),
  ];

  const items: SampleLogItem[] = [];
  for (const [dayIndex, [dayStart, dayEntries]] of days.entries()) {
    const isCutOff = hasMore && dayIndex === days.length - 1;
    const sampleCount = isCutOff ? await countSamplesOfDay(context, filter, dayStart) : dayEntries.length;
    items.push({ kind: 'day', key: dayStart, dayStart, sampleCount });
    for (const entry of dayEntries) items.push(toSampleItem(entry));
  }
  return { items, hasMore };
}
