import { formatPlain, isAbove, isBelow, setEntry } from '../numbers';
import { densityText } from '../tools/facts';
import { evaluateSection, evaluateSetup, withSectionMaterial, type OrderInputs } from './inputs';

/** Where the linked section and setup disagree, and the change that settles it. */
export interface LinkMismatch {
  warning: string;
  remedy: string;
  settled: OrderInputs;
}

function differ(a: number, b: number): boolean {
  return isAbove(a, b) || isBelow(a, b);
}

export function findMismatches(inputs: OrderInputs): LinkMismatch[] {
  const { section, setup } = inputs;
  if (!section || !setup) return [];
  const { density, discardPercent } = evaluateSection(section);
  const { density: heatDensity, losses } = evaluateSetup(setup).setup;
  const { material } = section.inputs;
  const mismatches: LinkMismatch[] = [];

  if (density && heatDensity && (material.ref?.id !== setup.inputs.material.ref?.id || differ(density, heatDensity))) {
    const metal = (name: string, value: number): string => `${name} at ${densityText(value)}`;
    mismatches.push({
      warning: `The materials differ: the section is ${metal(material.name, density)} and the foundry setup is ${metal(setup.inputs.material.name, heatDensity)}.`,
      remedy: 'Use the section’s material in both',
      settled: { ...inputs, setup: { ...setup, inputs: withSectionMaterial(setup.inputs, inputs) } },
    });
  }
  if (discardPercent !== undefined && losses && differ(discardPercent, losses.discardSkin)) {
    const percent = formatPlain(losses.discardSkin, 9);
    mismatches.push({
      warning: `Discard and skin is ${formatPlain(discardPercent)} % in the section and ${percent} % in the foundry setup. This plan uses ${percent} %.`,
      remedy: `Use ${percent} % in both`,
      settled: { ...inputs, section: { ...section, inputs: setEntry(section.inputs, 'discard', percent) } },
    });
  }
  return mismatches;
}
