import { setScenario } from '../support/openPreview';

export const REVIEW_TOURS = [
  {
    name: 'review',
    isMain: true,
    options: { scenario: { seed: 'demo' } },
    async walk(app, visit) {
      await app.expectText('North Ridge soil grid');
      await visit('projects');
      await app.tap('Options for North Ridge soil grid');
      await visit('project-menu');
      await app.tap('Delete project');
      await visit('project-delete');
      await app.tap('Cancel');
      await app.openItem('North Ridge soil grid');
      await app.expectText('SS-023');
      await visit('log');
      await app.fillFields({ 'Search by ID or text': 'kimberlite' });
      await app.expectText('No matches');
      await visit('log-no-matches');
      await app.tap('Clear search');
      await app.openItem('SS-023');
      await app.expectText('Observations');
      await visit('sample');
      await app.tap(/^Photo 1,/);
      await app.expectText(/^Photo 1 of/);
      await visit('photo-viewer');
      await app.tap('Close');
      await app.tap('Delete sample');
      await visit('sample-delete');
      await app.tap('Cancel');
      await app.tap('Edit');
      await app.expectText('GPS position');
      await visit('edit');
      await app.tap('Re-capture position');
      await app.expectText(/from the old one/);
      await visit('edit-recapture');
      await app.tap('Use new position');
      await app.tap('Save');
      await app.expectText('Move the photos too?');
      await visit('edit-move-photos');
    },
  },
  {
    name: 'export',
    isMain: true,
    options: { scenario: { seed: 'demo' } },
    async walk(app, visit) {
      await app.openItem('North Ridge soil grid');
      await app.tap('Export');
      await app.expectText('Include photos');
      await visit('export');
      await app.choose('Choose…');
      await visit('export-dates');
      await setScenario(app.page, 'storage', 'full');
      await app.tap('Export KMZ');
      await app.getControl('Retry').waitFor();
      await visit('export-failed');
      await setScenario(app.page, 'storage', null);
      await app.tap('Retry');
      await app.getControl('Share again').waitFor();
      await visit('export-done');
      await app.tap('More formats');
      await app.choose('GeoJSON');
      await visit('export-more-formats');
      await setScenario(app.page, 'storage', 'full');
      await app.tap('Export GeoJSON');
      await app.getControl('Retry').waitFor();
      await setScenario(app.page, 'storage', null);
      await app.choose('Excel');
      await app.getControl(/\.kmz/).scrollIntoViewIfNeeded();
      await visit('export-recent');
      await app.tap(/\.kmz/);
      await visit('export-recent-file');
    },
  },
];
