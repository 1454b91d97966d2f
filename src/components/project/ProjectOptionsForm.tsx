import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { FormScroll } from '@/components/common/FormScroll';
import { Screen, paddedContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useSubmit } from '@/hooks/useSubmit';
import {
  getOptionsInput,
  parseOptionsInput,
  type ProjectOptionsInput,
} from '@/services/projects/projectOptions';
import { changeProject } from '@/services/projects/projects';
import { formatSampleId } from '@/services/samples/sampleIds';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Project } from '@/types/project.types';
import type { DepthUnit } from '@/types/sample.types';

const UNIT_CHOICES = listChoices<DepthUnit>({ m: 'Metres', ft: 'Feet' });

export function ProjectOptionsForm({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { askQuestion } = useDialogs();
  const { submit, isSubmitting, errorMessage } = useSubmit('The options could not be saved. Try again.');
  const [input, setInput] = useState(() => getOptionsInput(project));
  const isSaved = useRef(false);
  const { options, errors } = parseOptionsInput(input);
  const changeInput = (changes: Partial<ProjectOptionsInput>): void => setInput({ ...input, ...changes });

  const askToDiscard = (): Promise<boolean | null> =>
    askQuestion({
      title: 'Discard your changes?',
      message: 'The options have not been saved.',
      answers: [{ value: true, label: 'Discard', variant: 'danger' }],
      dismissLabel: 'Keep editing',
    });
  usePreventRemove(!shallow(input, getOptionsInput(project)), async ({ data }) => {
    if (isSaved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  async function saveOptions(): Promise<void> {
    if (!options) return;
    await changeProject(services, project.id, options);
    isSaved.current = true;
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader exit="close" title="Project options" subtitle={project.name} />
      <FormScroll
        actions={
          <>
            {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
            <Button
              icon="check"
              label="Save"
              isDisabled={!options}
              isBusy={isSubmitting}
              onPress={() => submit(saveOptions)}
            />
          </>
        }
      >
        <View style={paddedContent}>
          <Card>
            <AppText role="heading" variant="heading">
              Numbering
            </AppText>
            <View style={styles.row}>
              <TextField
                label="Next number"
                keyboardType="number-pad"
                value={input.nextSeq}
                onChangeText={(nextSeq) => changeInput({ nextSeq })}
                error={errors.nextSeq}
                containerStyle={styles.cell}
              />
              <TextField
                label="Digits"
                keyboardType="number-pad"
                value={input.seqDigitCount}
                onChangeText={(seqDigitCount) => changeInput({ seqDigitCount })}
                error={errors.seqDigitCount}
                containerStyle={styles.cell}
              />
            </View>
            {options && (
              <AppText variant="secondary" color={colors.textMuted}>
                Next sample: {formatSampleId({ ...project, ...options }, options.nextSeq)}
              </AppText>
            )}
          </Card>
          <Card>
            <TextField
              label="Collected by"
              autoCapitalize="words"
              hint="Stored with each new sample"
              value={input.collectedBy}
              onChangeText={(collectedBy) => changeInput({ collectedBy })}
              error={errors.collectedBy}
            />
          </Card>
          <Card>
            <SwitchRow
              isHeading
              label="Depth"
              description="A borehole or pit ID, and from and to"
              value={input.isDepthEnabled}
              onChange={(isDepthEnabled) => changeInput({ isDepthEnabled })}
            />
            {input.isDepthEnabled && (
              <ChoiceChips
                label="Unit for new samples"
                choices={UNIT_CHOICES}
                value={input.depthUnit}
                onChange={(depthUnit) => changeInput({ depthUnit })}
              />
            )}
          </Card>
          <Card>
            <SwitchRow
              isHeading
              label="QC samples"
              description="Mark duplicates, blanks and standards"
              value={input.isQcEnabled}
              onChange={(isQcEnabled) => changeInput({ isQcEnabled })}
            />
          </Card>
          <AppText variant="secondary" color={colors.textMuted}>
            Turning an option off keeps everything that was recorded with it.
          </AppText>
        </View>
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
