import { darkPalette, fixedColors, lightPalette, TONES } from "./palettes";

/** Relative luminance of a `#rrggbb` colour, as WCAG 2 defines it. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function computeContrastRatio(first: string, second: string) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])("%s palette", (_scheme, { colors, tones }) => {
  const tonePairs = TONES.flatMap((tone): [string, string, string][] => [
    [`${tone} text on its tint`, tones[tone].text, tones[tone].tint],
    [`${tone} text on surface`, tones[tone].text, colors.surface],
    [`onSolid on ${tone} solid`, fixedColors.onSolid, tones[tone].solid],
  ]);

  it.each(tonePairs)("has a contrast of at least 4.5 for %s", (_name, text, background) => {
    expect(computeContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ["onSurface", "background"],
    ["onSurfaceVariant", "background"],
    ["onSurfaceVariant", "backgroundAccent"],
    ["primary", "background"],
    ["primary", "surface"],
    ["onPrimary", "primary"],
    ["inverseOnSurface", "inverseSurface"],
    ["inversePrimary", "inverseSurface"],
  ] as const)("has a contrast of at least 4.5 for %s on %s", (text, background) => {
    expect(computeContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
