import { openNewProject } from './support/appPage';

test.each([
  ['offline', {}, true],
  ['with unreadable tiles', { tiles: 'unreadable' }, false],
])('12. %s, the map shows the banner and a pin that opens its sample', async (_name, scenario, isOffline) => {
  const app = await openNewProject({ scenario, expectedErrors: scenario.tiles ? [/prepareWorldTiles/] : [] });
  await app.page.context().setOffline(isOffline);
  await app.captureSample({ Description: 'Creek bed' });

  await app.tap('Map');
  await app.expectText('Basemap unavailable offline');
  await app.expectText(/^121\.46\d°E$/);
  await app.expectText('SS-001');
  await app.tapMapCenter();
  await app.tap(/SS-001.*Creek bed/);

  await app.getControl('Edit').waitFor();
  expect(await app.getControl('SS-001', 'heading').isVisible()).toBe(true);
});
