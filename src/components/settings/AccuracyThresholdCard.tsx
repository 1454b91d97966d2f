import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Row } from '@/components/common/Row';
import { SIGNED_NUMBER_INPUT } from '@/components/common/TextField';
import { parseAccuracyThreshold } from '@/services/settings/settingsService';
import { colors } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';

import { SettingCard } from './SettingCard';

const INPUT_WIDTH = 64;

interface AccuracyThresholdCardProps {
  thresholdM: number;
  onChange: (thresholdM: number) => void;
}

/** Stores each valid value as it is typed; an invalid one leaves the stored threshold in force. */
export function AccuracyThresholdCard({ thresholdM, onChange }: AccuracyThresholdCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState(String(thresholdM));
  const { error } = parseAccuracyThreshold(text);

  function changeText(newText: string): void {
    setText(newText);
    const { value } = parseAccuracyThreshold(newText);
    if (value !== undefined) onChange(value);
  }

  return (
    <SettingCard
      title="Accuracy warning"
      example="Warn when GPS is worse than"
      trailing={
        <Row>
          <TextInput
            {...SIGNED_NUMBER_INPUT}
            aria-label="Accuracy warning"
            returnKeyType="done"
            selectTextOnFocus
            value={text}
            onChangeText={changeText}
            style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
          />
          <AppText variant="heading" color={colors.textOnPrimary}>
            m
          </AppText>
        </Row>
      }
    >
      {error !== undefined && <Banner message={`${error}. The warning stays at ${thresholdM} m.`} />}
    </SettingCard>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.inputBorderOnPrimary,
    backgroundColor: colors.surfaceOnPrimary,
    color: colors.textOnPrimary,
    fontFamily: fontFamilies.bold,
    fontSize: 17,
    textAlign: 'center',
  },
});
