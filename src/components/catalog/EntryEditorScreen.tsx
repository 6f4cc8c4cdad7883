import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type CatalogEntry, type CatalogKind, type Versioned, entryState, entryTitle } from '@/domain/catalog/entries';
import { valuesTitle } from '@/domain/catalog/entryForms';
import { useEntryEditor } from '@/hooks/catalog/entryEditor';
import { useHasUnsavedEdit } from '@/hooks/catalog/unsavedEdits';
import { showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';

import { ChallengeForm } from './ChallengeForm';
import { ExerciseForm } from './ExerciseForm';
import { ProblemSummary } from './ProblemSummary';
import { RecipeForm } from './RecipeForm';

const FORMS = { recipes: RecipeForm, exercises: ExerciseForm, challenges: ChallengeForm };

interface EntryEditorScreenProps {
  kind: CatalogKind;
  id: string;
  stored?: Versioned<CatalogEntry>;
}

function leaveSaying(message: string): void {
  showNotice(message);
  router.dismissTo('/staff/catalog');
}

export function EntryEditorScreen({ kind, id, stored }: EntryEditorScreenProps): ReactNode {
  const t = useWording();
  const editor = useEntryEditor(kind, id, stored);
  const { form, busy, failure } = editor;
  const unsaved = useHasUnsavedEdit(kind, id);
  const [asking, setAsking] = useState<'delete' | 'discard'>();
  const page = useRef<ScrollView>(null);
  const state = stored ? entryState(stored.entry) : 'draft';
  const title = stored ? entryTitle(stored.entry) : '';
  const Form = FORMS[kind];

  function showRefusal(): void {
    Keyboard.dismiss();
    page.current?.scrollTo({ y: 0, animated: false });
  }

  async function save(published: boolean, overwrite = false): Promise<void> {
    const outcome = await editor.save(published, overwrite);
    if (outcome === 'notSaved') return showRefusal();
    if (outcome === 'savedWithoutPhoto') return showNotice(t('catalog.editor.savedWithoutPhoto'));
    leaveSaying(
      t(`catalog.editor.${published ? 'published' : 'draftSaved'}`, { title: valuesTitle(form.getValues()) }),
    );
  }

  async function archive(): Promise<void> {
    setAsking(undefined);
    if (await editor.archive()) leaveSaying(t('catalog.editor.deleted', { title }));
    else showRefusal();
  }

  const footer = (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        label={t(state === 'published' ? 'catalog.editor.unpublish' : 'catalog.editor.saveDraft')}
        busy={busy === 'draft'}
        onPress={() => save(false)}
      />
      <Button
        grow
        label={t(state === 'published' ? 'catalog.editor.saveChanges' : 'catalog.editor.publish')}
        busy={busy === 'publish'}
        onPress={() => save(true)}
      />
    </Row>
  );
  const deleteButton = stored && state !== 'deleted' && (
    <Button
      pill
      kind="danger"
      icon="trash-outline"
      label={t('common.delete')}
      busy={busy === 'delete'}
      onPress={() => setAsking('delete')}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        wide={kind !== 'challenges'}
        scrollRef={page}
        title={t(`catalog.${stored ? 'edit' : 'new'}.${kind}`)}
        actions={deleteButton}
        footer={footer}
      >
        <Text color="quiet">{t(`catalog.stateMeans.${state}`)}</Text>
        {failure && (
          <Banner
            tone="error"
            title={t('catalog.editor.notSaved')}
            message={unsaved ? t('catalog.editor.kept', { reason: failure.message }) : failure.message}
          >
            {failure.conflict && (
              <Row wrap>
                <Button
                  grow
                  kind="secondary"
                  label={t('catalog.editor.overwrite')}
                  onPress={() => save(form.getValues('published'), true)}
                />
                <Button
                  grow
                  kind="secondary"
                  label={t('catalog.editor.takeTheirs')}
                  onPress={() => setAsking('discard')}
                />
              </Row>
            )}
          </Banner>
        )}
        <ProblemSummary />
        <Form />
        <BelowFold>
          {unsaved && <Button kind="quiet" label={t('catalog.editor.discard')} onPress={() => setAsking('discard')} />}
        </BelowFold>
      </Screen>
      {asking === 'delete' && (
        <Dialog
          destructive
          title={t('catalog.editor.deleteTitle', { title })}
          message={t('catalog.editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={archive}
          onCancel={() => setAsking(undefined)}
        />
      )}
      {asking === 'discard' && (
        <Dialog
          destructive
          title={t('catalog.editor.discardTitle')}
          message={t('catalog.editor.discardMessage')}
          confirmLabel={t('catalog.editor.discard')}
          onConfirm={() => {
            setAsking(undefined);
            editor.revert();
          }}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </FormProvider>
  );
}
