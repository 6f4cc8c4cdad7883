import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { requestCode, signInWithCode, type Credentials } from '@/hooks/accountCalls';
import { useServerAction } from '@/hooks/serverAction';
import { useWording } from '@/i18n';

import { CodeStep } from './CodeStep';
import { EmailField, PasswordField } from './CredentialFields';

export function CodeSignInScreen(): ReactNode {
  const t = useWording();
  const { busy, failure, run } = useServerAction();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit, trigger, getValues } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
  });
  const send = async (): Promise<void> => {
    const email = getValues('email').trim();
    if (await trigger('email', { shouldFocus: true })) await run(() => requestCode(email).then(() => setSentTo(email)));
  };
  return (
    <Screen title={t('auth.code.title')}>
      {sentTo ? (
        <CodeStep
          lead={t('auth.code.sent', { email: sentTo })}
          submitLabel={t('auth.signIn')}
          onSubmit={(code) => handleSubmit(({ password }) => signInWithCode(sentTo, code, password))()}
          onSendAgain={() => requestCode(sentTo)}
          onChangeEmail={() => setSentTo(null)}
        >
          <PasswordField use="optionalNew" control={control} onSubmit={Keyboard.dismiss} />
        </CodeStep>
      ) : (
        <>
          <Text>{t('auth.code.lead')}</Text>
          <EmailField control={control} onSubmit={send} />
          {failure && <Banner tone="error" message={failure} />}
          <Button label={t('auth.code.send')} busy={busy} onPress={send} />
        </>
      )}
    </Screen>
  );
}
