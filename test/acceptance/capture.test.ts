import { openApp, openNewProject } from './support/appPage';
import { listStoredFilePaths } from './support/previewFiles';

const GEOLOCATION = { latitude: -30.749148, longitude: 121.465318, accuracy: 4 };
const COORDINATES = '−30.749148, 121.465318';

test('1. the first launch shows no projects', async () => {
  const app = await openApp();

  await app.expectText('No projects yet');

  expect(await listStoredFilePaths(app.page)).toEqual([]);
});

test('2. the first sample of a project with the prefix SS- is SS-001', async () => {
  const app = await openNewProject();

  await app.tap('Add Sample');

  expect(await app.getField('Sample ID').inputValue()).toBe('SS-001');
});

test('3. a sample captured offline appears in the log with its coordinates', async () => {
  const app = await openNewProject({ geolocation: GEOLOCATION });
  await app.page.context().setOffline(true);

  await app.captureSample({ Description: 'Red-brown sandy loam' });

  const rowText = await app.getControl(/SS-001/).innerText();
  expect(rowText).toContain('Red-brown sandy loam');
  expect(rowText).toContain(COORDINATES);
});

test('4. an ID that differs only in case blocks Save', async () => {
  const app = await openNewProject();
  await app.captureSample();
  await app.tap('Add Sample');

  await app.fillFields({ 'Sample ID': 'ss-001' });

  await app.expectText('ID already used in this project');
  expect(await app.getControl('Save').isDisabled()).toBe(true);
});

test('5. with location denied, typed coordinates are range-checked and saved as manual', async () => {
  const app = await openNewProject({ scenario: { gps: 'denied' } });
  await app.tap('Add Sample');

  await app.fillFields({ Latitude: '95' });
  await app.expectText('Latitude must be between −90 and 90');
  await app.fillFields({ Latitude: '−33.5', Longitude: '151.2' });
  await app.saveSample();

  expect(await app.getControl(/SS-001/).innerText()).toContain('−33.500000, 151.200000');
  await app.openItem('SS-001');
  await app.expectText('Manual');
});

test('6. a photo shows in the strip with its coordinates and counts in the log', async () => {
  const app = await openNewProject({ geolocation: GEOLOCATION });
  await app.captureSample();
  await app.openItem('SS-001');
  await app.tap('Edit');

  await app.takePhoto();
  await app.saveSample();

  expect(await app.getControl(/^Photo 1,/).innerText()).toContain(COORDINATES);
  await app.tap('Back');
  await app.expectText('1 sample · 1 photo');
});

test('7. a fix worse than the threshold warns and still saves', async () => {
  const app = await openApp({ geolocation: { ...GEOLOCATION, accuracy: 12 } });
  await app.tap('Settings', 'tab');
  await app.fillFields({ 'Accuracy warning': '5' });
  await app.tap('Projects', 'tab');
  await app.createProject();

  await app.tap('Add Sample');
  await app.expectText('Low GPS accuracy (±12 m)');
  await app.saveSample();

  expect(await app.getControl(/SS-001/).innerText()).toContain('±12 m');
});

test('11. deleting a project removes it with its photo files', async () => {
  const app = await openNewProject();
  await app.captureSample({}, { hasPhoto: true });
  expect(await listStoredFilePaths(app.page)).toHaveLength(2);

  await app.tap('Project menu');
  await app.tap('Delete project');
  await app.fillFields({ 'Type the project name to confirm': 'North Ridge' });
  await app.tap('Delete');

  await app.expectText('No projects yet');
  expect(await listStoredFilePaths(app.page)).toEqual([]);
});
