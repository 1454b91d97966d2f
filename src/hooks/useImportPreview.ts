import { useEffect, useMemo, useState } from 'react';

import { JobCancelledError } from '@/services/jobs';
import { findMappingQuestion } from '@/services/planImport/columnMapping';
import { buildImportPreview } from '@/services/planImport/importPreview';
import type {
  ColumnMapping,
  ImportPreview,
  ImportedPoint,
  PlanTable,
} from '@/services/planImport/planImport.types';
import { getUserMessage } from '@/utils/errors';

interface PreviewState {
  /** Why there is no preview: an open question about the mapping, or a failure. */
  message: string | null;
  /** While `isPending`, the preview of the previous mapping, so that the screen does not jump. */
  preview: ImportPreview | null;
  isPending: boolean;
}

/** Reads the parsed `table` again whenever `mapping` changes. */
export function useImportPreview(
  table: PlanTable,
  mapping: ColumnMapping,
  plannedPoints: ImportedPoint[],
): PreviewState {
  const question = useMemo(() => findMappingQuestion(table, mapping), [table, mapping]);
  const [result, setResult] = useState<Omit<PreviewState, 'isPending'> & { mapping: ColumnMapping | null }>({
    mapping: null,
    preview: null,
    message: null,
  });

  useEffect(() => {
    if (question !== null) return undefined;
    const controller = new AbortController();
    buildImportPreview(table, mapping, plannedPoints, controller.signal).then(
      (preview) => {
        if (!controller.signal.aborted) setResult({ mapping, preview, message: null });
      },
      (error: unknown) => {
        if (error instanceof JobCancelledError) return;
        const message = getUserMessage(error, 'These columns could not be read. Choose others.');
        setResult({ mapping, preview: null, message });
      },
    );
    return () => controller.abort();
  }, [table, mapping, plannedPoints, question]);

  if (question !== null) return { message: question, preview: null, isPending: false };
  return { message: result.message, preview: result.preview, isPending: result.mapping !== mapping };
}
