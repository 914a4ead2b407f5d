/** SVG fragments of the logo, a bicycle whose frame is a heart, on a square canvas. */

export const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

// Each path is centered on the origin.
const BICYCLE_PATH = Object.values({
  rearWheel: 'M-394 142a138 138 0 0 0 276 0a138 138 0 0 0-276 0Z',
  frontWheel: 'M118 142a138 138 0 0 0 276 0a138 138 0 0 0-276 0Z',
  fork: 'M256 142L166 12',
  handlebar: 'M142-180L125-250Q115-292 158-292H220',
  seatStay: 'M-256 142L-166 12',
  saddle: 'M-126-190L-146-272M-202-276H-90',
}).join('');

// The heart is 102 units wide.
const HEART_PATH =
  'M0 48Q-3.5 48-6.5 45L-41 9.5C-47 3-51-5-51-14C-51-31-39-43-24-43C-14-43-5.5-38 0-30' +
  'C5.5-38 14-43 24-43C39-43 51-31 51-14C51-5 47 3 41 9.5L6.5 45Q3.5 48 0 48Z';
// Not a lightning bolt: inside a heart, on green, that is the sign for a defibrillator.
const PULSE_PATH = 'M-31-2H-16L-7-18L6 16L15-2H31';

export interface LogoColors {
  bicycle: string;
  heartTop: string;
  heartBottom: string;
}

function drawGradient(id: string, topColor: string, bottomColor: string): string {
  return `
    <linearGradient id="${id}" x2="0" y2="1">
      <stop stop-color="${topColor}" />
      <stop offset="1" stop-color="${bottomColor}" />
    </linearGradient>`;
}

export function drawBackground(topColor: string, bottomColor: string): string {
  return `
    ${drawGradient('background', topColor, bottomColor)}
    <rect width="100%" height="100%" fill="url(#background)" />`;
}

/** The pulse is transparent, so that it also shows where the system uses only the alpha channel. */
export function drawHeart(fill: string, transform: string): string {
  return `
    <g transform="${transform}">
      <mask id="pulse">
        <path d="${HEART_PATH}" fill="white" stroke="white" />
        <path d="${PULSE_PATH}" fill="none" stroke="black" stroke-width="7.5"
          stroke-linecap="round" stroke-linejoin="round" />
      </mask>
      <path d="${HEART_PATH}" fill="${fill}" mask="url(#pulse)" />
    </g>`;
}

/** At `scale` 1, the logo fits a centered circle whose diameter is 90% of the canvas. */
export function drawLogo(colors: LogoColors, scale: number): string {
  return `
    ${drawGradient('heart', colors.heartTop, colors.heartBottom)}
    <g transform="translate(${CENTER} ${CENTER}) scale(${scale})">
      <path d="${BICYCLE_PATH}" fill="none" stroke="${colors.bicycle}" stroke-width="50"
        stroke-linecap="round" />
      ${drawHeart('url(#heart)', 'translate(0 -30) scale(4.35)')}
    </g>`;
}
