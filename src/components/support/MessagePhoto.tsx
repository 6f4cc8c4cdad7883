import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import type { ChatLine } from '@/domain/support/conversation';
import { usePhotoSource } from '@/hooks/support/sentPhoto';
import { useWording } from '@/i18n';
import { stylesFrom } from '@/theme/look';
import { CORNER } from '@/theme/tokens';

const ENLARGED_SHARE = 0.65;

export function MessagePhoto({ line, from }: { line: ChatLine; from: string }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const source = usePhotoSource(line);
  const [state, setState] = useState<'small' | 'large' | 'failed'>('small');
  if (state === 'failed')
    return (
      <Button
        kind="secondary"
        icon="image-outline"
        label={t('support.photo.notLoaded')}
        onPress={() => setState('small')}
      />
    );

  // Memory only: a copy on disk would outlast the account.
  const picture = { source, cachePolicy: 'memory', contentFit: 'contain', onError: () => setState('failed') } as const;
  return (
    <>
      <Tappable label={t('support.photo.enlarge', { from })} onPress={() => setState('large')}>
        <Image {...picture} accessibilityLabel="" style={styles.small} />
      </Tappable>
      {state === 'large' && (
        <Sheet title={t('support.photo.name')} onClose={() => setState('small')}>
          <Image
            {...picture}
            accessibilityLabel={t('support.photo.name')}
            style={{ height: height * ENLARGED_SHARE }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  small: { width: 240, maxWidth: '100%', height: 200, borderRadius: CORNER.control, backgroundColor: colors.nested },
}));
