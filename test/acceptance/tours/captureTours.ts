import { setScenario } from '../support/openPreview';
import { chooseFiles } from '../support/previewFiles';

export const CAPTURE_TOURS = [
  {
    name: 'first launch',
    isMain: true,
    async walk(app, visit) {
      await app.expectText('No projects yet');
      await visit('projects-empty');
      await app.tap('Create');
      await app.tap('Create');
      await visit('project-create');
      await app.fillFields({ 'Project name': 'North Ridge soil grid', 'Sample ID prefix': 'SS-' });
      await app.tap('Create');
      await app.expectText('No samples — tap Add Sample');
      await visit('log-empty');
      await app.tap('Export');
      await app.expectText('No samples to export');
      await visit('export-no-samples');
      await app.tap('Back');
      await app.tap('Back');
      await app.tap('Settings', 'tab');
      await visit('settings');
      await app.tap(/^About/);
      await visit('about');
    },
  },
  {
    name: 'start-up failure',
    options: { scenario: { database: 'unavailable' }, expectedErrors: [/database/i] },
    walk: (_app, visit) => visit('startup-failed'),
  },
  {
    name: 'position states',
    options: { scenario: { gps: 'none' }, expectedErrors: [/watchPosition/] },
    async walk(app, visit) {
      await app.createProject();
      await app.tap('Add Sample');
      await app.expectText('Waiting for GPS…');
      await visit('capture-waiting');
      await setScenario(app.page, 'gps', 'disabled');
      await app.expectText(/Location is switched off/);
      await visit('capture-location-off');
      await setScenario(app.page, 'gps', 'denied');
      await app.fillFields({ Latitude: '95', Longitude: '151.2', 'Sample ID': '' });
      await visit('capture-denied-errors');
      await app.tap('Close');
      await visit('capture-leave');
      await app.tap('Discard');
      await setScenario(app.page, 'gps', 'approximate');
      await app.tap('Add Sample');
      await app.expectText(/Low GPS accuracy/);
      await visit('capture-approximate');
      await setScenario(app.page, 'gps', 'none');
      await app.expectText(/GPS signal lost/);
      await visit('capture-signal-lost');
      await app.tap('Save');
      await visit('capture-old-fix');
    },
  },
  {
    name: 'capture',
    isMain: true,
    options: { scenario: { seed: 'demo' }, expectedErrors: [/Operation failed/] },
    async walk(app, visit) {
      await app.openItem('North Ridge soil grid');
      await app.tap('Add Sample');
      await app.expectText('Live GPS');
      await app.takePhoto(1);
      await app.takePhoto(2);
      await app.fillFields({ Description: 'Red-brown sandy loam' });
      await app.getText('Live GPS').click();
      await visit('capture');
      await app.tap('Photo 1');
      await visit('capture-photo');
      await app.tap('Done');
      await app.getField('Notes').click();
      await visit('capture-observations');
      await setScenario(app.page, 'camera', 'denied');
      await app.tap('Camera');
      await visit('capture-camera-denied');
      const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') };
      await chooseFiles(app.page, () => app.tap('Gallery'), damagedFile);
      await app.expectText(/1 photo not added/);
      await visit('capture-photo-failed');
      await setScenario(app.page, 'lat', '-30.74843');
      await app.expectText(/^−30\.7484/);
      await app.tap('Save');
      await visit('capture-moved');
      await setScenario(app.page, 'database', 'full');
      await app.tap('Where I started');
      await app.expectText(/^Not saved/);
      await visit('capture-save-failed');
    },
  },
];
