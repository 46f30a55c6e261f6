import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@callega/dev/stack/paths';
import type { Browser } from '@playwright/test';

import { test as baseTest } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const LAYOUT_DELAY_MS = 250;
const CONTACT_SHEET_COLUMN_COUNT = 5;
const CONTACT_SHEET_GAP = 16;

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

/** The last variant stays in effect while the test continues. */
const VARIANTS = [
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...REGULAR_PHONE, colorScheme: 'dark' },
  { ...REGULAR_PHONE, colorScheme: 'light' },
].map((variant) => ({ ...variant, name: `${variant.width}-${variant.colorScheme}` }));

async function writeContactSheet(browser: Browser, sheetName, variant, screenshots) {
  const columnCount = Math.min(screenshots.length, CONTACT_SHEET_COLUMN_COUNT);
  const width = columnCount * (variant.width + CONTACT_SHEET_GAP) + CONTACT_SHEET_GAP;
  const figures = screenshots.map(
    ({ name, image }) =>
      `<div>${name}<br><img width="${variant.width}" src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({
    viewport: { width, height: variant.height },
    deviceScaleFactor: 1,
  });
  await page.setContent(`
    <body style="display: flex; flex-wrap: wrap; gap: ${CONTACT_SHEET_GAP}px;
      margin: ${CONTACT_SHEET_GAP}px; background: #b9bdb8; font: 16px sans-serif">
      ${figures.join('')}
    </body>`);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${sheetName}-${variant.name}.png`),
    fullPage: true,
  });
  await page.close();
}

/**
 * Chromium drops the change event of a MediaQueryList whose `matches` is read before the next
 * frame, as a render does. Reading from a second list keeps a screen from staying in one theme.
 */
function preserveMediaChangeEvents() {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

/** Adds `captureScreen`, which saves each variant. A test's captures form one contact sheet. */
export const test = baseTest.extend<{ captureScreen(name: string): Promise<void> }>({
  async page({ page }, provide) {
    await page.addInitScript(preserveMediaChangeEvents);
    await provide(page);
  },

  async captureScreen({ page, browser }, provide, testInfo) {
    const devtools = await page.context().newCDPSession(page);
    const screenshots = [];

    await provide(async (name) => {
      for (const variant of VARIANTS) {
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
        await page.setViewportSize({ width: variant.width, height: variant.height });
        await page.emulateMedia({ colorScheme: variant.colorScheme });
        await page.evaluate(
          () =>
            new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
        );
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const image = await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
        });
        screenshots.push({ name, variant, image });
      }
    });

    const sheetName = testInfo.title.replaceAll(' ', '-');
    for (const variant of VARIANTS) {
      const variantScreenshots = screenshots.filter((screenshot) => screenshot.variant === variant);
      await writeContactSheet(browser, sheetName, variant, variantScreenshots);
    }
  },
});
