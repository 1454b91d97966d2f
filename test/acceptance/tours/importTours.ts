import { Workbook } from 'exceljs';

import { chooseFiles } from '../support/previewFiles';

const GRID_ROWS = Array.from({ length: 48 }, (_, index) => [
  `NR-${String(index + 1).padStart(3, '0')}`,
  512_000 + (index % 12) * 50 + Math.floor(index / 12) * 20,
  4_034_000 + Math.floor(index / 12) * 50,
]);

const KML = `<kml><Document>
<Placemark><name>Spring</name><Point><coordinates>-109.161,36.452</coordinates></Point></Placemark>
<Placemark><Point><coordinates>-109.166,36.455</coordinates></Point></Placemark>
<Placemark><Point><coordinates>-109.171,36.451</coordinates></Point></Placemark>
<Placemark><LineString><coordinates>-109.16,36.45 -109.17,36.46</coordinates></LineString></Placemark>
</Document></kml>`;

async function buildGridWorkbook() {
  const workbook = new Workbook();
  workbook.addWorksheet('Notes').addRow(['Issued for the spring campaign']);
  workbook
    .addWorksheet('Soil grid')
    .addRows([
      ['North Ridge soil grid'],
      [],
      ['Sample ID', 'Easting', 'Northing'],
      ...GRID_ROWS,
      ['NR-049', 'to be surveyed', 4_034_200],
      GRID_ROWS[0],
    ]);
  return workbook.xlsx.writeBuffer();
}

function pickPlanFile(app, name, content) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return chooseFiles(app.page, () => app.tap('Import points'), file);
}

export const IMPORT_TOURS = [
  {
    name: 'plan import',
    options: {},
    async walk(app, visit) {
      await app.createProject();
      await app.tap('Project menu');
      await app.tap(/Sampling plan/);

      await pickPlanFile(app, 'plan.csv', Buffer.from('id,lat,lon\nÉ1,1,2', 'latin1'));
      await app.expectText(/not UTF-8/);
      await visit('import-refused');
      await app.tap('OK');

      await pickPlanFile(app, 'local-grid.csv', 'Site,X,Y\nA,10,20');
      await app.expectText(/degrees or metres/);
      await visit('import-ambiguous');
      await app.tap('Close');

      await pickPlanFile(app, 'North Ridge soil grid.xlsx', await buildGridWorkbook());
      await app.expectText(/UTM zone and hemisphere/);
      await visit('import-zone');
      await app.tap('Point ID: Sample ID');
      await visit('import-columns');
      await app.tap('Cancel');
      await app.fillFields({ Zone: '12' });
      await app.choose('North');
      await app.getText('48 points').scrollIntoViewIfNeeded();
      await visit('import-preview');
      await app.getText(/is already used by row/).scrollIntoViewIfNeeded();
      await visit('import-problems');
      await app.tap('Close');

      await pickPlanFile(app, 'springs.kml', KML);
      await app.expectText('3 points');
      await visit('import-unnamed');
      await app.tap('Import 3 points');
      await pickPlanFile(app, 'springs.kml', KML);
      await app.expectText(/^Nothing to add/);
      await visit('import-repeated');
    },
  },
];
