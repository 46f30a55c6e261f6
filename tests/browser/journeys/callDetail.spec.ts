import { expect } from '@playwright/test';

import { type AppDriver, devClient } from '../support/AppDriver';
import { signInWithCandidate, test } from '../support/fixtures';

const TURN_COUNT = 24;

/** Opens a transcript that is several screens long. */
async function openLongTranscript(app: AppDriver) {
  const { orgId } = await signInWithCandidate(app);
  const lines = Array.from(
    { length: TURN_COUNT },
    (_, index) => `${index % 2 === 0 ? 'You' : 'Them'}: Topic ${index + 1}.`,
  );
  await devClient.setCallControls({ orgId, script: { language: 'nl', text: lines.join('\n') } });
  await app.completeCall('Mila Test');
  await app.selectTab('Transcript');
  await app.waitForText('Topic 1.');
}

async function scrubToEnd(app: AppDriver) {
  const waveform = app.getByRole('slider', 'Recording position');
  await waveform.dragTo(app.getByRole('button', 'Forward 10 seconds'), { steps: 10 });
}

test('the transcript follows scrubbing while playback is paused', async ({ app }) => {
  await openLongTranscript(app);

  await scrubToEnd(app);

  await expect(app.getByText(`Topic ${TURN_COUNT}.`)).toBeInViewport();
});

test('a search in a scrolled transcript starts at the first result', async ({ app, page }) => {
  await openLongTranscript(app);
  await app.getByText('Topic 1.').hover();
  await page.mouse.wheel(0, 800);
  await expect(app.getByText('Topic 1.')).not.toBeInViewport();

  await app.fillField('Search transcript', 'topic');

  await expect(app.getByText('Topic 1.')).toBeInViewport();
});

test('the transcript keeps its scroll position across a tab switch', async ({ app, page }) => {
  await openLongTranscript(app);
  await app.getByText('Topic 1.').hover();
  await page.mouse.wheel(0, 800);
  await expect(app.getByText('Topic 15.')).toBeInViewport();

  await app.selectTab('Summary');
  await app.selectTab('Transcript');

  await expect(app.getByText('Topic 15.')).toBeInViewport();
});

test('a search is kept across a tab switch', async ({ app }) => {
  await openLongTranscript(app);
  await app.fillField('Search transcript', 'topic 7');

  await app.selectTab('Summary');
  await app.selectTab('Transcript');

  await expect(app.getByRole('searchbox', 'Search transcript')).toHaveValue('topic 7');
});

test('the summary keeps its scroll position across a tab switch', async ({ app, page }) => {
  await openLongTranscript(app);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.selectTab('Summary');
  await app.getByText('Delete recording').hover();

  await app.selectTab('Transcript');
  await app.selectTab('Summary');

  await expect(app.getByText('Delete recording')).toBeInViewport();
});

test('a speed that is selected before the recording loads applies to it', async ({ app, page }) => {
  await signInWithCandidate(app);
  const urlRequest = new Promise((resolve) => page.route('**/getRecordingUrl', resolve));
  await app.completeCall('Mila Test');
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = async function () {
      window.playedAudio = this;
    };
  });

  await app.pressButton('Playback speed: 1×');
  await (await urlRequest).continue();
  await app.pressButton('Play recording');

  await expect.poll(() => page.evaluate('window.playedAudio?.playbackRate')).toBe(1.5);
});
