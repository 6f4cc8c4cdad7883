import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { router, useLocalSearchParams } from 'expo-router';

import { exerciseOf, recipeOf } from '@/domain/catalog/__tests__/someEntries';
import type { CatalogEntry, CatalogKind } from '@/domain/catalog/entries';
import { readEdit } from '@/hooks/catalog/unsavedEdits';
import { api } from '@/services/api';
import { signInForTest, TEST_ACCOUNT } from '@/stores/__tests__/signedIn';
import { photoQueue, photoUploads } from '@/stores/photoUploads';
import { useStaffCatalogStore } from '@/stores/staffCatalog';

import { EntryScreen } from '../EntryScreen';

jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('@/services/photos', () => ({ pickPhoto: async () => ({ uri: 'file:///picked.jpg' }) }));
jest.mock('@/services/photoFiles', () => ({
  photoFiles: {
    keep: async () => {},
    remove: async () => {},
    uriOf: async () => 'file:///kept.jpg',
    formPartOf: async () => 'bytes',
  },
}));

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
let put: jest.SpyInstance;

async function open(kind: CatalogKind, entry: CatalogEntry) {
  jest.mocked(useLocalSearchParams).mockReturnValue({ kind, id: entry.id });
  jest.spyOn(api, 'get').mockResolvedValue({ status: 200, headers: {}, data: { [kind]: [{ entry, version: 3 }] } });
  await render(<EntryScreen />);
  await screen.findByRole('button', { name: 'Save changes' });
}

beforeEach(() => {
  jest.clearAllMocks();
  useStaffCatalogStore.setState(useStaffCatalogStore.getInitialState());
  signInForTest({ account: { ...TEST_ACCOUNT, role: 'editor' } });
  put = jest.spyOn(api, 'put').mockImplementation(async (_path, entry) => ({ data: { entry, version: 4 } }));
});

// With nothing left to send, a run ends the queue's retries.
afterEach(() => photoQueue.run());

it('sends nothing while a figure is implausible, then saves over the version that was opened', async () => {
  await open('recipes', recipeOf());
  await fireEvent.changeText(screen.getByLabelText('Calories'), '51');
  await press('Save changes');
  expect(await screen.findByText(/^The carbs, protein and fat add up to about 500/)).toBeTruthy();
  expect(put).not.toHaveBeenCalled();
  expect(readEdit('recipes', recipeOf().id)?.values).toMatchObject({ kcal: '51' });

  await fireEvent.changeText(screen.getByLabelText('Calories'), '510,5');
  await press('Save changes');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled());
  expect(put).toHaveBeenCalledWith('/catalog/recipes/chicken-and-rice', recipeOf({ kcal: 510.5 }), {
    params: { version: 3 },
  });
  expect(readEdit('recipes', recipeOf().id)).toBeUndefined();
});

it('saves the rest when the photo cannot be sent, and adds the photo at the next save', async () => {
  const image_url = `/api/media/${TEST_ACCOUNT.id}`;
  const post = jest.spyOn(api, 'post').mockRejectedValue(new AxiosError('Network Error'));
  await open('exercises', exerciseOf());
  await press('Choose a photo');
  await screen.findByText(/^Sending/);
  await press('Save changes');
  await screen.findByText(/^Saved, but without the new photo/);
  expect(router.dismissTo).not.toHaveBeenCalled();

  post.mockResolvedValue({ data: { url: image_url } });
  await press('Save changes');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled());
  expect(put).toHaveBeenLastCalledWith(expect.any(String), exerciseOf({ image_url }), { params: { version: 4 } });
  expect(photoUploads.read()).toEqual({});
});

it('uploads a photo again when it was sent so long ago that the server may have swept it', async () => {
  const [old, fresh] = ['0', '1'].map((digit) => `/api/media/${digit.repeat(36)}`);
  const post = jest.spyOn(api, 'post').mockResolvedValue({ data: { url: old } });
  await open('exercises', exerciseOf());
  await press('Choose a photo');
  await waitFor(() => expect(Object.values(photoUploads.read())).toMatchObject([{ url: old }]));
  const [[id, upload]] = Object.entries(photoUploads.read());
  await act(async () => photoUploads.write({ [id]: { ...upload, sent_at: Date.now() - 30 * 24 * 3_600_000 } }));

  post.mockResolvedValue({ data: { url: fresh } });
  await press('Save changes');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled());
  expect(put.mock.lastCall[1]).toMatchObject({ image_url: fresh });
});

it('shows a newer version that arrives after opening, unless something was typed', async () => {
  const arrive = (title: string, version: number) =>
    act(async () => useStaffCatalogStore.setState({ recipes: { rows: [{ entry: recipeOf({ title }), version }] } }));
  await open('recipes', recipeOf());
  await arrive('Theirs', 5);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Theirs');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Mine');
  await arrive('Theirs again', 6);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
});
