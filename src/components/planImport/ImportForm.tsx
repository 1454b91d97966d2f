import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { Screen, paddedContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useImportPreview } from '@/hooks/useImportPreview';
import { useSubmit } from '@/hooks/useSubmit';
import { detectMapping, selectDefaultTable } from '@/services/planImport/columnMapping';
import { describeSkippedFeatures } from '@/services/planImport/importMessages';
import type { ImportedPoint, PlanFile } from '@/services/planImport/planImport.types';
import { savePlannedPoints } from '@/services/planImport/savePlannedPoints';
import { formatCount } from '@/utils/text';

import { MappingFields } from './MappingFields';
import { PreviewNotices } from './PreviewNotices';
import { PreviewPlot } from './PreviewPlot';
import { ProblemList } from './ProblemList';
import { SelectField } from './SelectField';

interface ImportFormProps {
  projectId: string;
  planFile: PlanFile;
  plannedPoints: ImportedPoint[];
}

export function ImportForm({ projectId, planFile, plannedPoints }: ImportFormProps): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const [table, setTable] = useState(() => selectDefaultTable(planFile));
  const [mapping, setMapping] = useState(() => detectMapping(table));
  const { preview, message, isPending } = useImportPreview(table, mapping, plannedPoints);
  const { submit, isSubmitting, errorMessage } = useSubmit('Nothing was imported. Try again.');
  const newPoints = preview?.newPoints ?? [];
  const pointCountText = formatCount(newPoints.length, 'point');

  async function importPoints(): Promise<void> {
    await savePlannedPoints(services, projectId, newPoints);
    showToast(`${pointCountText} imported`);
    if (navigation.isFocused()) navigation.goBack();
  }

  const actions = (
    <>
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
      <Button
        label={newPoints.length > 0 ? `Import ${pointCountText}` : 'Import'}
        icon="add-location"
        isDisabled={newPoints.length === 0}
        isBusy={isPending || isSubmitting}
        onPress={() => submit(importPoints)}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Import points" subtitle={planFile.name} exit="close" />
      <FormScroll actions={actions}>
        <View style={paddedContent}>
          <PreviewPlot preview={preview} message={message} />
          {preview && <PreviewNotices preview={preview} rowNoun={table.rowNoun} />}
          {describeSkippedFeatures(planFile.skippedCounts).map((sentence) => (
            <Banner key={sentence} severity="info" message={sentence} />
          ))}
          {table.name !== '' && (
            <SelectField
              label="Sheet"
              value={table}
              options={planFile.tables.map((sheet) => ({
                value: sheet,
                label: sheet.name,
                description: formatCount(sheet.rows.length, 'row'),
              }))}
              onChange={(sheet) => {
                setTable(sheet);
                setMapping(detectMapping(sheet));
              }}
            />
          )}
          <MappingFields
            table={table}
            mapping={mapping}
            generatedIdCount={preview?.generatedIdCount ?? 0}
            onChange={(changes) => setMapping((current) => ({ ...current, ...changes }))}
          />
          {preview && <ProblemList problems={preview.problems} rowNoun={table.rowNoun} />}
        </View>
      </FormScroll>
    </Screen>
  );
}
