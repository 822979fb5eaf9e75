import { DARK_COLORS, GRADIENTS, LIGHT_COLORS, TONES } from "./colors";

const MIN_CONTRAST_RATIO = 4.5;

const COLOR_PAIRS = [
  ...["text", "muted", ...TONES].flatMap((foreground) => [
    [foreground, "background"],
    [foreground, "surface"],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Container`],
    ["onPrimary", tone],
  ]),
  ["text", "raisedSurface"],
  ["hero", "onHero"],
];

/** WCAG 2 relative luminance of a #rrggbb colour. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("%s theme", (_name, colors) => {
  it.each(COLOR_PAIRS)("%s on %s meets WCAG AA", (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

describe.each([...GRADIENTS.hero, ...GRADIENTS.keycode])("gradient stop %s", (background) => {
  it.each(["onHero", "onHeroMuted", "onHeroDisabled", "brass"])("%s meets WCAG AA", (foreground) => {
    expect(computeContrastRatio(LIGHT_COLORS[foreground], background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
