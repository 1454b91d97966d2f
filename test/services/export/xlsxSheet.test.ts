import { Workbook } from 'exceljs';

import { addSheet } from '@/services/export/xlsxSheet';

function defineField(columnName, kind) {
  return { columnName, label: columnName, kind, getValue: (row) => row[columnName] };
}

const FIELDS = [defineField('ID', 'text'), defineField('Lat', 'degrees'), defineField('Notes', 'text')];
const ROW = { ID: 'A', Lat: -33.5, Notes: 'First line\nSecond line' };

/** Writes one sheet and returns it as read back from the file. */
async function writeSheet(fields, ...rowBatches) {
  const workbook = new Workbook();
  rowBatches.forEach(addSheet(workbook, 'Sheet', fields));
  return (await new Workbook().xlsx.load(await workbook.xlsx.writeBuffer())).getWorksheet('Sheet');
}

test('freezes the header row and the first column', async () => {
  const sheet = await writeSheet(FIELDS, [ROW]);

  expect(sheet.views).toMatchObject([{ state: 'frozen', xSplit: 1, ySplit: 1 }]);
});

test('styles the header in bold white on navy', async () => {
  const { font, fill } = (await writeSheet(FIELDS, [ROW])).getCell('C1');

  expect(font).toMatchObject({ bold: true, color: { argb: 'FFFFFFFF' } });
  expect(fill).toMatchObject({ fgColor: { argb: 'FF023047' } });
});

test.each([
  [[[]], 'A1:C1'],
  [[[ROW, ROW], [ROW]], 'A1:C4'],
])('filters every row of every batch (case %#)', async (rowBatches, expectedRange) => {
  expect((await writeSheet(FIELDS, ...rowBatches)).autoFilter).toBe(expectedRange);
});

test('wraps notes', async () => {
  expect((await writeSheet(FIELDS, [ROW])).getCell('C2').alignment.wrapText).toBe(true);
});

test.each([
  ['a line break', 'a\nb', 30],
  ['a long line', 'word '.repeat(24), 45],
  ['double-width characters', '岩'.repeat(30), 30],
  ['more lines than the maximum row height fits', 'a\n'.repeat(100), 409],
])('sets the row height for notes with %s', async (_description, Notes, expectedHeight) => {
  expect((await writeSheet(FIELDS, [{ ...ROW, Notes }])).getRow(2).height).toBe(expectedHeight);
});

test('shows coordinates with six decimals', async () => {
  expect((await writeSheet(FIELDS, [ROW])).getCell('B2').numFmt).toBe('0.000000');
});

test('sizes a column by its name, or else by its kind', async () => {
  const { columns } = await writeSheet(FIELDS, [ROW]);

  expect(columns.map((column) => column.width)).toEqual([16, 13, 50]);
});

test('widens a column to fit its header', async () => {
  const columnName = 'ContainerCountPerSample';

  const { columns } = await writeSheet([defineField(columnName, 'count')], []);

  expect(columns[0].width).toBeGreaterThan(columnName.length);
});
