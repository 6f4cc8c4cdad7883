import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { LegalLinks } from '@/components/paywall/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { confirmAccount, startAccount, type Credentials } from '@/hooks/accountCalls';
import { useServerAction } from '@/hooks/serverAction';
import { useWording } from '@/i18n';

import { CodeStep } from './CodeStep';
import { EmailField, PasswordField } from './CredentialFields';

export function CreateAccountScreen(): ReactNode {
  const t = useWording();
  const { busy, failure, run } = useServerAction();
  const [unconfirmed, setUnconfirmed] = useState<Credentials | null>(null);
  const { control, handleSubmit } = useForm<Credentials>({ defaultValues: { email: '', password: '' } });
  const submit = handleSubmit((credentials) =>
    run(async () => {
      if ((await startAccount(credentials)) === 'needsCode') setUnconfirmed(credentials);
    }),
  );
  return (
    <Screen title={t('auth.create')}>
      {unconfirmed ? (
        <CodeStep
          lead={t('auth.code.confirmSent', { email: unconfirmed.email.trim() })}
          submitLabel={t('auth.code.confirm')}
          onSubmit={(code) => confirmAccount(unconfirmed, code)}
          onSendAgain={() => startAccount(unconfirmed)}
          onChangeEmail={() => setUnconfirmed(null)}
        />
      ) : (
        <>
          <EmailField control={control} onSubmit={submit} />
          <PasswordField use="new" control={control} onSubmit={submit} />
          {failure && <Banner tone="error" message={failure} />}
          <Button label={t('auth.createButton')} busy={busy} onPress={submit} />
          <LegalLinks />
        </>
      )}
    </Screen>
  );
}
