/** The one palette, for Tailwind, SVG and three.js alike. */
export const colors = {
  page: '#0b1326',
  panel: '#171f33',
  sheet: '#222a3d',
  pressed: '#2d3449',
  chosen: '#1e2a44',
  hairline: '#2a3247',
  edge: '#6f7689',
  ink: '#dae2fd',
  quiet: '#9ba1b4',
  action: '#adc6ff',
  onAction: '#002e6a',
  /** Behind a checkbox's tick, which is always white. */
  tick: '#4d7fe0',
  met: '#34d399',
  warning: '#ffb786',
  error: '#ffb4ab',
  brass: '#d9b45b',
  copper: '#d98c5f',
} as const;

/** The colours that text, icons and stripes take. */
export type Tone = 'ink' | 'quiet' | 'action' | 'onAction' | 'met' | 'warning' | 'error' | 'brass' | 'copper';

/** A phone cannot embolden a bundled font, so each weight is a face of its own. */
export const fonts = {
  sans: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const WIDE_FROM = 900;
export const DRAWER_WIDTH = 300;
