import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionBar } from '@/components/common/ActionBar';
import { Banner } from '@/components/common/Banner';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ExportActions } from '@/components/export/ExportActions';
import { ExportFileDialog } from '@/components/export/ExportFileDialog';
import { ExportOptionsForm } from '@/components/export/ExportOptionsForm';
import { RecentExports } from '@/components/export/RecentExports';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useQuery } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { getCaptureDateSpan, planExport } from '@/services/export/exportPlan';
import { shareExportFile } from '@/services/export/exportService';
import { requireRecord } from '@/services/storage/requireRecord';
import { buildExportRequest, createExportStore, isRunActive, showFailedJob } from '@/stores/exportStore';
import type { CaptureDayTotals, ExportFile, ExportJob } from '@/types/export.types';
import type { RootScreenProps } from '@/types/navigation.types';
import type { Project } from '@/types/project.types';
import { getDeviceDate } from '@/utils/localTime';

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactElement {
  const services = useServices();
  const { projectId } = route.params;
  // Not live: each status change of a job is a commit, and no sample changes while this screen is open.
  const query = useQuery(
    useCallback(
      async () => ({
        project: await requireRecord(services, 'projects', projectId),
        days: await services.repository.listCaptureDayTotals(projectId),
        initialJobs: await services.repository.listExportJobs(projectId),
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

interface LoadedExportScreenProps {
  project: Project;
  days: CaptureDayTotals[];
  initialJobs: ExportJob[];
}

function LoadedExportScreen({ project, days, initialJobs }: LoadedExportScreenProps): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [store] = useState(() => {
    const today = getDeviceDate(new Date());
    const newStore = createExportStore(
      services,
      project.id,
      getCaptureDateSpan(days) ?? { from: today, to: today },
    );
    const [lastJob] = initialJobs;
    if (lastJob?.status === 'failed') showFailedJob(newStore, lastJob);
    return newStore;
  });
  const options = useStore(store, (state) => state.options);
  const updateOptions = useStore(store, (state) => state.updateOptions);
  const isRunning = useStore(store, (state) => isRunActive(state.run));
  const actionBarJobId = useStore(store, ({ run }) => ('jobId' in run ? run.jobId : null));
  const sharing = useSubmit('The share sheet did not open. Tap Share again.');
  const jobsQuery = useQuery(
    useCallback(() => services.repository.listExportJobs(project.id), [services, project.id]),
  );

  const plan = planExport(days, buildExportRequest(project.id, options));
  const recentJobs = (jobsQuery.data ?? initialJobs).filter(
    ({ id, status }) => id !== actionBarJobId && (status === 'done' || status === 'failed'),
  );
  const isBusy = isRunning || sharing.isSubmitting;

  function showFile(file: ExportFile): void {
    dialogs.showDialog((close) => <ExportFileDialog file={file} onClose={close} />);
  }

  /** An export continues after the user leaves the screen; its result then shows in a dialog. */
  async function exportFile(): Promise<void> {
    const run = await store.getState().startExport();
    if (navigation.isFocused()) {
      if (run.status === 'done') sharing.submit(() => shareExportFile(services, run.file));
    } else if (run.status === 'done') showFile(run.file);
    else if (run.status === 'failed') dialogs.showMessage('Export failed', run.error);
  }

  function retryJob(job: ExportJob): void {
    showFailedJob(store, job);
    void exportFile();
  }

  return (
    <Screen>
      <ScreenHeader title="Export" subtitle={project.name} />
      <ScreenContent>
        <ExportOptionsForm options={options} plan={plan} isDisabled={isBusy} onChange={updateOptions} />
        {jobsQuery.errorMessage === null ? (
          <RecentExports jobs={recentJobs} isDisabled={isBusy} onOpen={showFile} onRetry={retryJob} />
        ) : (
          <Banner
            severity="error"
            message="Recent exports did not load."
            action={{ label: 'Reload', onPress: jobsQuery.reload }}
          />
        )}
      </ScreenContent>
      <ActionBar>
        <ExportActions
          store={store}
          plan={plan}
          isShareSheetOpen={sharing.isSubmitting}
          shareError={sharing.errorMessage}
          onExport={() => void exportFile()}
        />
      </ActionBar>
    </Screen>
  );
}
