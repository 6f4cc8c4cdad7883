import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { savedReplyFieldsSchema, type SavedReply } from '@/domain/support/inbox';
import { useSavedReplies } from '@/hooks/inbox/savedReplies';
import { useServerAction } from '@/hooks/serverAction';
import { showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { newId } from '@/services/ids';
import { supportApi } from '@/services/supportApi';

import { FetchNotice } from './FetchNotice';

function SavedReplyForm({ reply, onDone }: { reply: SavedReply; onDone: () => void }): ReactNode {
  const t = useWording();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(savedReplyFieldsSchema),
    defaultValues: { title: reply.title, text: reply.text },
  });
  const saving = useServerAction();
  const save = handleSubmit((fields) => saving.run(() => supportApi.saveReply({ ...reply, ...fields }).then(onDone)));
  return (
    <Card>
      <FormField control={control} name="title" label={t('inbox.saved.name')} />
      <FormField control={control} name="text" label={t('inbox.saved.text')} multiline />
      {saving.failure ? <Banner tone="error" message={saving.failure} /> : null}
      <Row wrap>
        <Button kind="secondary" label={t('common.cancel')} onPress={onDone} />
        <Button grow busy={saving.busy} label={t('common.save')} onPress={save} />
      </Row>
      <DiscardGuard unsaved={formState.isDirty} />
    </Card>
  );
}

export function SavedRepliesScreen(): ReactNode {
  const t = useWording();
  const replies = useSavedReplies();
  const deleting = useServerAction();
  const [editing, setEditing] = useState<SavedReply>();
  const finishEditing = (): void => {
    setEditing(undefined);
    replies.reload();
  };
  const remove = async (reply: SavedReply): Promise<void> => {
    await supportApi.deleteReply(reply.id);
    replies.reload();
    showNotice(t('inbox.saved.deleted', { title: reply.title }), () =>
      deleting.run(() => supportApi.saveReply(reply).then(replies.reload)),
    );
  };

  return (
    <Screen title={t('inbox.saved.title')}>
      {editing ? (
        <SavedReplyForm reply={editing} onDone={finishEditing} />
      ) : (
        <>
          <Button
            icon="add"
            label={t('inbox.saved.add')}
            onPress={() => setEditing({ id: newId(), title: '', text: '' })}
          />
          <FetchNotice {...replies} />
          {deleting.failure ? <Banner tone="error" message={deleting.failure} /> : null}
          {replies.data?.length === 0 && <Text color="quiet">{t('inbox.saved.none')}</Text>}
          {replies.data?.map((reply) => (
            <Card key={reply.id} title={reply.title}>
              <Text variant="small">{reply.text}</Text>
              <Row wrap>
                <Button
                  pill
                  kind="secondary"
                  label={t('common.edit')}
                  spokenLabel={t('inbox.saved.edit', { title: reply.title })}
                  onPress={() => setEditing(reply)}
                />
                <Button
                  pill
                  kind="danger"
                  label={t('common.delete')}
                  spokenLabel={t('inbox.saved.delete', { title: reply.title })}
                  onPress={() => deleting.run(() => remove(reply))}
                />
              </Row>
            </Card>
          ))}
        </>
      )}
    </Screen>
  );
}
