import { describe, expect, test } from 'vitest';

import { darkColors, lightColors, tones } from './colors';

/** Relative luminance as defined by WCAG 2.2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const PAGE_BACKGROUNDS = ['background', 'backgroundEnd', 'surface'];

const TEXT_PAIRS = [
  ...Object.values(tones),
  { foreground: 'textMuted', background: 'segmentTrack' },
  { foreground: 'text', background: 'segmentThumb' },
  ...createPairs(['text', 'textMuted', 'accent', 'warning', 'ai', 'danger'], PAGE_BACKGROUNDS),
  ...createPairs(['text', 'textMuted', 'ai'], ['accentSoft']),
  ...createPairs(['heroText', 'heroMuted', 'heroAccent', 'heroWarning'], ['hero', 'heroTile']),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('$foreground on $background is at least 4.5:1', (pair) => {
    const contrastRatio = getContrastRatio(colors[pair.foreground], colors[pair.background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(4.5);
  });

  test.each(PAGE_BACKGROUNDS)('controlBorder on %s is at least 3:1', (background) => {
    expect(getContrastRatio(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
