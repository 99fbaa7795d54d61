import { avatarColors } from './avatarColors';
import { themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const BANNER_FILLS = [
  'primarySoft',
  'successSoft',
  'warningSoft',
  'dangerSoft',
];

// Each table maps a foreground token to the backgrounds that it is drawn on.
const COMMON_TEXT_PAIRS = {
  text: ['background', 'surface', 'surfaceMuted', ...BANNER_FILLS],
  textSecondary: [
    'background',
    'surface',
    'surfaceMuted',
    'searchField',
    ...BANNER_FILLS,
  ],
  primary: ['background', 'surface', 'primarySoft'],
  onPrimary: ['primary', 'danger', 'success'],
  success: ['surface'],
  danger: ['background', 'surface', 'dangerSoft'],
  warning: ['warningSoft'],
};
const SCHEME_TEXT_PAIRS = {
  text: ['stone'],
  onStoneSecondary: ['stone'],
  success: ['background'],
};
const PHASE_TEXT_PAIRS = {
  text: ['phaseBottom'],
  textSecondary: ['phaseBottom'],
  primary: ['phaseBottom'],
};
const GRAPHIC_PAIRS = {
  borderStrong: ['background', 'surface'],
  success: ['successSoft'],
  phaseProgress: ['phaseTop', 'phaseBottom', 'phaseSurface', 'phaseTrack'],
  phaseWorkMark: ['phaseTrack'],
  phaseBreakMark: ['phaseTrack'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findFailingPairs({ colors }, pairs, minRatio) {
  return Object.entries(pairs).flatMap(([foreground, backgrounds]) =>
    backgrounds
      .filter(
        (background) =>
          getContrastRatio(colors[foreground], colors[background]) < minRatio,
      )
      .map((background) => `${foreground} on ${background}`),
  );
}

test('the contrast formula gives 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', themes.light.default, SCHEME_TEXT_PAIRS],
  ['dark', themes.dark.default, SCHEME_TEXT_PAIRS],
  ['work', themes.light.work, PHASE_TEXT_PAIRS],
  ['light break', themes.light.break, PHASE_TEXT_PAIRS],
  ['dark break', themes.dark.break, PHASE_TEXT_PAIRS],
])('the %s theme', (_name, theme, specificTextPairs) => {
  test('text meets WCAG AA', () => {
    const failingPairs = [COMMON_TEXT_PAIRS, specificTextPairs].flatMap(
      (pairs) => findFailingPairs(theme, pairs, MIN_TEXT_CONTRAST),
    );
    expect(failingPairs).toEqual([]);
  });

  test('outlines and graphics meet WCAG AA', () => {
    expect(
      findFailingPairs(theme, GRAPHIC_PAIRS, MIN_GRAPHIC_CONTRAST),
    ).toEqual([]);
  });
});

test.each(avatarColors)(
  'the initial on a $name avatar meets WCAG AA',
  ({ fill, initial }) => {
    expect(getContrastRatio(initial, fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
