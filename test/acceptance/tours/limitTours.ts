import { TINY_JPEG } from '../../fakes/fakeImageProcessor';
import { chooseFiles } from '../support/previewFiles';

const LONG_NAME =
  'Kalgoorlie–Boulder northern tailings storage facility, stage four environmental baseline assessment';
const LONG_ID = 'KB-NTSF-S4-2027-MW017B-00.50-01.25-DUP02';

export const LIMIT_TOURS = [
  {
    name: 'long text and 20 photos',
    isMain: true,
    async walk(app, visit) {
      await app.tap('Settings', 'tab');
      await app.choose('Deg, min, sec');
      await app.tap('Projects', 'tab');
      await app.createProject(LONG_NAME);
      await app.tap('Add Sample');
      await app.fillFields({ 'Sample ID': LONG_ID, Description: LONG_NAME, Lithology: LONG_NAME });
      await app.expectText('Live GPS');
      await app.getText('Live GPS').click();
      await visit('long-capture');
      const files = Array.from({ length: 21 }, (_, index) => ({
        name: `${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer: Buffer.from(TINY_JPEG),
      }));
      await chooseFiles(app.page, () => app.tap('Gallery'), files);
      await app.expectText(/^Added 20 of 21/);
      await app.getText(/^Added 20 of 21/).click();
      await visit('long-photos');
      await app.saveSample();
      await app.expectText('1 sample · 20 photos');
      await visit('long-log');
      await app.openItem(LONG_ID);
      await app.expectText('Observations');
      await visit('long-sample');
      await app.tap('Show on map');
      await app.getControl('Go to').waitFor();
      await visit('long-map');
      await app.tap('Back');
      await app.tap('Back');
      await app.tap('Project menu');
      await app.tap('Delete project');
      await visit('long-delete');
      await app.tap('Cancel');
      await app.tap('Back');
      await visit('long-projects');
    },
  },
];
