export const PROGRAMME_TOURS = [
  {
    name: 'every option on',
    options: { scenario: { seed: 'demo' } },
    async walk(app, visit) {
      await app.tap('Settings', 'tab');
      await app.choose('UTM');
      await app.tap('Projects', 'tab');
      await app.openItem('North Ridge soil grid');
      await app.tap('Project menu');
      await app.tap(/^Project options/);
      await app.toggle('Depth');
      await app.toggle('QC samples');
      await app.fillFields({ 'Collected by': 'Crew 2' });
      await visit('project-options');
      await app.tap('Save');
      await app.captureSample({ 'Location ID': 'BH1', 'From (m)': '0', 'To (m)': '1.5' });
      await app.openItem('SS-025');
      await app.expectText('Sampling');
      await visit('sample-depth');
      await app.tap('Add sample here');
      await app.fillFields({ 'From (m)': '1', 'To (m)': '2' });
      await app.expectText(/^Overlaps/);
      await visit('capture-copied');
      await app.choose('Duplicate');
      await app.tap('SS-025');
      await visit('capture-duplicate');
      await app.tap('Save and next');
      await app.expectText('SS-026 saved');
      await visit('capture-next');
      await app.tap('Average position');
      await app.choose('10 s');
      await visit('averaging-start');
      await app.tap('Start');
      await app.expectText(/^[2-9] used/);
      await visit('averaging');
      await app.tap('Cancel');
      await app.tap('Use live GPS');
      await app.toggle('Manual coordinates');
      await app.fillFields({ Easting: '35310', Northing: '6597300', Zone: '51' });
      await visit('capture-utm');
      await app.tap('Close');
      await app.tap('Discard');
      await app.tap('Back');
      await app.expectText('Duplicate');
      await visit('log-options');
      await app.tap('Filter and sort');
      await app.choose('By ID');
      await visit('log-filter');
      await app.tap('Done');
      await app.tap('Map');
      await app.expectText(/^\d{6} E$/);
      await visit('map-utm');
    },
  },
];
