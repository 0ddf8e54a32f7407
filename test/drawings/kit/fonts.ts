import { createRequire } from 'node:module';
import { type Font, loadSync } from 'opentype.js';

/** Lettering is drawn as paths from these files, so no installed font has a say. */
const FILES = {
  sans: 'inter/400Regular/Inter_400Regular.ttf',
  grotesque: 'arimo/400Regular/Arimo_400Regular.ttf',
  italic: 'arimo/400Regular_Italic/Arimo_400Regular_Italic.ttf',
  serif: 'tinos/400Regular/Tinos_400Regular.ttf',
  geometric: 'questrial/400Regular/Questrial_400Regular.ttf',
  narrow: 'roboto-condensed/400Regular/RobotoCondensed_400Regular.ttf',
  plotter: 'jetbrains-mono/200ExtraLight/JetBrainsMono_200ExtraLight.ttf',
  hand: 'patrick-hand/400Regular/PatrickHand_400Regular.ttf',
};

export type FontName = keyof typeof FILES;
export const FONT_NAMES = Object.keys(FILES) as FontName[];

const loaded: Partial<Record<FontName, Font>> = {};

export function fontNamed(name: FontName): Font {
  return (loaded[name] ??= loadSync(createRequire(__filename).resolve(`@expo-google-fonts/${FILES[name]}`)));
}
