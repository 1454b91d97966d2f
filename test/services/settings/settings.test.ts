import { loadSettings, parseAccuracyThreshold } from '@/services/settings/settingsService';

import { createTestContext } from '../../support/testContext';

test('starts with a 20 m warning and place-name lookup off', async () => {
  const { context } = await createTestContext();

  expect(await loadSettings(context)).toMatchObject({
    accuracyWarnM: 20,
    placeLookup: false,
    coordFormat: 'dd',
  });
});

test.each(['5', ' 5 ', '5 m'])('reads the threshold "%s" as 5', (text) => {
  expect(parseAccuracyThreshold(text)).toEqual({ value: 5 });
});

test.each(['', '0', '-5', '2.5', '1001', '5abc'])('rejects the threshold "%s"', (text) => {
  expect(parseAccuracyThreshold(text).error).toContain('from 1 to 1,000');
});
