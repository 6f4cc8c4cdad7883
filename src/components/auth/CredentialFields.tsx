import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/Layout';
import { emailSchema, newPasswordSchema, PASSWORD_LENGTH } from '@/domain/accounts/account';
import type { Credentials } from '@/hooks/accountCalls';
import { useWording } from '@/i18n';

interface CredentialFieldProps {
  control: Control<Credentials>;
  onSubmit: () => void;
}

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'go' } as const;

export function EmailField({ control, onSubmit }: CredentialFieldProps): ReactNode {
  const t = useWording();
  const validate = (email: string): true | string => emailSchema.safeParse(email).success || t('auth.badEmail');
  return (
    <FormField
      control={control}
      name="email"
      rules={{ validate }}
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      onSubmitEditing={onSubmit}
      {...AS_TYPED}
    />
  );
}

export function PasswordField({
  control,
  onSubmit,
  use,
}: CredentialFieldProps & { use: 'current' | 'new' | 'optionalNew' }): ReactNode {
  const t = useWording();
  const [shown, setShown] = useState(false);
  const validate = (password: string): true | string => {
    if (use === 'current') return password !== '' || t('auth.noPassword');
    const leftOut = use === 'optionalNew' && password === '';
    return leftOut || newPasswordSchema.safeParse(password).success || t('auth.passwordRule', PASSWORD_LENGTH);
  };
  return (
    <Column gap="small">
      <FormField
        control={control}
        name="password"
        rules={{ validate }}
        label={t(use === 'optionalNew' ? 'auth.code.newPassword' : 'auth.password')}
        hint={use === 'current' ? undefined : t('auth.passwordHint', PASSWORD_LENGTH)}
        secureTextEntry={!shown}
        autoComplete={use === 'current' ? 'current-password' : 'new-password'}
        onSubmitEditing={onSubmit}
        {...AS_TYPED}
      />
      <Row>
        <Chip label={t('auth.showTyped')} selected={shown} onPress={() => setShown(!shown)} />
      </Row>
    </Column>
  );
}
