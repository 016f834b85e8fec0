import { darkColors, lightColors, TONES } from './tokens';

const textPairs = [
  ...['text', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['neutral', `${tone}Tint`],
  ]),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

// The formulas of WCAG 2.2.
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(textPairs)('%s on %s meets WCAG AA for text', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])("a field's border on %s meets WCAG AA for controls", (background) => {
    expect(calculateContrast(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
