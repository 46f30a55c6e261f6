import { createDevClient } from '@callega/dev/shared/devClient';
import { expect, type Page } from '@playwright/test';

import { BASE_PORT } from './settings';

export const devClient = createDevClient({ basePort: BASE_PORT });

/** Operates the app through roles, labels and visible text. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  /** Screens below the top one stay mounted, so the last match is the one on top. */
  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async waitForText(text) {
    await expect(this.getByText(text)).toBeVisible();
  }

  async scrollToText(text) {
    await this.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  }

  async pressButton(name) {
    await this.getByRole('button', name).click();
  }

  async selectTab(name) {
    await this.getByRole('tab', name).click();
  }

  async fillField(label, text) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async openPath(path) {
    await this.page.goto(`${path}?controls=hidden`);
  }

  async setDeviceSettings(settings) {
    await this.page.evaluate(
      (changes) => globalThis.callegaDev.deviceSettings.setState(changes),
      settings,
    );
  }

  async requestCode(email) {
    await this.fillField('Work e-mail', email);
    await this.pressButton('Send code');
    await this.waitForText('Check your e-mail');
  }

  async enterMailedCode(email) {
    const { code } = await devClient.getLatestSignInCode({ email });
    await this.fillField('Sign-in code', code);
  }

  async signIn(email) {
    await this.openPath('/');
    await this.requestCode(email);
    await this.enterMailedCode(email);
    await expect(this.getByRole('button', 'Settings')).toBeVisible();
  }

  async addContact(name, phoneNumber) {
    await this.selectTab('Contacts');
    await this.pressButton('New contact');
    await this.fillField('Name', name);
    await this.fillField('Phone number', phoneNumber);
    await this.pressButton('Save contact');
    await this.getByText('Contact added').click();
  }

  async waitUntilSynced() {
    await expect(this.page.getByLabel('Waiting to sync')).toHaveCount(0);
  }

  async hangUpWhenActive() {
    await this.waitForText('Recording');
    await this.pressButton('Hang up');
    await expect(this.getByRole('tab', 'Summary')).toBeVisible();
  }

  async completeCall(contactName) {
    await this.pressButton(`Call ${contactName}`);
    await this.hangUpWhenActive();
  }

  async openTaskForm(contactName) {
    await this.selectTab(/^Work list/);
    await this.pressButton('New AI task');
    await this.pressButton(/^Candidate: /);
    await this.page.getByRole('dialog').getByText(contactName).click();
  }
}
