import { createStore, type StoreApi } from 'zustand';

import { runExport, shareExportFile } from '@/services/export/exportService';
import type { ServiceContext } from '@/services/serviceContext';
import type {
  DateRange,
  ExportFile,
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
  rangeMode: RangeMode;
  /** Applies when `rangeMode` is "custom". */
  customRange: Record<keyof DateRange, string>;
}

export type ExportRun = { status: 'idle' } | { status: 'building'; progress: ExportProgress } | ExportResult;

interface ExportState {
  options: ExportOptions;
  run: ExportRun;
  isSharing: boolean;
  shareError: string | null;
  /** Ignored while a file is being built. Clears the last result, which no longer matches the options. */
  updateOptions: (changes: Partial<ExportOptions>) => void;
  /** Builds the file, then opens the share sheet. Never rejects: failures land in `run` and `shareError`. */
  startExport: () => Promise<void>;
  shareFile: (file: ExportFile) => Promise<void>;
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
    ...ranges[options.rangeMode],
  };
}

/** Opens on the failed state of `failedJob`, so that Retry repeats its request. */
export function showFailedJob(
  store: ExportStore,
  { format, includePhotos, from, to, error }: ExportJob,
): void {
  const range =
    from !== null && to !== null ? { rangeMode: 'custom' as const, customRange: { from, to } } : {};
  store.getState().updateOptions({ format, includePhotos, ...range });
  store.setState({ run: { status: 'failed', error: error ?? '' } });
}

export function createExportStore(
  context: ServiceContext,
  projectId: string,
  customRange: ExportOptions['customRange'],
): ExportStore {
  return createStore<ExportState>((set, get) => ({
    options: { format: 'kmz', includePhotos: true, rangeMode: 'all', customRange },
    run: { status: 'idle' },
    isSharing: false,
    shareError: null,

    updateOptions(changes) {
      if (get().run.status === 'building') return;
      set(({ options }) => ({
        options: { ...options, ...changes },
        run: { status: 'idle' },
        shareError: null,
      }));
    },

    async startExport() {
      if (get().run.status === 'building') return;
      const setProgress = (progress: ExportProgress): void => set({ run: { status: 'building', progress } });
      setProgress({ stage: 'preparing' });
      const result = await runExport(
        context,
        buildExportRequest(projectId, get().options),
        setProgress,
      ).catch((error: unknown): ExportResult => ({
        status: 'failed',
        error: getUserMessage(error, 'The samples could not be read.'),
      }));
      set({ run: result });
      if (result.status === 'done') await get().shareFile(result.file);
    },

    async shareFile(file) {
      // Android rejects a second share while one is open.
      if (get().isSharing) return;
      set({ isSharing: true, shareError: null });
      try {
        await shareExportFile(context, file);
      } catch (error) {
        set({ shareError: getUserMessage(error, 'The share sheet did not open. Tap Share again.') });
      } finally {
        set({ isSharing: false });
      }
    },
  }));
}
