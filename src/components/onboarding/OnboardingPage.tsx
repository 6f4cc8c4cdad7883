import { router, useFocusEffect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Column, Pinned, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/i18n';
import { announce } from '@/services/screenReader';

interface OnboardingPageProps {
  name: 'you' | 'body' | 'goal' | 'diet' | 'dislikes' | 'result';
  counter?: string;
  progress: number;
  nextLabel: string;
  /** Stands above the buttons. */
  problem?: ReactNode;
  onBack?: () => void;
  onNext: () => void;
  children: ReactNode;
}

export function OnboardingPage({
  name,
  counter,
  progress,
  nextLabel,
  problem,
  onBack,
  onNext,
  children,
}: OnboardingPageProps): ReactNode {
  const t = useWording();
  const title = t(`onboarding.${name}.title`);
  useEffect(() => announce(title), [title]);

  // Android's own Back goes a step back, where it would close the app and lose the answers.
  useFocusEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    }).remove;
  });

  const header = (
    <Column gap="small">
      <Pinned>
        <Row wrap spread>
          <Text variant="small" strong color="quiet">
            {counter}
          </Text>
          <Button
            pill
            kind="secondary"
            icon="help-circle-outline"
            label={t('common.help')}
            onPress={() => router.push('/support')}
          />
        </Row>
      </Pinned>
      <Text variant="title" level={1}>
        {title}
      </Text>
      <Text color="quiet">{t(`onboarding.${name}.lead`)}</Text>
      <Bar share={progress} color="spruce" height={6} />
    </Column>
  );
  const footer = (
    <>
      {problem}
      <Row>
        {onBack && <Button grow kind="secondary" label={t('common.back')} onPress={onBack} />}
        <Button label={nextLabel} onPress={onNext} style={{ flexGrow: 4 }} />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
