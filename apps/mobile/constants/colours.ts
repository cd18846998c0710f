const light = {
  page: '#f3f5f9',
  card: '#ffffff',
  rule: '#e3e9ef',
  outline: '#848b98',
  /** The edge of a chip or quiet button, whose words already mark it as a control. */
  softOutline: '#cdd3dc',
  text: '#1d2129',
  muted: '#626875',
  /** On black, in charts and on photos. */
  accent: '#f34770',
  /** Under white text. */
  accentFill: '#cf2551',
  accentText: '#cf2551',
  accentTint: '#ffe8ee',
  nav: '#0c0c0e',
  navIdle: '#8a8a93',
  navDisc: '#252528',
  navGlow: '#26131a',
  selected: '#0c0c0e',
  onSelected: '#ffffff',
  /** On the navigation, on photos and on filled colours, in both schemes. */
  white: '#ffffff',
  good: '#0f7a4d',
  goodFill: '#0f7a4d',
  cautionTint: '#fff3e0',
  error: '#b91c1c',
  errorFill: '#b91c1c',
  errorTint: '#fef2f2',
  /** Loading blocks, tracks and quiet tags. */
  block: '#e5e9ef',
  veil: 'rgba(0, 0, 0, 0.55)',
  /** Behind white words or icons on a photo. */
  scrim: 'rgba(12, 12, 14, 0.66)',
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  ...light,
  page: '#151820',
  card: '#1d2129',
  rule: '#2c313c',
  outline: '#8b92a0',
  softOutline: '#454c5a',
  text: '#f3f5f9',
  muted: '#a0a6b2',
  accentText: '#ff6b8a',
  accentTint: '#3a1c27',
  nav: '#050506',
  selected: '#f3f5f9',
  onSelected: '#0c0c0e',
  good: '#42d697',
  cautionTint: '#3e2a10',
  error: '#fca5a5',
  errorTint: '#3e1515',
  block: '#2c313c',
};

export const SCHEMES = { light, dark };
