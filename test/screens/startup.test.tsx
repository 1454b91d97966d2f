import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/services/storage/migrations';

import { createFakePlatform } from '../fakes/fakePlatform';
import { pressControl, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('shows why the database did not open, and opens it on Retry', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.repository, 'open').mockRejectedValueOnce(new NewerDatabaseError());
  await renderApp(platform);
  expect(await screen.findByText(/newer version of Lithopin.*Nothing has been erased/)).toBeOnTheScreen();

  await pressControl('Retry');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('recovers from a rendering error on Restart', async () => {
  const platform = createFakePlatform();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const listSummaries = jest
    .spyOn(platform.repository, 'listProjectSummaries')
    .mockResolvedValue([{ id: '1', updatedAt: 'invalid' }]);
  await renderApp(platform);
  await screen.findByText('Something went wrong');
  listSummaries.mockRestore();

  await pressControl('Restart');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
