import { createStore, type StoreApi } from 'zustand';

import { runExport } from '@/services/export/exportService';
import { JobCancelledError } from '@/services/jobs';
import type { ServiceContext } from '@/services/serviceContext';
import type {
  DateRange,
  ExportFormat,
  ExportJob,
  ExportProgress,
  ExportRequest,
  ExportResult,
} from '@/types/export.types';
import { getUserMessage } from '@/utils/errors';
import { getDeviceDate } from '@/utils/localTime';

export type RangeMode = 'all' | 'today' | 'custom';

export interface ExportOptions {
  format: ExportFormat;
  includePhotos: boolean;
  hasSmallPhotos: boolean;
  rangeMode: RangeMode;
  /** Applies when `rangeMode` is "custom". */
  customRange: Record<keyof DateRange, string>;
}

type ExportRun =
  | { status: 'idle' }
  | { status: 'building'; progress: ExportProgress }
  | { status: 'cancelling' }
  | ExportResult
  /** The request failed before a job was stored. */
  | { status: 'failed'; jobId: null; error: string };

export function isRunActive({ status }: ExportRun): boolean {
  return status === 'building' || status === 'cancelling';
}

interface ExportState {
  options: ExportOptions;
  run: ExportRun;
  /** Ignored while a file is being built. Clears the last result, which no longer matches the options. */
  updateOptions: (changes: Partial<ExportOptions>) => void;
  /** Never rejects. Resolves with the final `run`, or with the active one when a file is already being built. */
  startExport: () => Promise<ExportRun>;
  cancelExport: () => void;
}

export type ExportStore = StoreApi<ExportState>;

export function buildExportRequest(projectId: string, options: ExportOptions): ExportRequest {
  const today = getDeviceDate(new Date());
  const ranges: Record<RangeMode, DateRange> = {
    all: { from: null, to: null },
    today: { from: today, to: today },
    custom: options.customRange,
  };
  return {
    projectId,
    format: options.format,
    includePhotos: options.includePhotos,
    hasSmallPhotos: options.hasSmallPhotos,
    ...ranges[options.rangeMode],
  };
}

/** Restores the options and the error of a failed job, so that `startExport` repeats its request. */
export function showFailedJob(
  store: ExportStore,
  { id, format, includePhotos, hasSmallPhotos, from, to, error }: ExportJob,
): void {
  const range: Partial<ExportOptions> =
    from !== null && to !== null ? { rangeMode: 'custom', customRange: { from, to } } : { rangeMode: 'all' };
  store.getState().updateOptions({ format, includePhotos, hasSmallPhotos, ...range });
  store.setState({ run: { status: 'failed', jobId: id, error: error ?? '' } });
}

function getRejectedRun(error: unknown): ExportRun {
  if (error instanceof JobCancelledError) return { status: 'idle' };
  return {
    status: 'failed',
    jobId: null,
    error: getUserMessage(error, 'Your samples are still on this phone. Try again.'),
  };
}

export function createExportStore(
  context: ServiceContext,
  projectId: string,
  customRange: ExportOptions['customRange'],
): ExportStore {
  let abortController: AbortController | null = null;

  return createStore<ExportState>((set, get) => ({
    options: { format: 'kmz', includePhotos: true, hasSmallPhotos: false, rangeMode: 'all', customRange },
    run: { status: 'idle' },

    updateOptions(changes) {
      if (isRunActive(get().run)) return;
      set(({ options }) => ({ options: { ...options, ...changes }, run: { status: 'idle' } }));
    },

    async startExport() {
      if (isRunActive(get().run)) return get().run;
      abortController = new AbortController();
      const setProgress = (progress: ExportProgress): void => set({ run: { status: 'building', progress } });
      setProgress({ stage: 'preparing' });
      const request = buildExportRequest(projectId, get().options);
      const run = await runExport(context, request, setProgress, abortController.signal).catch(
        getRejectedRun,
      );
      set({ run });
      return run;
    },

    cancelExport() {
      if (get().run.status !== 'building') return;
      abortController?.abort();
      set({ run: { status: 'cancelling' } });
    },
  }));
}
