import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/modals/Dialog';
import { FORMAT_DEFINITIONS } from '@/services/export/exportFormats';
import type { ExportFile } from '@/types/export.types';

import { FinishedExport } from './FinishedExport';

interface ExportFileDialogProps {
  file: ExportFile;
  onClose: () => void;
}

export function ExportFileDialog({ file, onClose }: ExportFileDialogProps): ReactElement {
  return (
    <Dialog
      title={`${FORMAT_DEFINITIONS[file.format].label} export`}
      onDismiss={onClose}
      actions={<Button variant="text" label="Close" onPress={onClose} />}
    >
      <FinishedExport file={file} shareLabel="Share" />
    </Dialog>
  );
}
