import { chooseFiles } from './previewFiles';

/** Starts on Project Detail and ends on the plan's list. */
export async function importPlan(app, csvRows, onPreview = async () => {}) {
  const file = {
    name: 'plan.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['ID,Lat,Lon', ...csvRows].join('\n')),
  };
  await app.tap('Project menu');
  await app.tap(/^Sampling plan/);
  await chooseFiles(app.page, () => app.tap('Import points'), file);
  await onPreview();
  await app.tap(`Import ${csvRows.length} points`);
  await app.getControl('Remove plan').waitFor();
}
