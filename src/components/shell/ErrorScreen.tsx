import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useWording } from '@/i18n';
import { crashReports } from '@/services/crashReports';
import { READING_WIDTH, SPACE } from '@/theme/tokens';

import { LookProvider } from './LookProvider';

/** It doesn't use Screen, which reads the stored rows and the navigator: either may be what failed. */
function Apology({ error, retry, children }: ErrorBoundaryProps & { children?: ReactNode }): ReactNode {
  const t = useWording();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => crashReports.record(error), [error]);
  return (
    <ScrollView
      role="main"
      style={{ marginTop: top, marginBottom: bottom }}
      contentContainerStyle={{ alignSelf: 'center', width: '100%', maxWidth: READING_WIDTH, padding: SPACE.large }}
    >
      <EmptyState icon="construct-outline" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.retry')} onPress={retry} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}

/** Takes the place of one screen. The rest of the app keeps running, and syncing. */
export function ScreenError(props: ErrorBoundaryProps): ReactNode {
  const t = useWording();
  const goHome = (): void => {
    router.dismissTo('/');
    void props.retry();
  };
  return (
    <Apology {...props}>
      <Button kind="secondary" label={t('common.notFound.home')} onPress={goHome} />
      <Button kind="secondary" label={t('common.help')} onPress={() => router.push('/support')} />
    </Apology>
  );
}

/** Takes the place of the whole app, when a layout fails. */
export function AppError(props: ErrorBoundaryProps): ReactNode {
  return (
    <LookProvider>
      <Apology {...props} />
    </LookProvider>
  );
}
