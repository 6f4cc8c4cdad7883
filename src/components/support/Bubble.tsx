import type { ReactNode } from 'react';

import { AutomaticAnswer } from '@/components/help/AutomaticAnswer';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { FieldError } from '@/components/ui/FieldError';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ChatLine, Delivery } from '@/domain/support/conversation';
import type { Side } from '@/domain/support/thread';
import { usePhotoUpload } from '@/hooks/photoUpload';
import { useWording } from '@/i18n';
import { senderName } from '@/i18n/supportFormat';
import { takeBack } from '@/stores/support/drafts';
import { useSupportStore } from '@/stores/support/state';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { MessagePhoto } from './MessagePhoto';

const DELIVERY_ICONS: Record<Delivery, IconName> = {
  sending: 'time-outline',
  sent: 'checkmark',
  seen: 'checkmark-done',
  refused: 'close',
};

function DeliveryNote({ delivery, unsent }: Pick<ChatLine, 'unsent'> & { delivery: Delivery }): ReactNode {
  const t = useWording();
  const stalled = useSupportStore((state) => state.stalled);
  // Until its photo is up, a message has surely not reached the server, and holds back those after it.
  const stuckOnPhoto = usePhotoUpload(unsent?.photo_id ?? null)?.url === null && stalled;
  return (
    <>
      <Row gap="tiny">
        <Icon name={DELIVERY_ICONS[delivery]} color="quiet" size={20} />
        <Text variant="small" color="quiet">
          {t(`support.delivery.${delivery}`)}
        </Text>
      </Row>
      {unsent?.refusal ? <FieldError message={unsent.refusal} /> : null}
      {unsent && (delivery === 'refused' || stuckOnPhoto) && (
        <Button pill kind="secondary" label={t('support.takeBack')} onPress={() => takeBack(unsent)} />
      )}
    </>
  );
}

/** An agent knows the articles, and needs the room for what the member wrote. */
function FoldedAnswer({ topic, text }: ChatLine): ReactNode {
  const t = useWording();
  const styles = useStyles();
  return (
    <Column style={styles.message}>
      <Disclosure label={t('inbox.automatic', { topic: topic?.replace(/-/g, ' ') ?? t('inbox.unsure') })}>
        <Text variant="small" color="quiet">
          {text}
        </Text>
      </Disclosure>
    </Column>
  );
}

/** One message. `side` is the reader's, whose own messages stand at the right. */
export function Bubble({ line, side }: { line: ChatLine; side: Side }): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const styles = useStyles();
  const { sender, text, topic, nearest, delivery, unsent } = line;
  const own = sender === side;
  const from = senderName(line, side);
  // The member needs no label on their own words, though a screen reader does.
  const labelled = !own || side === 'agent';
  const automatic = sender === 'auto';
  if (automatic && side === 'agent') return <FoldedAnswer {...line} />;
  return (
    <Column
      gap="tiny"
      testID={`message-${sender}`}
      style={[styles.message, own && styles.ownMessage, automatic && styles.whole]}
    >
      <Column
        gap="small"
        style={[
          styles.bubble,
          own ? styles.own : styles.other,
          topic === 'urgent' && styles.urgent,
          automatic && styles.whole,
        ]}
      >
        {labelled && (
          <Row>
            {!own && !cramped && <Icon name={sender === 'auto' ? 'flash-outline' : 'person-circle-outline'} />}
            <Text variant="small" strong color={own ? 'onSpruce' : 'spruce'}>
              {from}
            </Text>
          </Row>
        )}
        {Boolean(line.attachment_url ?? unsent?.photo_id) && <MessagePhoto line={line} from={from} />}
        {automatic ? (
          <AutomaticAnswer text={text} topic={topic} nearest={nearest} />
        ) : text ? (
          <Text
            selectable
            color={own ? 'onSpruce' : 'text'}
            accessibilityLabel={labelled ? undefined : t('support.arrived', { from, text })}
          >
            {text}
          </Text>
        ) : null}
      </Column>
      {delivery && <DeliveryNote delivery={delivery} unsent={unsent} />}
    </Column>
  );
}

const useStyles = stylesFrom(({ colors, cramped }) => ({
  message: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    maxWidth: cramped ? '100%' : '88%',
    marginTop: SPACE.medium,
  },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  whole: { width: '100%', maxWidth: '100%' },
  bubble: {
    maxWidth: '100%',
    paddingVertical: SPACE.medium,
    paddingHorizontal: cramped ? SPACE.medium : SPACE.large,
    borderRadius: CORNER.card,
    borderWidth: 1,
  },
  own: { backgroundColor: colors.spruce, borderColor: colors.spruce, borderBottomRightRadius: SPACE.tiny },
  other: { backgroundColor: colors.card, borderColor: colors.controlOutline, borderBottomLeftRadius: SPACE.tiny },
  urgent: { borderWidth: 3, borderColor: colors.amber },
}));
