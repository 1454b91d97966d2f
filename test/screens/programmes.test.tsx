import { act, screen } from '@testing-library/react-native';

import { moveNorth } from '../support/formBuilders';
import { emitReading, openCapture, openProject, pressControl } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const listSamples = ({ platform, project }) => platform.repository.listSamples(project.id);

afterEach(() => jest.restoreAllMocks());

test('a second tap on Save and next makes no second sample', async () => {
  const testContext = await createTestContext();
  await openCapture(testContext);
  await emitReading(testContext.platform);

  await pressControl('Save and next');
  await pressControl('Save and next');

  expect(await listSamples(testContext)).toHaveLength(1);
  expect(screen.getByLabelText('Sample ID')).toHaveDisplayValue('SS-002');
});

test('a suggestion fills its field only when tapped', async () => {
  const testContext = await createTestContext();
  await testContext.insertSample({ moisture: 'Damp' });
  await openCapture(testContext);
  expect(screen.getByLabelText('Moisture')).toHaveDisplayValue('');

  await pressControl('Damp');

  expect(screen.getByLabelText('Moisture')).toHaveDisplayValue('Damp');
});

test('an averaged position is stored as it is, wherever the user goes next', async () => {
  const testContext = await createTestContext();
  const { platform } = testContext;
  await openCapture(testContext);
  await pressControl('Average position');
  await pressControl('Start');
  for (const northM of [0, 2]) await emitReading(platform, { lat: moveNorth(-33.5, northM) });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31_000);
  await act(() => new Promise((resolve) => setTimeout(resolve, 1100)));

  await pressControl('Use average');
  await emitReading(platform, { lat: moveNorth(-33.5, 500) });
  await pressControl('Save');

  expect(await listSamples(testContext)).toMatchObject([
    { lat: expect.closeTo(moveNorth(-33.5, 1), 7), accuracyM: 4 },
  ]);
});

test('one tap switches a copied position to live GPS', async () => {
  const testContext = await createTestContext({ project: { isDepthEnabled: true } });
  await testContext.insertSample();
  await openProject(testContext);
  await pressControl(/SS-001/);
  await pressControl('Add sample here');
  expect(screen.getByText('Position copied from SS-001')).toBeOnTheScreen();
  await emitReading(testContext.platform, { lat: -33.6 });

  await pressControl('Use live GPS');
  await pressControl('Save');

  expect(await listSamples(testContext)).toMatchObject([{ lat: -33.5 }, { lat: -33.6 }]);
});

test('the log shows only the chosen type', async () => {
  const testContext = await createTestContext();
  await testContext.insertSample();
  await testContext.insertSample({ sampleId: 'SS-002', type: 'rock' });
  await openProject(testContext);

  await pressControl('Filter and sort');
  await pressControl('Rock', 'radio');
  await pressControl('Done');

  expect(screen.getAllByText(/^SS-/).map((text) => text.props.children)).toEqual(['SS-002']);
});
