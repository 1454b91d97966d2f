import type { ServiceContext } from '@/services/serviceContext';
import { OBSERVATION_FIELDS, type ObservationField } from '@/types/sample.types';
import { groupByKey } from '@/utils/arrays';
import { normalizeKey } from '@/utils/text';

const MAX_SUGGESTION_COUNT = 6;

type ObservationSuggestions = Partial<Record<ObservationField, string[]>>;

/** The project's most used values of each field. Of values that differ only in case, the most used one is offered. */
export async function loadObservationSuggestions(
  { repository }: ServiceContext,
  { projectId }: { projectId: string },
): Promise<ObservationSuggestions> {
  const suggestions: ObservationSuggestions = {};
  for (const field of OBSERVATION_FIELDS) {
    const values = await repository.listCommonValues(projectId, field, 2 * MAX_SUGGESTION_COUNT);
    const spellings = [...groupByKey(values, normalizeKey).values()];
    if (values.length > 0)
      suggestions[field] = spellings.flatMap((group) => group.slice(0, 1)).slice(0, MAX_SUGGESTION_COUNT);
  }
  return suggestions;
}
