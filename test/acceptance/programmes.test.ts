import { readXlsx } from '../services/export/exportReaders';
import { openNewProject } from './support/appPage';

async function openProjectWithOption(optionLabel, textsByLabel = {}) {
  const app = await openNewProject();
  await app.tap('Project menu');
  await app.tap(/^Project options/);
  await app.toggle(optionLabel);
  await app.fillFields(textsByLabel);
  await app.tap('Save');
  return app;
}

test('a soil line with a duplicate exports its tickets and the link', async () => {
  const app = await openProjectWithOption('QC samples', { 'Next number': '204501' });

  await app.tap('Add Sample');
  await app.tap('Save and next');
  await app.expectText('SS-204501 saved');
  await app.tap('Save and next');
  await app.expectText('SS-204502 saved');
  await app.choose('Duplicate');
  await app.tap('SS-204502');
  await app.saveSample();

  const { samples } = readXlsx((await app.exportFile('Excel')).bytes);
  expect(samples.rows.map(({ SampleID, QCType, DuplicateOf }) => [SampleID, QCType, DuplicateOf])).toEqual([
    ['SS-204501', 'primary', undefined],
    ['SS-204502', 'primary', undefined],
    ['SS-204503', 'duplicate', 'SS-204502'],
  ]);
});

test('a borehole with three intervals exports them at one position', async () => {
  const app = await openProjectWithOption('Depth');

  await app.captureSample({ 'Location ID': 'BH1', 'From (m)': '0', 'To (m)': '1' });
  await app.openItem('SS-001');
  await app.tap('Add sample here');
  await app.fillFields({ 'To (m)': '2,5' });
  await app.tap('Save and next');
  await app.expectText('Position copied from SS-002');
  await app.fillFields({ 'To (m)': '4' });
  await app.saveSample();
  await app.tap('Back');

  const { rows } = readXlsx((await app.exportFile('Excel')).bytes).samples;
  const location = { LocationID: 'BH1', DepthUnit: 'm', Lat: rows[0].Lat, Lon: rows[0].Lon };
  expect(rows).toMatchObject([
    { ...location, DepthFrom: 0, DepthTo: 1 },
    { ...location, DepthFrom: 1, DepthTo: 2.5 },
    { ...location, DepthFrom: 2.5, DepthTo: 4 },
  ]);
});
