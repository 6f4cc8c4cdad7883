import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { LONGEST_SEARCH, type InboxList, type InboxPage } from '@/domain/support/inbox';
import { THREAD_STATUSES } from '@/domain/support/thread';
import { usePastFirstFrame } from '@/hooks/firstFrame';
import { useInbox } from '@/hooks/inbox/inbox';
import { useWording } from '@/i18n';
import { formatNumber } from '@/i18n/format';

import { FetchNotice } from './FetchNotice';
import { ThreadRow } from './ThreadRow';

const FIRST_THREADS = 4;

interface ThreadListProps {
  selectedId?: string;
  onOpen: (threadId: string) => void;
}

function ThreadRows({
  page,
  selectedId,
  onOpen,
  onMore,
}: ThreadListProps & { page: InboxPage; onMore: () => void }): ReactNode {
  const t = useWording();
  const whole = usePastFirstFrame();
  return (
    <>
      {(whole ? page.threads : page.threads.slice(0, FIRST_THREADS)).map((thread) => (
        <ThreadRow key={thread.id} thread={thread} selected={thread.id === selectedId} onOpen={onOpen} />
      ))}
      {whole && page.next ? <Button kind="secondary" label={t('inbox.more')} onPress={onMore} /> : null}
    </>
  );
}

export function ThreadList({ selectedId, onOpen }: ThreadListProps): ReactNode {
  const t = useWording();
  const [list, setList] = useState<InboxList>('open');
  const [search, setSearch] = useState('');
  const inbox = useInbox(list, search);
  // The counts hold for every list, so they stay in place while another one loads.
  const [counts, setCounts] = useState(inbox.data?.counts);
  if (inbox.data && inbox.data.counts !== counts) setCounts(inbox.data.counts);

  const shown = search.trim() ? 'search' : list;
  const showList = (chosen: InboxList): void => {
    setList(chosen);
    setSearch('');
  };
  const options = THREAD_STATUSES.map((value) => ({ value, label: t(`inbox.status.${value}`) }));
  return (
    <Column>
      {counts && counts.open > 0 && (
        <Text variant="small" color="quiet">
          {t('inbox.openCount', { count: counts.open, amount: formatNumber(counts.open) })}
        </Text>
      )}
      {counts && counts.urgent > 0 && (
        <Banner tone="attention" message={t('inbox.urgent.count', { count: counts.urgent })}>
          <Button
            pill
            kind="secondary"
            label={t(shown === 'urgent' ? 'inbox.urgent.showAll' : 'inbox.urgent.show')}
            onPress={() => showList(shown === 'urgent' ? 'open' : 'urgent')}
          />
        </Banner>
      )}
      <ChipChoice<InboxList>
        label={t('inbox.lists')}
        options={options}
        value={shown === 'search' ? undefined : shown}
        onChange={showList}
      />
      <Field
        label={t('inbox.search')}
        value={search}
        onChangeText={setSearch}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <FetchNotice {...inbox} />
      {inbox.data?.threads.length === 0 && (
        <EmptyState
          icon="file-tray-outline"
          title={t(`inbox.empty.${shown}.title`)}
          message={t(`inbox.empty.${shown}.message`)}
        />
      )}
      {inbox.data && <ThreadRows page={inbox.data} selectedId={selectedId} onOpen={onOpen} onMore={inbox.showMore} />}
    </Column>
  );
}
