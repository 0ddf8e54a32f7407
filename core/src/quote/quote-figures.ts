import { formatPercent, roundTo } from '../numbers';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';
import type { Goods } from './goods';
import { moneyFigure } from './money';

export function metalUsed({ metal }: Goods): Figure {
  return worked({ id: 'metalKg', label: 'Metal used', unit: 'kg', ...metal });
}

export function scrapWeight({ metal, finishedKg, goneKg }: Goods): Figure {
  const scrapKg = Math.max(0, roundTo(metal.value - finishedKg - goneKg, 8));
  return worked({
    id: 'scrapKg',
    label: 'Scrap',
    value: scrapKg,
    unit: 'kg',
    hint: `${formatPercent((100 * scrapKg) / metal.value)} % of the metal used`,
    words: `metal used − finished weight${goneKg ? ' − net loss' : ''}`,
    numbers: () => sums`${metal.value} kg − ${finishedKg} kg` + (goneKg ? sums` − ${goneKg} kg` : ''),
  });
}

export function grossCost(currency: string, metalKg: number, price: number): Figure {
  const numbers = (): string => sums`${metalKg} kg × ${price}`;
  return moneyFigure(
    { id: 'grossCost', label: 'Gross metal cost', value: metalKg * price, words: 'metal used × metal price', numbers },
    currency,
  );
}

export function scrapCredit(currency: string, scrapKg: number, price: number): Figure {
  const numbers = (): string => sums`${scrapKg} kg × ${price}`;
  return moneyFigure(
    { id: 'scrapCredit', label: 'Scrap credit', value: scrapKg * price, words: 'scrap × scrap price', numbers },
    currency,
  );
}

export function netCost(currency: string, gross: number, credit: number): Figure {
  const numbers = (): string => sums`${gross} − ${credit}`;
  return moneyFigure(
    {
      id: 'netCost',
      label: 'Net metal cost',
      value: gross - credit,
      words: 'gross metal cost − scrap credit',
      numbers,
    },
    currency,
  );
}

export function conversionCost(currency: string, per: 'kg' | 'piece', count: number, rate: number): Figure {
  const words = `${per === 'kg' ? 'finished weight' : 'pieces'} × conversion cost per ${per}`;
  const numbers = (): string => sums`${count} × ${rate}`;
  return moneyFigure({ id: 'conversionCost', label: 'Conversion', value: count * rate, words, numbers }, currency);
}
