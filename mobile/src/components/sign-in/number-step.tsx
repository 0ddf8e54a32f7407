import { normalisePhone } from '@billetwise/core';
import { getLocales } from 'expo-localization';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { useState, type ReactNode } from 'react';
import { Field } from '@/components/patterns/field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { countryOf } from '@/lib/countries';
import { CountryPicker } from './country-picker';

interface Props {
  /** A number to start from, in E.164. */
  lastPhone?: string;
  busy: boolean;
  onSend: (phone: string) => void;
}

export function NumberStep({ lastPhone = '', busy, onSend }: Props): ReactNode {
  const last = parsePhoneNumberFromString(lastPhone);
  const [country, setCountry] = useState(() =>
    countryOf(last?.country, ...getLocales().map((locale) => locale.regionCode)),
  );
  const [typed, setTyped] = useState<string>(last?.nationalNumber ?? '');
  const [tried, setTried] = useState(false);
  const phone = normalisePhone(typed, country.code);

  function submit(): void {
    setTried(true);
    if (phone && !busy) onSend(phone);
  }

  return (
    <>
      <Text tone="quiet">We send a one-time code to your mobile by SMS. There is no password.</Text>
      <CountryPicker value={country} onChange={setCountry} />
      <Field
        mono
        label="Mobile number"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="tel"
        autoComplete="tel"
        error={
          tried && !phone ? `Enter a whole mobile number for ${country.name}, or choose another country.` : undefined
        }
      />
      <Button label="Send code" variant="primary" busy={busy} onPress={submit} />
    </>
  );
}
