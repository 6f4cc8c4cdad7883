import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useEntryPhoto } from '@/hooks/catalog/entryPhoto';
import { useWording } from '@/i18n';
import { serverUrl } from '@/services/api';
import { CORNER } from '@/theme/tokens';

export function PhotoCard(): ReactNode {
  const t = useWording();
  const { shown, sending, refusal, unreadable, choose, remove } = useEntryPhoto();
  return (
    <Card title={t('catalog.photo.title')}>
      {shown ? (
        <Image
          alt={t('catalog.photo.alt')}
          source={serverUrl(shown)}
          style={{ aspectRatio: 3 / 2, borderRadius: CORNER.control }}
        />
      ) : (
        <Text variant="small" color="quiet">
          {t('catalog.photo.none')}
        </Text>
      )}
      {sending && <Banner icon="cloud-upload-outline" message={t('catalog.photo.sending')} />}
      {refusal ? <Banner tone="error" message={refusal} /> : null}
      {unreadable && <Banner tone="error" message={t('catalog.photo.unreadable')} />}
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="image-outline"
          label={t(shown ? 'catalog.photo.replace' : 'catalog.photo.choose')}
          onPress={choose}
        />
        {shown ? <Button grow kind="quiet" label={t('catalog.photo.remove')} onPress={remove} /> : null}
      </Row>
    </Card>
  );
}
