import { RIDE_COLORS } from './rideColors';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors: string[]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(RIDE_COLORS))("ride state '%s'", (_state, colors) => {
  test.each(['background', 'surface'])('has a text contrast of at least 7:1 on its %s', (name) => {
    expect(calculateContrast(colors.text, colors[name])).toBeGreaterThanOrEqual(7);
  });
});
