import { iconTileColors } from './colors';
import { themes } from './theme';

const minimumContrast = 4.5;

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): [string, string] => [foreground, background]),
  );
}

describe.each(Object.entries(themes))('the %s theme', (_name, theme) => {
  const { colors, gradients } = theme;
  const tones = Object.values(theme.tones);
  const surfaces = [colors.background, colors.surface, colors.raisedSurface];

  test.each([
    ...combineColors(
      [colors.text, colors.secondaryText],
      [...surfaces, colors.chip, colors.selectedRow],
    ),
    ...combineColors(
      [colors.text, colors.gradientSecondaryText],
      gradients.header,
    ),
    ...tones.flatMap(tone =>
      combineColors([tone.text], [tone.fill, ...surfaces]),
    ),
    ...combineColors([colors.onPrimary], [colors.primary]),
    ...combineColors([colors.toastText, colors.toastSuccess], [colors.toast]),
    ...combineColors([colors.onLightTile], Object.values(iconTileColors)),
  ])('keeps %s readable on %s', (foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(
      minimumContrast,
    );
  });
});
