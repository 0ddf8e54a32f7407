import { LIMITS, toAscii } from '@billetwise/core';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import { useState, type ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { Field } from '@/components/patterns/field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useBackKey } from '@/hooks/use-back-key';
import { formatWait } from '@/hooks/use-countdown';
import type { SignIn } from './use-sign-in';

const WHOLE_CODE = new RegExp(`\\b\\d{${LIMITS.codeDigits}}\\b`);

/** The code in whatever was typed or pasted: "123 456", or the whole message. */
function codeIn(text: string): string {
  const plain = toAscii(text);
  return WHOLE_CODE.exec(plain)?.[0] ?? plain.replace(/\D/g, '').slice(0, LIMITS.codeDigits);
}

export function CodeStep({ phone, flow }: { phone: string; flow: SignIn }): ReactNode {
  const { busy, locked, resendInSec, wrong } = flow;
  const [code, setCode] = useState('');
  useBackKey(flow.changeNumber);

  function enter(text: string): void {
    const entered = codeIn(text);
    setCode(entered);
    if (entered.length === LIMITS.codeDigits && !locked) void flow.verify(phone, entered);
  }

  function resend(): void {
    setCode('');
    void flow.send(phone);
  }

  return (
    <>
      <Text tone="quiet">
        Enter the {LIMITS.codeDigits} digits sent to <Text variant="strong">{formatIncompletePhoneNumber(phone)}</Text>.
      </Text>
      <Field
        mono
        autoFocus
        label="Code"
        value={code}
        onChangeText={enter}
        inputMode="numeric"
        autoComplete="one-time-code"
        readOnly={locked}
        error={wrong?.message}
      />
      <Button
        label="Verify"
        variant="primary"
        busy={busy}
        disabled={locked || code.length < LIMITS.codeDigits}
        onPress={() => enter(code)}
      />
      <Columns>
        <Button label="Change number" variant="ghost" onPress={flow.changeNumber} />
        <Button
          label={resendInSec > 0 && !locked ? `Resend in ${formatWait(resendInSec)}` : 'Resend code'}
          variant="ghost"
          disabled={busy || locked || resendInSec > 0}
          onPress={resend}
        />
      </Columns>
    </>
  );
}
