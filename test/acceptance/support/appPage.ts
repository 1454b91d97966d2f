import type { Page } from 'playwright-core';

import { openPreview } from './openPreview';
import { captureDownload } from './previewFiles';

/** The page object: the app's controls by role and label, and the steps that many tests share. */
class AppPage {
  constructor(readonly page: Page) {}

  /** Screens lower in the stack stay mounted, so only visible elements count. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  getField(label) {
    return this.getControl(label, 'textbox');
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  tap(name, role = 'button') {
    return this.getControl(name, role).click();
  }

  choose(label) {
    return this.tap(label, 'radio');
  }

  toggle(label) {
    return this.tap(label, 'switch');
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  /** Rejects when `text` does not appear. */
  expectText(text) {
    return this.getText(text).waitFor();
  }

  /** Opens the project card or log row that starts with `title`. */
  openItem(title) {
    return this.getText(title).click();
  }

  tapMapCenter() {
    return this.page.getByTestId('map-area').filter({ visible: true }).click();
  }

  async createProject(name = 'North Ridge', idPrefix = 'SS-') {
    await this.tap(/^Create( project)?$/);
    await this.fillFields({ 'Project name': name, 'Sample ID prefix': idPrefix });
    await this.tap('Create');
    await this.getControl('Add Sample').waitFor();
  }

  async takePhoto(expectedPhotoCount = 1) {
    await this.tap('Camera');
    await this.expectText(`${expectedPhotoCount} of 20`);
  }

  async saveSample() {
    await this.tap('Save');
    await this.getField('Sample ID').waitFor({ state: 'hidden' });
  }

  async captureSample(textsByLabel = {}, { hasPhoto = false } = {}) {
    await this.tap('Add Sample');
    await this.fillFields(textsByLabel);
    if (hasPhoto) await this.takePhoto();
    await this.saveSample();
  }

  /** Starts on Project Detail. */
  async exportFile(formatLabel) {
    await this.tap('Export');
    await this.choose(formatLabel);
    return captureDownload(this.page, () => this.tap(`Export ${formatLabel}`));
  }
}

export async function openApp(options = {}) {
  const app = new AppPage(await openPreview(options));
  await app.page.getByRole('heading').first().waitFor();
  return app;
}

/** A new install, on the Project Detail screen of an empty project with the prefix "SS-". */
export async function openNewProject(options = {}) {
  const app = await openApp(options);
  await app.createProject();
  return app;
}
