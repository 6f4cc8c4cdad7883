import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { TextSizeButton } from '@/components/meals/TextSizeButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FoodDrawing } from '@/components/ui/FoodPicture';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { signInWithPassword, type Credentials } from '@/hooks/accountCalls';
import { useServerAction } from '@/hooks/serverAction';
import { useServerConfig, useSession } from '@/hooks/session';
import { useWording } from '@/i18n';

import { EmailField, PasswordField } from './CredentialFields';

const WELCOME_FOODS = ['salad', 'fish', 'avocado', 'oatmeal'];

export function SignInScreen(): ReactNode {
  const t = useWording();
  const { ended } = useSession();
  const demo = useServerConfig()?.demo;
  const { busy, failure, run } = useServerAction();
  const { control, handleSubmit } = useForm<Credentials>({
    defaultValues: { email: ended?.reason === 'expired' ? ended.email : '', password: '' },
  });
  const submit = handleSubmit((credentials) => run(() => signInWithPassword(credentials)));

  const welcome = (
    <SummaryCard>
      <Row>
        {WELCOME_FOODS.map((name) => (
          <FoodDrawing key={name} name={name} size={44} />
        ))}
      </Row>
      <Column gap="tiny">
        <Text variant="title" level={1} color="onSummary">
          {t('common.appName')}
        </Text>
        <Text color="onSummary">{t('auth.tagline')}</Text>
      </Column>
    </SummaryCard>
  );
  return (
    <Screen header={welcome}>
      {ended && <Banner message={t(`auth.ended.${ended.reason}`)} />}
      <Button icon="person-add-outline" label={t('auth.create')} onPress={() => router.push('/create-account')} />
      <Row>
        <TextSizeButton />
      </Row>
      <Card title={t('auth.signInHeading')}>
        <EmailField control={control} onSubmit={submit} />
        <PasswordField use="current" control={control} onSubmit={submit} />
        {failure && <Banner tone="error" message={failure} />}
        <Button label={t('auth.signIn')} busy={busy} onPress={submit} />
        <Text variant="small" color="quiet" centered>
          {t('auth.forgot')}
        </Text>
        <Button kind="secondary" icon="mail-outline" label={t('auth.useCode')} onPress={() => router.push('/code')} />
      </Card>
      {demo && <Banner message={t('auth.demo')} />}
      <Button
        kind="secondary"
        icon="help-circle-outline"
        label={t('common.help')}
        onPress={() => router.push('/help')}
      />
    </Screen>
  );
}
