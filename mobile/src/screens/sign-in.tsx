import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/patterns/notice';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { CodeStep } from '@/components/sign-in/code-step';
import { NumberStep } from '@/components/sign-in/number-step';
import { useSignIn } from '@/components/sign-in/use-sign-in';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { APP_NAME } from '@/lib/brand';
import { useSession } from '@/providers/session';

export default function SignInScreen(): ReactNode {
  const { notice, lastPhone } = useSession();
  const flow = useSignIn();
  const { phone, trouble } = flow;
  const [triedPhone, setTriedPhone] = useState(lastPhone);

  function send(to: string): void {
    setTriedPhone(to);
    void flow.send(to);
  }

  return (
    <ScrollBody>
      <View role="main" className="w-full max-w-[420px] grow justify-center gap-3 self-center pb-8">
        <View className="items-center gap-1 pb-4">
          <BrandMark size={72} />
          <Text role="heading" aria-level={1} variant="title">
            {APP_NAME}
          </Text>
          <Text tone="quiet" className="text-center">
            Sections, heats and grades for brass and copper
          </Text>
        </View>
        {notice ? <Notice tone="warning" text={notice} /> : null}
        <Panel title="Sign in">
          {phone ? (
            <CodeStep phone={phone} flow={flow} />
          ) : (
            <NumberStep lastPhone={triedPhone} busy={flow.busy} onSend={send} />
          )}
          {trouble && (
            <Notice tone="error" text={trouble.text}>
              {trouble.retry && <Button label="Retry" onPress={trouble.retry} />}
            </Notice>
          )}
        </Panel>
      </View>
    </ScrollBody>
  );
}
