import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { serverUrl } from '@/services/api';

import { BelowFold } from './BelowFold';

interface PhotoProps {
  url: string | null;
  fit?: ImageContentFit;
  /** Shows while there is no photo, or none can be loaded. */
  children: ReactNode;
}

/** A catalog's picture, filling a frame that has `position: 'relative'`. It starts to load after the first frame. */
export function Photo({ url, fit = 'cover', children }: PhotoProps): ReactNode {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <>
      {loadedUrl !== url && children}
      {url ? (
        <BelowFold>
          <Image
            alt=""
            source={serverUrl(url)}
            contentFit={fit}
            style={StyleSheet.absoluteFill}
            onLoad={() => setLoadedUrl(url)}
          />
        </BelowFold>
      ) : null}
    </>
  );
}
