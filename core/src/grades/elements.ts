/** Hydrogen to uranium, since an analyser reports whatever its library holds. */
const SYMBOLS = `H He Li Be B C N O F Ne Na Mg Al Si P S Cl Ar K Ca Sc Ti V Cr Mn Fe Co Ni Cu Zn Ga Ge As Se Br Kr
  Rb Sr Y Zr Nb Mo Tc Ru Rh Pd Ag Cd In Sn Sb Te I Xe Cs Ba La Ce Pr Nd Pm Sm Eu Gd Tb Dy Ho Er Tm Yb Lu Hf Ta W Re
  Os Ir Pt Au Hg Tl Pb Bi Po At Rn Fr Ra Ac Th Pa U`.split(/\s+/);

/** The elements met in copper alloys, commonest first, each with its name and then other spellings. */
const NAMES: Record<string, string[]> = {
  Cu: ['Copper'],
  Zn: ['Zinc'],
  Pb: ['Lead'],
  Sn: ['Tin'],
  Fe: ['Iron'],
  Ni: ['Nickel'],
  Al: ['Aluminium', 'Aluminum'],
  Mn: ['Manganese'],
  Si: ['Silicon'],
  P: ['Phosphorus', 'Phosphorous'],
  As: ['Arsenic'],
  Sb: ['Antimony'],
  Bi: ['Bismuth'],
  S: ['Sulphur', 'Sulfur'],
  Cd: ['Cadmium'],
  Ag: ['Silver'],
  Co: ['Cobalt'],
  Cr: ['Chromium'],
  Mg: ['Magnesium'],
  Be: ['Beryllium'],
  Te: ['Tellurium'],
  Se: ['Selenium'],
  Zr: ['Zirconium'],
  O: ['Oxygen'],
  C: ['Carbon'],
  B: ['Boron'],
  Ti: ['Titanium'],
  Nb: ['Niobium'],
  Mo: ['Molybdenum'],
  Au: ['Gold'],
};

export const ELEMENT_SYMBOLS: readonly string[] = [...new Set([...Object.keys(NAMES), ...SYMBOLS])];

const BY_WORD = new Map(
  SYMBOLS.flatMap((symbol) => [symbol, ...(NAMES[symbol] ?? [])].map((word) => [word.toLowerCase(), symbol] as const)),
);

/** The symbol that a symbol or a name stands for, in any letter case. */
export function findElement(word: string): string | undefined {
  return BY_WORD.get(word.trim().toLowerCase());
}

/** Only the elements met in copper alloys have one. */
export function elementName(symbol: string): string | undefined {
  return NAMES[symbol]?.[0];
}

/** The symbols that start with the text, or whose names do. An exact symbol comes first. */
export function searchElements(text: string): string[] {
  const start = text.trim().toLowerCase();
  const starting = ELEMENT_SYMBOLS.filter((symbol) =>
    [symbol, ...(NAMES[symbol] ?? [])].some((word) => word.toLowerCase().startsWith(start)),
  );
  return [...new Set([findElement(text) ?? [], starting].flat())];
}
