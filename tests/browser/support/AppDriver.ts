import assert from 'node:assert';

import { createDevClient } from '@callega/dev/shared/devClient';
import { expect, type Page } from '@playwright/test';

import { BASE_PORT } from './settings';

export const devClient = createDevClient({ basePort: BASE_PORT });

/** Operates the app through roles, labels and visible text. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getByRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  /** Screens below the top one stay mounted, so the last match is the one on top. */
  getByText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async waitForText(text: string | RegExp) {
    await this.getByText(text).waitFor();
  }

  async scrollToText(text: string | RegExp) {
    await this.getByText(text).evaluate((element: { scrollIntoView(): void }) =>
      element.scrollIntoView(),
    );
  }

  async pressButton(name: string | RegExp) {
    await this.getByRole('button', name).click();
  }

  async selectTab(name: string | RegExp) {
    await this.getByRole('tab', name).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async openPath(path: string) {
    await this.page.goto(`${path}?controls=hidden`);
  }

  async setDeviceSettings(settings: object) {
    await this.page.evaluate(`callegaDev.deviceSettings.setState(${JSON.stringify(settings)})`);
  }

  async requestCode(email: string) {
    await this.fillField('Work e-mail', email);
    await this.pressButton('Send code');
    await this.waitForText('Check your e-mail');
  }

  async enterMailedCode(email: string) {
    const signInCode = await devClient.getLatestSignInCode({ email });
    assert(signInCode !== null, `No code was mailed to ${email}`);
    await this.fillField('Sign-in code', signInCode.code);
  }

  async signIn(email: string) {
    await this.openPath('/');
    await this.requestCode(email);
    await this.enterMailedCode(email);
    await this.getByRole('button', 'Settings').waitFor();
  }

  async addContact(name: string, phoneNumber: string) {
    await this.selectTab('Contacts');
    await this.pressButton('New contact');
    await this.fillField('Name', name);
    await this.fillField('Phone number', phoneNumber);
    await this.pressButton('Save contact');
    await this.getByText('Contact added').click();
  }

  /** The icon is part of the contact's row, so it is also absent until the list has rendered. */
  async waitUntilContactSynced(name: string) {
    await this.getByRole('button', `Call ${name}`).waitFor();
    await expect(this.page.getByLabel('Waiting to sync')).toHaveCount(0);
  }

  async hangUpWhenActive() {
    await this.waitForText('Recording');
    await this.pressButton('Hang up');
    await expect(this.getByRole('tab', 'Summary')).toBeVisible();
  }

  async completeCall(contactName: string) {
    await this.pressButton(`Call ${contactName}`);
    await this.hangUpWhenActive();
  }

  async openTaskForm(contactName: string) {
    await this.selectTab(/^Work list/);
    await this.pressButton('New AI task');
    await this.pressButton(/^Candidate: /);
    await this.page.getByRole('dialog').getByText(contactName).click();
  }
}
