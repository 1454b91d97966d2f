import { openNewProject } from './support/appPage';
import { importPlan } from './support/planSteps';

test('a user imports a plan, walks to a point, samples it and sees the progress', async () => {
  const app = await openNewProject({ geolocation: { latitude: -33.5, longitude: 151.2, accuracy: 4 } });
  await importPlan(app, ['P-1,-33.499,151.2', 'P-2,-33.498,151.2']);

  await app.openItem('P-1');
  await app.tap('Go to');
  await app.expectText('111 m');
  await app.page.context().setGeolocation({ latitude: -33.49902, longitude: 151.2, accuracy: 4 });
  await app.expectText('You are at P-1');
  await app.tap('Sample here');
  await app.tap('Save');
  await app.tap('Go to P-2');
  await app.expectText('To P-2');
  await app.tap('Back');
  await app.tap('Back');

  await app.expectText('1 of 2 sampled');
  expect(await app.getControl(/^P-1/).innerText()).toContain('−33.499020, 151.200000');
});
