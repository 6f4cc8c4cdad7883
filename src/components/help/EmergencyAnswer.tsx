import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonKind } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/i18n';

function CallButton({ number, kind }: { number: string; kind: ButtonKind }): ReactNode {
  const t = useWording();
  const [failed, setFailed] = useState(false);
  return (
    <>
      <Button
        kind={kind}
        icon="call"
        label={t('help.call', { number })}
        onPress={() => Linking.openURL(`tel:${number}`).catch(() => setFailed(true))}
      />
      {failed && <Banner tone="error" message={t('help.callFailed', { number })} />}
    </>
  );
}

/** The call comes first: in large type, the guidance is several screens long. */
export function EmergencyAnswer({ guidance }: { guidance: string }): ReactNode {
  return (
    <Column>
      <CallButton number="911" kind="primary" />
      {guidance.split('\n').map((paragraph) => (
        <Text key={paragraph} strong>
          {paragraph}
        </Text>
      ))}
      <CallButton number="988" kind="secondary" />
    </Column>
  );
}
