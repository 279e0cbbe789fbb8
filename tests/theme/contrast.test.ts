import { describe, expect, test } from 'vitest';

import { CONSTANT_INKS, DAY, NIGHT } from '../../src/theme/palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsBelow = (least, inks, grounds) =>
  inks.flatMap((ink) => grounds.filter((ground) => !(contrast(ink, ground) >= least)).map((on) => `${ink} on ${on}`));

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#777777', '#ffffff')).toBeCloseTo(4.48, 2);
});

describe.each([
  ['day', DAY],
  ['night', NIGHT],
])('by %s', (_name, palette) => {
  const grounds = [palette.page, palette.card, palette.field];
  const tones = Object.values(palette.tones);
  const inks = tones.map((tone) => tone.ink);

  test('all text reaches 4.5:1 on the page, cards and fields', () => {
    expect(pairsBelow(4.5, [palette.text, palette.secondary, palette.faint, ...inks], grounds)).toEqual([]);
  });

  test('chips, notices and filled buttons reach 4.5:1', () => {
    expect(tones.flatMap(({ ink, tint }) => pairsBelow(4.5, [ink, palette.text, palette.secondary], [tint]))).toEqual(
      [],
    );
    expect(pairsBelow(4.5, [palette.onFill], inks)).toEqual([]);
  });

  test("a field's outline reaches 3:1", () => {
    expect(pairsBelow(3, [palette.outline], grounds)).toEqual([]);
  });

  test('the header band and the sync strip reach 4.5:1', () => {
    const { bandText, bandDim, bandGold, strip, stripText, stripAlarm } = CONSTANT_INKS;
    expect(pairsBelow(4.5, [bandText, bandDim, bandGold, stripText], [palette.band])).toEqual([]);
    expect(pairsBelow(4.5, [stripText, bandText], [strip, stripAlarm])).toEqual([]);
  });
});
