import { readFile } from 'node:fs/promises';

import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import { buildExport, type LibraryContent } from './library-builder';
import { getCoverPath } from './paths';

type Name = string | RegExp;
type Files = Parameters<FileChooser['setFiles']>[0];

export function createJsonFile(content: object | string) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return { name: 'library.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

/** Operates the app in a browser as a user does: by the roles and names of its controls. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly baseUrl: string,
  ) {}

  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getControl('button', name);
  }

  getHeading(name: Name): Locator {
    return this.getControl('heading', name);
  }

  /** Finds displayed text. Hidden screens and the screen reader's live region do not count. */
  getText(text: Name): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not(#announcer)'))
      .filter({ visible: true });
  }

  getStats(): Locator {
    return this.getButton(/^Breakdown: /);
  }

  getValueBlock(): Locator {
    return this.getControl('group', 'Grade and value');
  }

  getComicCards(): Locator {
    return this.getButton(/ #.*, grade \d/);
  }

  /** Resolves with the names of the listed comics in reading order, which recycling takes out of the DOM order. */
  listComicNames(): Promise<string[]> {
    return this.getComicCards().evaluateAll((cards) =>
      cards
        .map((card) => ({
          name: card.ariaLabel.split(', grade')[0],
          rect: card.getBoundingClientRect(),
        }))
        .filter(({ rect }) => rect.bottom > 0)
        .sort(
          (first, second) => first.rect.top - second.rect.top || first.rect.left - second.rect.left,
        )
        .map(({ name }) => name),
    );
  }

  async expectComicNames(expectedNames: string[]) {
    await expect.poll(() => this.listComicNames()).toEqual(expectedNames);
  }

  async press(name: Name) {
    await this.getButton(name).click();
  }

  async pressInDialog(name: Name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async fill(label: Name, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async chooseFiles(buttonName: string, files: Files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(buttonName),
    ]);
    await chooser.setFiles(files);
  }

  async openPath(path: string) {
    await this.page.goto(this.baseUrl + path);
  }

  /** Opens a fresh install and accepts the disclaimer. */
  async launch() {
    await this.openPath('/');
    await this.press('I understand');
    await expect(this.getHeading('Scan your first cover')).toBeVisible();
  }

  async openTab(name: 'Comics' | 'Collections') {
    await this.getControl('tab', name).click();
  }

  /** Opens the card or the row whose accessible name starts with `name` and a comma. */
  async openCard(name: string) {
    await this.page.locator(`[aria-label^="${name},"]`).filter({ visible: true }).first().click();
  }

  async openCollection(name: string) {
    await this.openTab('Collections');
    await this.openCard(name);
  }

  async openScanner() {
    await this.page
      .getByRole('navigation')
      .getByRole('button', { name: 'Scan', exact: true })
      .click();
  }

  async scanWithCamera() {
    await this.openScanner();
    await this.press('Take photo');
    await this.press('Use photo');
    await this.page.waitForURL(/\/comic\//);
  }

  async scanFromGallery(file: Files = getCoverPath('atomic-heron-1')) {
    await this.openScanner();
    await this.chooseFiles('Pick from gallery', file);
    await this.press('Use photo');
    await this.page.waitForURL(/\/comic\//);
  }

  /** Opens the camera in lot mode. The library must have no collection yet. */
  async startLot(collectionName: string) {
    await this.openScanner();
    await this.getControl('radio', 'Lot').click();
    await this.fill('Collection name', collectionName);
    await this.press('Save');
    await expect(this.getButton(`Into: ${collectionName}`)).toBeVisible();
  }

  async askQuestion(text: string) {
    await this.fill('Question', text);
    await this.press('Send');
  }

  async chooseDevOption(control: 'Plan' | 'Store' | 'Next reply', option: string) {
    await this.press('Dev controls');
    await this.press(control);
    await this.getControl('radio', option).click();
  }

  /** Starts and ends on Settings. */
  async importFile(file: Files, mode: 'Replace' | 'Merge' = 'Replace') {
    await this.chooseFiles('Import', file);
    await this.getButton(mode).click({ timeout: 0 });
    await this.getHeading('Import finished').waitFor({ timeout: 0 });
    await this.press('Done');
  }

  /** Opens a fresh install, imports `content` and returns to the library. */
  async launchWithLibrary(content: LibraryContent) {
    await this.launch();
    await this.press('Settings');
    await this.importFile(createJsonFile(buildExport(content)));
    await this.press('Back');
  }

  async downloadText(buttonName: string): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.press(buttonName),
    ]);
    return readFile(await download.path(), 'utf8');
  }

  /** Starts and ends on Settings. */
  async deleteAllData() {
    await this.press('Delete all data');
    await this.fill('Type DELETE to confirm', 'DELETE');
    await this.pressInDialog('Delete');
    await expect(this.getText('All data deleted')).toBeVisible();
  }

  /** Restarts the app on Settings and checks the stored count. */
  async expectFreeScansLeft(expectedCount: number) {
    await this.openPath('/settings');
    await expect(this.getText(`${expectedCount} of 3 free scans left`)).toBeVisible();
  }
}
