import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Keyboard, Platform, type TextStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { usePhotoUpload } from '@/hooks/photoUpload';
import { useDraft } from '@/hooks/support/draft';
import { useShortOfRoom } from '@/hooks/support/keyboard';
import { useWording } from '@/i18n';
import { stylesFrom } from '@/theme/look';
import { LEAST_TARGET, SPACE } from '@/theme/tokens';

interface ComposerProps {
  threadId: string;
  label: string;
  /** Further buttons, between Photo and Send. */
  children?: ReactNode;
}

/** The draft of a thread's next message. Put it inside `Pinned`. */
export function Composer({ threadId, label, children }: ComposerProps): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const draft = useDraft(threadId);
  const photoUri = usePhotoUpload(draft.photo_id)?.localUri;
  const shortOfRoom = useShortOfRoom();
  const send = (): void => {
    // The answer needs the room that the keyboard takes.
    if (draft.send() && Platform.OS !== 'web') Keyboard.dismiss();
  };
  return (
    <Column gap="small">
      <Field
        multiline
        label={label}
        value={draft.text}
        onChangeText={draft.setText}
        error={draft.problem}
        inputStyle={[styles.input, shortOfRoom && styles.shortInput]}
      />
      <Row wrap>
        {draft.photo_id ? (
          <>
            <Image
              source={photoUri}
              accessible
              accessibilityLabel={t('support.photo.attached')}
              cachePolicy="none"
              style={styles.photo}
            />
            <Button pill kind="secondary" label={t('support.photo.remove')} onPress={draft.removePhoto} />
          </>
        ) : (
          <Button
            pill
            kind="secondary"
            icon="image-outline"
            label={t('support.photo.name')}
            spokenLabel={t('support.photo.add')}
            onPress={draft.addPhoto}
          />
        )}
        {children}
        <Button pill grow icon="send" label={t('support.draft.send')} onPress={send} />
      </Row>
    </Column>
  );
}

const useStyles = stylesFrom(({ colors, textScale }) => ({
  // A phone's input grows with its text by itself. A browser's needs telling.
  input: {
    minHeight: 56,
    maxHeight: 130 * textScale,
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  shortInput: { maxHeight: 84 },
  photo: { width: LEAST_TARGET, height: LEAST_TARGET, borderRadius: SPACE.small, backgroundColor: colors.nested },
}));
