/** The Calculator, an order's linked section and a stock size can each be in use at once. */
const KEPT = 4;

/**
 * Gives the same object for the same key. Typing a billet size then costs no geometry, and the views can
 * tell by identity that the section is unchanged.
 */
export function rememberRecent<Value>(): (key: unknown[], make: () => Value) => Value {
  let recent: { key: unknown[]; value: Value }[] = [];
  return (key, make) => {
    const found = recent.find((entry) => entry.key.every((part, i) => part === key[i])) ?? { key, value: make() };
    recent = [found, ...recent.filter((entry) => entry !== found)].slice(0, KEPT);
    return found.value;
  };
}
