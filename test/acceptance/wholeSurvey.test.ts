import { readXlsx } from '../services/export/exportReaders';
import { findAccessibilityProblems } from './support/accessibility';
import { openApp } from './support/appPage';
import { backUpProject } from './support/backupSteps';
import { importPlan } from './support/planSteps';
import { chooseFiles } from './support/previewFiles';

const OFFLINE = { scenario: { network: 'offline' } };

test('a survey done offline restores whole on an empty install', async () => {
  const app = await openApp(OFFLINE);
  await app.createProject();
  await app.page.context().setOffline(true);
  await importPlan(app, ['P-1,-30.7491,121.4653', 'P-2,-30.7496,121.4653']);
  await app.tap('Back');
  await app.captureSample({ 'Sample ID': 'P-1', Notes: 'глина 粘土' }, { hasPhoto: true });
  const exported = readXlsx((await app.exportFile('Excel')).bytes);
  await app.tap('Back');
  const backupFile = await backUpProject(app);

  const newApp = await openApp(OFFLINE);
  await chooseFiles(newApp.page, () => newApp.tap('Restore from backup'), backupFile);
  await newApp.tap('Restore');
  await newApp.expectText('1 of 2 sampled');

  expect(readXlsx((await newApp.exportFile('Excel')).bytes)).toEqual(exported);
});

test('every screen has labels, contrast of 4.5:1 and touch targets of 48 pt', async () => {
  const app = await openApp();
  const problems = [];
  async function auditScreen(expectedText) {
    await app.expectText(expectedText);
    problems.push(
      ...(await findAccessibilityProblems(app.page)).map((problem) => `${expectedText}: ${problem}`),
    );
  }
  async function auditAndReturn(controlName, expectedText, exitName = 'Back') {
    await app.tap(controlName);
    await auditScreen(expectedText);
    await app.tap(exitName);
  }

  await auditScreen('No projects yet');
  await app.tap('Settings', 'tab');
  await auditScreen('Photo quality');
  await auditAndReturn(/^About/, 'Credits');
  await auditAndReturn(/^Site maps/, 'Add a map');
  await app.tap('Projects', 'tab');
  await app.createProject();
  await app.tap('Add Sample');
  await app.takePhoto();
  await auditScreen('Live GPS');
  await app.saveSample();
  await auditScreen('1 sample · 1 photo');
  await auditAndReturn('Export', 'Include photos');
  await auditAndReturn('Map', 'Your position');
  await app.tap('Project menu');
  await auditAndReturn(/^Project options/, 'Numbering', 'Close');
  await app.openItem('SS-001');
  await auditScreen('Record');
  await auditAndReturn(/^Photo 1/, 'Photo 1 of 1', 'Close');
  await auditAndReturn('Edit', 'GPS position', 'Close');
  await app.tap('Back');
  await importPlan(app, ['P-1,-30.7491,121.4653', 'P-2,-30.7496,121.4653'], () =>
    auditScreen('Import 2 points'),
  );
  await auditScreen('P-1');

  expect(problems).toEqual([]);
});
