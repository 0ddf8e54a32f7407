import { colors } from './theme';

export const APP_NAME = 'Billetwise';

export const MARK_VIEW_BOX = '0 0 100 100';

/** The mark: a hollow hex bar as it leaves the die. Fill its paths by the even-odd rule. */
export const MARK_PATHS = [
  { d: 'M22 31L47 13H79L54 31Z', fill: '#f0d58f' },
  { d: 'M54 31L79 13L95 41L70 59Z', fill: colors.copper },
  { d: 'M70 59L95 41L79 69L54 87Z', fill: '#a3623c' },
  { d: 'M22 31H54L70 59L54 87H22L6 59ZM24 59a14 14 0 1 0 28 0a14 14 0 1 0 -28 0Z', fill: colors.brass },
];
