import { useState, type ReactNode } from 'react';
import { PickerButton } from '@/components/patterns/picker-button';
import { Row } from '@/components/patterns/row';
import { Sheet } from '@/components/patterns/sheet';
import { SheetList } from '@/components/patterns/sheet-list';
import { Text } from '@/components/ui/text';
import { searchCountries, type Country } from '@/lib/countries';

export function CountryPicker({
  value,
  onChange,
}: {
  value: Country;
  onChange: (country: Country) => void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const choose = (country: Country): void => {
    onChange(country);
    setOpen(false);
  };
  return (
    <>
      <PickerButton label="Country" value={value.name} aside={value.prefix} onPress={() => setOpen(true)} />
      <Sheet tall open={open} title="Country" onClose={() => setOpen(false)}>
        <SheetList
          searchLabel="Search countries"
          search={searchCountries}
          keyOf={({ code }) => code}
          emptyHint="Try the country’s English name or its dialling code."
          renderRow={(country) => (
            <Row
              title={country.name}
              chosen={country === value}
              trailing={
                <Text variant="mono" tone="quiet">
                  {country.prefix}
                </Text>
              }
              onPress={() => choose(country)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
