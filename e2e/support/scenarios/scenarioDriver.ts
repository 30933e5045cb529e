import { expect } from '@playwright/test';

import { createLocalization, type Localization } from '@/i18n/localization';

import type { AppDriver } from '../appDriver';

/** Operates the app by translation key, so that a scenario runs in either language. */
export class ScenarioDriver {
  readonly t: Localization['t'];

  constructor(
    readonly app: AppDriver,
    languageTag: string,
    /** Called once for each screen, sheet or state that the scenario reaches. */
    readonly checkScreen: (screenName: string) => Promise<void>,
  ) {
    this.t = createLocalization({ languageTags: [languageTag], uses24HourClock: true }).t;
  }

  /** Returns the topmost control whose name contains the text of `key`. */
  getControl(role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab', key: string) {
    return this.app.page.getByRole(role, { name: this.t(key) }).last();
  }

  async pressButton(key: string) {
    await this.getControl('button', key).click();
  }

  async selectOption(key: string) {
    await this.getControl('radio', key).click();
  }

  async toggleCheckbox(key: string) {
    await this.getControl('checkbox', key).click();
  }

  async openTab(key: string) {
    await this.getControl('tab', key).click();
  }

  async fillField(key: string, text: string) {
    await this.app.page.getByRole('textbox', { name: this.t(key) }).fill(text);
  }

  async waitForText(key: string) {
    await expect(this.app.getText(this.t(key)).first()).toBeVisible();
  }

  /** A toast fades, so its contrast cannot be measured. */
  async waitForToastToClose(key: string) {
    await this.waitForText(key);
    await expect(this.app.getText(this.t(key))).toBeHidden();
  }

  async goBack() {
    await this.app.pressButton(this.t('common.actions.back'));
  }

  /** The Escape key stands for Android's back button. */
  async closeSheet() {
    await expect(this.app.page.getByRole('dialog')).toBeVisible();
    await this.app.page.keyboard.press('Escape');
  }

  /** Opens a sheet with the button `key`, checks it and closes it. */
  async visitSheet(key: string, sheetName: string) {
    await this.pressButton(key);
    await expect(this.app.page.getByRole('dialog')).toBeVisible();
    await this.checkScreen(sheetName);
    await this.closeSheet();
  }

  /** Opens a screen with the button `key`, checks it and returns. */
  async visitScreen(key: string, screenName: string) {
    await this.pressButton(key);
    await this.checkScreen(screenName);
    await this.goBack();
  }

  async visitTab(key: string, screenName: string) {
    await this.openTab(key);
    await this.checkScreen(screenName);
  }
}
