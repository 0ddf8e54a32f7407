import { addMetal, chargeModel, chooseTarget, metalOfAlloy, type ChargeInputs } from '@billetwise/core';
import { grade, GRADES } from '../grades/table';
import { typed } from './support';

/** Pure metals, and small lots of cheaper scrap, so that many of them run out and each limit is tight. */
export function yard(metals: number): ChargeInputs {
  const start = chooseTarget(chargeModel.blank('mm'), grade('CW614N'));
  const lots = metals - start.metals.length;
  const scraps = Array.from({ length: lots }, (_, lot) =>
    metalOfAlloy(GRADES[Math.floor((lot * GRADES.length) / lots)]),
  );
  const terms = scraps.flatMap(({ id }, lot) => [
    [`price:${id}`, 380 + ((lot * 37) % 200)],
    [`most:${id}`, 40 + ((lot * 53) % 160)],
  ]);
  const rest = { heatKg: 1000, 'price:Cu': 800, 'price:Zn': 260, 'price:Pb': 190, 'burnOff:Zn': 2, currency: 'INR' };
  return typed(scraps.reduce(addMetal, start), { ...Object.fromEntries(terms), ...rest });
}
