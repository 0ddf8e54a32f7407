import { chargeModel, quoteModel, setEntry } from '@billetwise/core';
import { countries, type TCountryCode } from 'countries-list';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { useEffect, type ReactNode } from 'react';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { useDrafts } from '@/providers/drafts';
import { useUser } from '@/providers/session';

/** The account's number tells its country better than the phone's language, which is often US English anywhere. */
function homeCurrency(phone: string): string {
  return countries[parsePhoneNumberFromString(phone)?.country as TCountryCode]?.currency[0] ?? '';
}

/** Gives a worksheet that has no currency the one in use elsewhere, or else that of the user's country. */
export function useStartingCurrency(): void {
  const sheet = useWorksheet();
  const drafts = useDrafts();
  const { phone } = useUser();
  const unset = useWatch(sheet, ({ inputs }) => inputs.rawEntries.currency === undefined);
  useEffect(() => {
    if (!unset) return;
    const inUse = [drafts.of(quoteModel), drafts.of(chargeModel)]
      .map((other) => other.getState().inputs.rawEntries.currency)
      .find(Boolean);
    const draft = sheet.getState();
    sheet.replace({ ...draft, inputs: setEntry(draft.inputs, 'currency', inUse ?? homeCurrency(phone)) });
  }, [unset, sheet, drafts, phone]);
}

export function CurrencyField(): ReactNode {
  return (
    <EntryField
      field="currency"
      label="Currency"
      inputMode="text"
      autoCapitalize="characters"
      maxLength={4}
      selectTextOnFocus
    />
  );
}
