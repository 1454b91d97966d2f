import { DATABASE_NAME, STORE_NAME } from '../../../dev/adapters/blobDatabase';
import { setScenario } from '../support/openPreview';

/** Runs in the page. Moves every stored photo out of the photo directory, behind the app's back. */
function movePhotosToRecovered({ databaseName, storeName }) {
  return new Promise((resolve, reject) => {
    const openRequest = indexedDB.open(databaseName);
    openRequest.onerror = () => reject(openRequest.error);
    openRequest.onsuccess = () => {
      const transaction = openRequest.result.transaction(storeName, 'readwrite');
      const store = transaction.objectStore(storeName);
      store.getAll().onsuccess = (event) =>
        event.target.result.forEach((record) => {
          store.delete(record.path);
          record.path = record.path.replace('photos/', 'recovered/');
          if (!record.path.includes('.thumb')) store.put(record);
        });
      transaction.oncomplete = resolve;
      transaction.onerror = () => reject(transaction.error);
    };
  });
}

export const FAULT_TOURS = [
  {
    name: 'missing files and low storage',
    options: { expectedErrors: [/Failed to load resource/] },
    async walk(app, visit) {
      await app.createProject();
      await app.captureSample({ Description: 'Silty sand' }, { hasPhoto: true });
      await app.page.evaluate(movePhotosToRecovered, { databaseName: DATABASE_NAME, storeName: STORE_NAME });
      await app.page.reload();
      await app.expectText('1 photo recovered');
      await visit('projects-recovered');
      await app.openItem('North Ridge');
      await app.openItem('SS-001');
      await app.getControl(/^Photo 1/).waitFor();
      await visit('sample-missing-photo');
      await app.tap(/^Photo 1/);
      await app.expectText('Photo file is missing');
      await visit('photo-viewer-missing');
      await app.tap('Close');
      await app.tap('Back');
      await app.exportFile('KMZ');
      await app.expectText(/Photos are missing from SS-001/);
      await visit('export-missing-photo');
      await app.choose('Choose…');
      await app.tap(/^From/);
      await app.page.getByLabel('Date', { exact: true }).fill('2099-01-01');
      await app.tap('OK');
      await app.expectText('The start date is after the end date');
      await visit('export-invalid-range');
      await app.tap('Back');
      await app.tap('Project menu');
      await app.tap(/^Sampling plan/);
      await app.expectText('No planned points');
      await visit('plan-empty');
      await app.tap('Back');
      await setScenario(app.page, 'storage', 'full');
      await app.tap('Add Sample');
      await app.expectText(/of storage is left/);
      await visit('capture-low-storage');
    },
  },
  {
    name: 'large project',
    options: { scenario: { seed: 'large' } },
    async walk(app, visit) {
      await app.openItem('Goldfields regional survey');
      await app.tap('Map');
      await app.expectText(/^\d{3,4}$/);
      await visit('map-clusters');
      await app.tap('Back');
      await app.tap('Export');
      await app.choose('PDF');
      await app.expectText(/more than 300 photos/);
      await visit('export-size-warning');
      await app.choose('Excel');
      await app.tap('Export Excel');
      await app.getControl('Cancel').waitFor();
      await visit('export-progress');
    },
  },
];
