import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { codeSchema } from '@/domain/accounts/account';
import { useServerAction } from '@/hooks/serverAction';
import { useServerConfig } from '@/hooks/session';
import { showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';

import { CodeCells } from './CodeCells';

interface CodeStepProps {
  lead: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onSendAgain: () => Promise<unknown>;
  onChangeEmail: () => void;
  children?: ReactNode;
}

/** Takes the mailed code, for signing in and for confirming a new address. */
export function CodeStep({
  lead,
  submitLabel,
  onSubmit,
  onSendAgain,
  onChangeEmail,
  children,
}: CodeStepProps): ReactNode {
  const t = useWording();
  const demo = useServerConfig()?.demo;
  const { busy, failure, run } = useServerAction();
  const [code, setCode] = useState('');
  const [tried, setTried] = useState(false);
  const complete = codeSchema.safeParse(code).success;
  const submit = (): void => {
    setTried(true);
    if (complete) void run(() => onSubmit(code));
  };
  const sendAgain = (): Promise<void> => onSendAgain().then(() => showNotice(t('auth.code.sentAgain')));
  return (
    <>
      <Text>{lead}</Text>
      {demo && <Banner message={t('auth.code.demo')} />}
      <CodeCells onChange={setCode} />
      {tried && !complete && <FieldError message={t('auth.code.incomplete')} />}
      {children}
      {failure && <Banner tone="error" message={failure} />}
      <Button label={submitLabel} busy={busy} onPress={submit} />
      <Button kind="secondary" label={t('auth.code.again')} onPress={() => run(sendAgain)} />
      <Button kind="quiet" label={t('auth.code.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
