import { backUpProject } from '../support/backupSteps';
import { chooseFiles } from '../support/previewFiles';

export const BACKUP_TOURS = [
  {
    name: 'drafts and backups',
    options: { scenario: { seed: 'demo' } },
    async walk(app, visit) {
      await app.openItem('North Ridge soil grid');
      const backupFile = await backUpProject(app);
      await visit('backup-ready');
      await app.tap('Done');
      await app.openItem('SS-024');
      await app.tap('Edit');
      await app.fillFields({ Colour: 'Pale yellow' });
      await app.saveSample();
      await app.tap('Back');
      await app.tap('Add Sample');
      await app.expectText('Live GPS');
      await app.takePhoto();
      await app.page.reload();
      await app.getControl('Resume').waitFor();
      await visit('projects-draft');
      await chooseFiles(app.page, () => app.tap('Restore from backup'), {
        ...backupFile,
        buffer: backupFile.buffer.subarray(0, 9000),
      });
      await app.expectText(/cut short/);
      await visit('restore-refused');
      await app.tap('OK');
      await chooseFiles(app.page, () => app.tap('Restore from backup'), backupFile);
      await app.expectText(/^In the backup/);
      await visit('restore-preview');
      await app.tap('Restore');
      await app.expectText('SS-024');
      await visit('log-draft');
      await app.tap('Add Sample');
      await app.getControl(/^Unfinished sample/, 'heading').waitFor();
      await visit('capture-draft-question');
      await app.tap('Resume');
      await app.expectText('Where you started this sample');
      await visit('capture-resumed');
    },
  },
];
