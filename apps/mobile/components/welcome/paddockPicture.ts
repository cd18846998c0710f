const LIGHTS = {
  light: {
    high: '#f7b9c4',
    low: '#ffe9d2',
    sun: '#fffaf0',
    far: '#d9b3bd',
    near: '#7f9f7c',
    field: '#4f7a5b',
    deep: '#24463a',
    ink: '#2a1f2b',
  },
  dark: {
    high: '#141729',
    low: '#8a3d5c',
    sun: '#f6d9d4',
    far: '#4a2f4d',
    near: '#26333b',
    field: '#1a2a2c',
    deep: '#0c1416',
    ink: '#08090d',
  },
};

/** Standing square and facing left, in a box 200 wide with its hooves at 170. */
const HORSE = `M31 2l5 9 5-8 2 11C62 16 72 38 92 50c14 7 30 8 46 3 16-4 28 0 34 8 16-2 22 14 22 34 0 14 2 24 5 33-14-6-19-22-19-38
  0-8-1-15-4-19 2 14-2 26-1 37 1 8 7 14 9 20l1 32 2 10h-11l2-11-3-27c-6-6-13-13-17-21 0 8 3 15 4 21l-7 28-1 10h-12l6-11 4-27
  c-5-8-10-17-12-28-14 7-32 10-48 7l1 26 2 23 1 10H85l3-11-3-22-4-24-3 1-4 24-1 22v10H62l4-11v-22l-1-29c-7-8-8-18-7-27-2-12-9-24-17-33
  -3 5-8 8-14 9l-9 10c-4 3-12-1-12-7l13-26 10-11z`;

const tree = (x: number, y: number, scale: number) =>
  `<g transform="translate(${x} ${y}) scale(${scale})"><path d="M-3 0h6v-30h-6z"/>
    <circle cy="-48" r="22"/><circle cx="-19" cy="-33" r="16"/><circle cx="19" cy="-34" r="17"/></g>`;

function fence(top: number, height: number) {
  const posts = Array.from({ length: 9 }, (_, index) => `M${index * 150 + 10} ${top}v${height}`).join('');
  return `<path d="${posts}" stroke-width="16"/><path d="M0 ${top + 26}h1200M0 ${top + 76}h1200" stroke-width="11"/>`;
}

/** A mare and foal on a hill, at dawn or at dusk. They stand top and centre, which a phone's card leaves clear. */
export function paddockPicture(scheme: keyof typeof LIGHTS) {
  const { high, low, sun, far, near, field, deep, ink } = LIGHTS[scheme];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 1200 1200">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${high}"/><stop offset="1" stop-color="${low}"/></linearGradient>
    <linearGradient id="grass" x2="0" y2="1"><stop stop-color="${field}"/><stop offset="1" stop-color="${deep}"/></linearGradient>
    <path fill="url(#sky)" d="M0 0h1200v340H0z"/>
    <circle fill="${sun}" cx="620" cy="250" r="135"/>
    <g fill="${far}"><path d="M0 250q170-60 380 20t420 0 400-40v300H0z"/>${tree(150, 232, 0.7)}${tree(196, 236, 0.5)}${tree(1050, 216, 0.6)}</g>
    <g fill="${near}"><path d="M0 390q300-104 600-102t600 82v300H0z"/>${tree(90, 366, 1.5)}${tree(850, 308, 1)}</g>
    <g fill="${ink}"><path transform="translate(560 155) scale(.8)" d="${HORSE}"/>
      <path transform="translate(545 203) scale(-.42 .53)" d="${HORSE}"/></g>
    <path fill="url(#grass)" d="M0 450q260-50 600 10t600-20v760H0z"/>
    <g fill="none" stroke="${ink}" stroke-linecap="round" opacity=".55">${fence(560, 130)}</g>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
