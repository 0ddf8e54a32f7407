import { chargeField, chargeModel, type ChargeMetal } from '@billetwise/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SearchBox } from '@/components/patterns/search-box';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWorksheet } from '@/hooks/use-worksheet';
import { MetalRow } from './metal-row';

/** Every row on the page adds to the layout work of each keystroke. */
const PAGE_ROWS = 20;

export function MetalRows({ metals, hasLeast }: { metals: ChargeMetal[]; hasLeast: boolean }): ReactNode {
  const sheet = useWorksheet(chargeModel);
  const [query, setQuery] = useState('');
  const [rows, setRows] = useState(PAGE_ROWS);
  // Only these can be left off the page. A metal that is new, unpriced or refused always shows.
  const [complete] = useState(() => {
    const { inputs, outcome } = sheet.getState();
    const isRefused = (id: string): boolean =>
      (['price', 'least', 'most'] as const).some((kind) => outcome.problems[chargeField(kind, id)]);
    return new Set(metals.filter(({ id }) => inputs.rawEntries[chargeField('price', id)] && !isRefused(id)));
  });
  if (metals.length === 0) return null;

  const wanted = query.trim().toLowerCase();
  const found = metals.filter(({ name }) => name.toLowerCase().includes(wanted));
  const shown = found.filter((metal, place) => place < rows || !complete.has(metal));
  return (
    <>
      {metals.length > PAGE_ROWS || query ? (
        <SearchBox label="Find a metal" value={query} onChangeText={setQuery} />
      ) : null}
      <View className="-mx-3 -mt-3">
        {shown.map((metal) => (
          <MetalRow key={metal.id} metal={metal} hasLeast={hasLeast} />
        ))}
      </View>
      {found.length === 0 && <Text tone="quiet">No metal on hand has that name.</Text>}
      {shown.length < found.length && (
        <Button
          label={`Show more (${found.length - shown.length} left)`}
          variant="ghost"
          onPress={() => setRows(rows + PAGE_ROWS)}
        />
      )}
    </>
  );
}
