import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionBar } from '@/components/common/ActionBar';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ExportActions } from '@/components/export/ExportActions';
import { ExportOptionsForm } from '@/components/export/ExportOptionsForm';
import { getMissingPhotosMessage } from '@/components/export/exportMessages';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useQuery } from '@/hooks/useQuery';
import { getCaptureDateSpan, loadExportData, planExport } from '@/services/export/exportPlan';
import { buildExportRequest, createExportStore, showFailedJob } from '@/stores/exportStore';
import type { ExportData, ExportJob } from '@/types/export.types';
import type { RootScreenProps } from '@/types/navigation.types';
import { getDeviceDate } from '@/utils/localTime';

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactElement {
  const services = useServices();
  const { projectId } = route.params;
  // Not live: each status change of a job is a commit, and would reload every sample.
  const query = useQuery(
    useCallback(
      async () => ({
        data: await loadExportData(services, projectId),
        lastJob: (await services.repository.listExportJobs(projectId))[0],
      }),
      [services, projectId],
    ),
    { isLive: false },
  );
  return query.data ? (
    <LoadedExportScreen {...query.data} />
  ) : (
    <QueryFallbackScreen title="Export" query={query} />
  );
}

function LoadedExportScreen({
  data,
  lastJob,
}: {
  data: ExportData;
  lastJob: ExportJob | undefined;
}): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [store] = useState(() => {
    const today = getDeviceDate(new Date());
    const newStore = createExportStore(
      services,
      data.project.id,
      getCaptureDateSpan(data.samples) ?? { from: today, to: today },
    );
    if (lastJob?.status === 'failed') showFailedJob(newStore, lastJob);
    return newStore;
  });
  const options = useStore(store, (state) => state.options);
  const updateOptions = useStore(store, (state) => state.updateOptions);
  const isBuilding = useStore(store, (state) => state.run.status === 'building');
  const plan = useMemo(() => planExport(data, buildExportRequest(data.project.id, options)), [data, options]);

  /** An export continues after the user leaves the screen; its problems then show in a dialog. */
  async function exportFile(): Promise<void> {
    await store.getState().startExport();
    if (navigation.isFocused()) return;
    const { run } = store.getState();
    if (run.status === 'failed') dialogs.showMessage('Export failed', run.error);
    if (run.status === 'done' && run.file.sampleIdsWithMissingPhotos.length > 0) {
      dialogs.showMessage('Photos are missing', getMissingPhotosMessage(run.file.sampleIdsWithMissingPhotos));
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Export" subtitle={data.project.name} />
      <ScreenContent>
        <ExportOptionsForm options={options} plan={plan} isDisabled={isBuilding} onChange={updateOptions} />
      </ScreenContent>
      <ActionBar>
        <ExportActions store={store} plan={plan} onExport={() => void exportFile()} />
      </ActionBar>
    </Screen>
  );
}
