import { setScenario } from '../support/openPreview';

export const MAP_TOURS = [
  {
    name: 'map',
    options: { scenario: { seed: 'demo' } },
    async walk(app, visit) {
      await app.openItem('North Ridge soil grid');
      await app.tap('Map');
      await app.expectText(/^SS-0\d\d$/);
      await visit('map');
      await app.tap('Search');
      await app.fillFields({ 'Search by ID or text': 'B horizon' });
      await visit('map-search');
      await app.tap(/SS-023/);
      await app.expectText(/ away · /);
      await visit('map-selected');
      await setScenario(app.page, 'network', 'offline');
      await app.expectText('Basemap unavailable offline');
      await visit('map-offline');
      await app.tap('Layers');
      await visit('map-layers');
      await app.tap('Done');
      await app.tap('Add Sample');
      await app.toggle('Manual coordinates');
      await app.fillFields({ Latitude: '30.749', Longitude: '121.465' });
      await app.tap('Save');
      await app.expectText('Is this position right?');
      await visit('capture-far-position');
      await app.tap('Save as typed');
      await app.expectText('25 samples');
      await app.tap('Fit all');
      await app.expectText('24');
      await visit('map-world');
    },
  },
  {
    name: 'map without tiles or location',
    options: { scenario: { gps: 'denied', tiles: 'unreadable' }, expectedErrors: [/prepareWorldTiles/] },
    async walk(app, visit) {
      await app.createProject();
      await app.tap('Map');
      await app.expectText(/^No samples yet/);
      await visit('map-empty');
      await app.captureSample({ Latitude: '-16.8', Longitude: '179.9995' });
      await app.captureSample({ Latitude: '-16.8', Longitude: '179.9995' });
      await app.captureSample({ Latitude: '-16.8', Longitude: '-179.9995', 'Sample ID': '粘土-Глина' });
      await app.expectText('3 samples');
      await app.tap('Fit all');
      await app.expectText('粘土-Глина');
      await visit('map-antimeridian');
      await app.getText('2').click();
      await app.expectText('2 samples here');
      await visit('map-same-point');
    },
  },
];
