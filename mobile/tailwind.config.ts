import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { colors, fonts } from './src/lib/theme';

// Spacing is in px and type in rem, so that large text in a browser grows only the text, as on a phone.
const spacing = Object.fromEntries(Array.from({ length: 193 }, (_, halves) => [halves / 2, `${halves * 2}px`]));
const type = (size: number, line: number): [string, string] => [`${size / 16}rem`, `${line / 16}rem`];

export default {
  content: ['./src/**/*.tsx'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: { ...spacing, px: '1px' },
    borderRadius: { none: '0px', control: '4px', panel: '6px', full: '9999px' },
    fontSize: {
      label: type(11, 16),
      small: type(12, 16),
      body: type(14, 20),
      field: type(16, 22),
      title: type(20, 26),
      figure: type(28, 34),
    },
    // On phones the preset extends the theme with system fonts, and with a width that `border-hairline` would set on
    // all four sides. Only another extension overrides those.
    extend: {
      fontFamily: Object.fromEntries(Object.entries(fonts).map(([name, face]) => [name, [face]])),
      borderWidth: { hairline: undefined as never },
    },
  },
} satisfies Config;
