import { formatCounted, LIMITS } from '@billetwise/core';
import { useState } from 'react';
import { formatWait, useCountdown } from '@/hooks/use-countdown';
import type { ApiFailure } from '@/lib/api/client';
import { sendCode, verifyCode } from '@/lib/api/sign-in';
import { useSession } from '@/providers/session';

export interface Trouble {
  text: string;
  retry?: () => void;
}

export interface SignIn {
  /** The number that a code has gone to. */
  phone?: string;
  busy: boolean;
  trouble?: Trouble;
  /** The last code that was wrong, and what the server said of it. */
  wrong?: { code: string; message: string };
  locked: boolean;
  resendInSec: number;
  send(phone: string): Promise<void>;
  verify(phone: string, code: string): Promise<void>;
  changeNumber(): void;
}

/** After either of these refusals, a code that works may be on its way. */
const CODE_MAY_ARRIVE = ['resend_too_soon', 'sms_unconfirmed'];

export function useSignIn(): SignIn {
  const { signIn } = useSession();
  const [phone, setPhone] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<Trouble>();
  const [wrong, setWrong] = useState<SignIn['wrong']>();
  const [resendInSec, startResend] = useCountdown();
  const [lockedForSec, startLockout] = useCountdown();

  function clearMessages(): void {
    setTrouble(undefined);
    setWrong(undefined);
    startLockout(0);
  }

  function report(failure: ApiFailure, again: () => Promise<void>): void {
    if (failure.kind !== 'refused' || failure.status >= 500)
      setTrouble({ text: failure.message, retry: () => void again() });
    else if (failure.code === 'locked_out') startLockout(failure.retryAfterSec ?? LIMITS.lockoutSec);
    else setTrouble({ text: failure.message });
  }

  async function send(to: string): Promise<void> {
    clearMessages();
    setBusy(true);
    const result = await sendCode(to);
    setBusy(false);
    const refusal = !result.ok && result.kind === 'refused' ? result : undefined;
    if (!result.ok && !CODE_MAY_ARRIVE.includes(refusal?.code ?? '')) return report(result, () => send(to));
    if (refusal) setTrouble({ text: refusal.message });
    setPhone(to);
    startResend(refusal?.retryAfterSec ?? LIMITS.resendAfterSec);
  }

  async function verify(to: string, code: string): Promise<void> {
    // Sending the same wrong code again would only cost an attempt.
    if (busy || code === wrong?.code) return;
    clearMessages();
    setBusy(true);
    const result = await verifyCode(to, code);
    if (result.ok) {
      await signIn(result.data);
    } else if (result.kind === 'refused' && result.attemptsLeft !== undefined) {
      setWrong({ code, message: `Wrong code. ${formatCounted(result.attemptsLeft, 'attempt')} left.` });
    } else {
      report(result, () => verify(to, code));
    }
    setBusy(false);
  }

  function changeNumber(): void {
    clearMessages();
    setPhone(undefined);
  }

  const locked = lockedForSec > 0;
  const lockout = { text: `Too many wrong codes. Ask for a new one in ${formatWait(lockedForSec)}.` };
  return { phone, busy, trouble: locked ? lockout : trouble, wrong, locked, resendInSec, send, verify, changeNumber };
}
