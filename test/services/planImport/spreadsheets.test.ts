import { detectMapping, findMappingQuestion, selectDefaultTable } from '@/services/planImport/columnMapping';

import { buildWorkbook, previewPlan, readPlan } from './planFixtures';

const POINT = { pointId: '007', lat: 36.5, lon: -109.25 };
const HEADER = ['ID', 'Latitude', 'Longitude'];

async function getQuestion(content) {
  const table = selectDefaultTable(await readPlan(content));
  return findMappingQuestion(table, detectMapping(table));
}

describe('CSV', () => {
  test.each([
    ['commas', 'id,lat,lon\n007,36.5,-109.25\n'],
    ['semicolons and decimal commas', 'id;lat;lon\r\n007;36,5;-109,25'],
    ['tabs', 'id\tlat\tlon\r007\t36.5\t-109.25'],
    ['a BOM', '\uFEFFid,lat,lon\n007,36.5,-109.25'],
    ['a sep= line', 'sep=;\nid;lat;lon\n007;36.5;-109.25'],
    ['another header case and order', 'LONG_DD, Sample ID ,Lat (WGS84)\n-109.25, 007 ,36.5'],
    ['commas in the header', 'ID;Lat, deg;Lon, deg\n007;36,5;-109,25'],
    ['a title and empty rows', 'Soil grid, lat, lon\n\n;;\nid;lat;lon\n;;\n007;36,5;-109,25\n\n'],
    ['DMS', `id,lat,lon\n007,36°30'00"N,"109°15'00""W"`],
    ['the hemisphere in the header', 'id,Latitude (N),Longitude (W)\n007,36.5,109.25'],
    ['the hemisphere in its own column', 'id,lat,NS,lon,EW\n007,36.5,N,109.25,W'],
    ['full-width digits', 'id,lat,lon\n007,３６．５,－１０９．２５'],
    ['scientific notation', 'id,lat,lon\n007,3.65E+01,-1.0925E+02'],
    ['an ID written as a formula', 'id,lat,lon\n="007",36.5,-109.25'],
    ['a text column named like a coordinate', 'id,lat,lon,Long name\n007,36.5,-109.25,Ridge'],
  ])('reads %s', async (_form, content) => {
    expect(await previewPlan(content)).toMatchObject({ newPoints: [POINT], problems: [] });
  });

  test.each(['s_lat,Lon_W84', 'Lat (D M S),Longitude (west negative)'])(
    'takes no hemisphere from %s',
    async (names) => {
      const { newPoints } = await previewPlan(`id,${names}\nA,10,20`);
      expect(newPoints).toEqual([{ pointId: 'A', lat: 10, lon: 20 }]);
    },
  );

  test('keeps the first row of a file with no header', async () => {
    const mapping = { idColumn: 0, yColumn: 1, xColumn: 2 };
    expect((await previewPlan('007;36,5;-109,25', { mapping })).newPoints).toEqual([POINT]);
  });

  test('numbers rows as a spreadsheet does, across empty rows and line breaks in a cell', async () => {
    const { problems } = await previewPlan('Title\n\nid,lat,lon,note\nA,1,2,"two\nlines"\n\nB,95,2');
    expect(problems).toEqual([{ rowNumber: 6, cause: 'Latitude must be between −90 and 90. It is “95”' }]);
  });

  test('reads every row of a file that spans several chunks', async () => {
    const rows = Array.from({ length: 6000 }, (_, index) => `"Point ${index}",36.5,-109.25,"a\nb"`);
    const { newPoints, problems } = await previewPlan(['id,lat,lon,note', ...rows, 'Last,,'].join('\n'));
    expect(newPoints).toHaveLength(6000);
    expect(problems).toEqual([{ rowNumber: 6002, cause: 'Latitude is missing' }]);
  });

  test.each([
    [',1,2', 'ID is missing'],
    [`${'x'.repeat(41)},1,2`, 'ID can have up to 40 characters. This has 41'],
    ['a,3,4', 'ID “a” is already used by row 2'],
    ['B,0,0', 'Position is 0, 0'],
    ['B,36,5,109,25', 'Has more values than the header'],
  ])('lists the row %s', async (row, cause) => {
    const { problems } = await previewPlan(`id,lat,lon\nA,1,2\n${row}`);
    expect(problems).toEqual([{ rowNumber: 3, cause: expect.stringContaining(cause) }]);
  });

  test('refuses an open quotation mark, which would hide the rows after it', async () => {
    await expect(readPlan('id,lat,lon\nA,1,2\n"B,1,2\nC,1,2')).rejects.toThrow('Row 3 has a quotation mark');
  });

  test.each([
    ['id,lat,lon,Actual lat\nA,1,2,3', 'More than one column could be the latitude: “lat”, “Actual lat”'],
    ['id,X,Y\nA,10,20', 'could be degrees or metres'],
    ['id,X,Y\nA,500000,4000000', 'UTM zone and hemisphere'],
    ['id,up,across\nA,10,20', 'Choose the latitude column'],
    ['lat,lon\n10,20', 'No column is named as the ID'],
  ])('asks about %j', async (content, question) => {
    expect(await getQuestion(content)).toContain(question);
  });
});

describe('UTM', () => {
  test.each([
    ['north', 36.14472],
    ['south', -54.1481],
  ])('converts in the %s hemisphere', async (hemisphere, expectedLat) => {
    const mapping = { zoneText: '12', hemisphere };
    const { newPoints } = await previewPlan('id;Easting;Northing\nA;500 000;4000000,0', { mapping });
    expect(newPoints).toEqual([
      { pointId: 'A', lat: expect.closeTo(expectedLat, 4), lon: expect.closeTo(-111, 6) },
    ]);
  });

  test('lists a row that names another zone', async () => {
    const mapping = { zoneText: '12', hemisphere: 'north' };
    const { problems } = await previewPlan('id,zone,E,N\nA,12S,500000,4000000\nB,13S,500000,4000000', {
      mapping,
    });
    expect(problems).toEqual([{ rowNumber: 3, cause: 'Is in zone 13, not 12' }]);
  });
});

describe('XLSX', () => {
  test('keeps the leading zeros of a number with a 000 format', async () => {
    const workbook = await buildWorkbook(
      { Plan: [HEADER, [7, 36.5, -109.25]] },
      ({ worksheets: [sheet] }) => {
        sheet.getCell('A2').numFmt = '000';
      },
    );
    expect((await previewPlan(workbook)).newPoints).toEqual([POINT]);
  });

  test('reads rich text and the results of formulas', async () => {
    const row = [{ richText: [{ text: '0' }, { text: '07' }] }, { formula: '73/2', result: 36.5 }, -109.25];
    expect((await previewPlan(await buildWorkbook({ Plan: [HEADER, row] }))).newPoints).toEqual([POINT]);
  });

  test('finds the header under a merged title', async () => {
    const rows = [['Lat and long'], [], HEADER, ['A', 1]];
    const workbook = await buildWorkbook({ Plan: rows }, ({ worksheets: [sheet] }) =>
      sheet.mergeCells('A1:E1'),
    );
    expect((await previewPlan(workbook)).problems).toEqual([{ rowNumber: 4, cause: 'Longitude is missing' }]);
  });

  test('takes the first sheet with coordinates', async () => {
    const workbook = await buildWorkbook({ Notes: [['Read me']], Plan: [HEADER, ['A', 1, 2]] });
    expect(selectDefaultTable(await readPlan(workbook)).name).toBe('Plan');
  });
});

describe('against the stored plan', () => {
  const content = 'id,lat,lon\n007,36.5,-109.25';

  test('a point with the same ID and position is not added again', async () => {
    const preview = await previewPlan(content, { plannedPoints: [{ ...POINT, lat: 36.500001 }] });
    expect(preview).toMatchObject({ newPoints: [], existingPoints: [POINT], problems: [] });
  });

  test('the same ID at another position is listed', async () => {
    const { problems } = await previewPlan(content, { plannedPoints: [{ ...POINT, lat: 36.501 }] });
    expect(problems).toEqual([
      { rowNumber: 2, cause: 'ID “007” is already in the plan, 111 m from this position' },
    ]);
  });
});
