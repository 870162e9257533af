import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { DARK_HUE_TEXT_COLORS, LIGHT_HUE_TEXT_COLORS } from './hues';

const MIN_CONTRAST_RATIO = 4.5;

// WCAG 2.2, "relative luminance".
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS, LIGHT_HUE_TEXT_COLORS],
  ['dark', DARK_COLORS, DARK_HUE_TEXT_COLORS],
])('the %s theme', (_colorScheme, colors, hueTextColors) => {
  it.each([
    ['text', 'inputBackground'],
    ['secondaryText', 'inputBackground'],
    ['secondaryText', 'groupedBackground'],
    ['secondaryText', 'accentTint'],
    ['secondaryText', 'warningTint'],
    ['secondaryText', 'dangerTint'],
    ['accent', 'accentTint'],
    ['success', 'successTint'],
    ['warning', 'warningTint'],
    ['danger', 'dangerTint'],
    ['danger', 'groupedBackground'],
    ['onFill', 'accentFill'],
    ['secondaryOnFill', 'accentFill'],
    ['onFill', 'dangerFill'],
    ['onFill', 'successFill'],
    ['secondaryOnFill', 'callGlow'],
    ['onFill', 'toastFill'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it.each(Object.keys(hueTextColors))('has a readable %s sender name in a bubble', (hue) => {
    expect(getContrastRatio(hueTextColors[hue], colors.inputBackground)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
