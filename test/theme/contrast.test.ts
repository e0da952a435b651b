import { darkColors, lightColors } from '@/theme/colors';

const MIN_TEXT_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;
const PAGE_ROLES = ['background', 'card', 'surface'];

/** The relative luminance of a `#RRGGBB` colour, as defined by WCAG 2. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairWithPageRoles(roles) {
  return roles.flatMap((role) => PAGE_ROLES.map((pageRole) => [role, pageRole]));
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  it.each([
    ...pairWithPageRoles(['text', 'textSecondary', 'textTertiary', 'brandText', 'danger']),
    ['onBrand', 'brand'],
    ['onAccent', 'accent'],
    ['onDangerFill', 'dangerFill'],
    ['danger', 'dangerTint'],
  ])('%s on %s meets the text ratio', (role, backgroundRole) => {
    expect(calculateContrast(colors[role], colors[backgroundRole])).toBeGreaterThanOrEqual(
      MIN_TEXT_RATIO,
    );
  });

  it.each([
    ...pairWithPageRoles(['controlBorder', 'rating', 'accent']),
    ['addButtonIcon', 'accent'],
  ])('%s on %s meets the graphic ratio', (role, backgroundRole) => {
    expect(calculateContrast(colors[role], colors[backgroundRole])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_RATIO,
    );
  });

  describe.each(Object.entries(colors.palettes))('%s palette', (_paletteName, palette) => {
    it('has text that meets the text ratio on its tint', () => {
      expect(calculateContrast(palette.text, palette.tint)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
    });

    it('has an icon colour that meets the graphic ratio on a card', () => {
      expect(calculateContrast(palette.icon, colors.card)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_RATIO,
      );
    });
  });
});
