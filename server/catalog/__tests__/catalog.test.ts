import { gunzipSync } from 'node:zlib';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import type { Session } from '@/domain/accounts/account';
import { challengeOf, exerciseOf, recipeOf } from '@/domain/catalog/__tests__/someEntries';
import type { CatalogEntry, CatalogKind } from '@/domain/catalog/entries';

import { startTestServer, type TestServer } from '../../__tests__/testServer';
import { loadSampleCatalog } from '../../samples/loadSamples';
import { sampleRecipes } from '../../samples/recipes';
import { catalogEntries, catalogStamps } from '../tables';

let server: TestServer;
let editor: Session;
let member: Session;

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.signUp('editor');
  member = await server.signUp('member', ['general', 'workouts']);
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.context.db.delete(catalogEntries);
  await server.context.db.delete(catalogStamps);
});

const save = (kind: CatalogKind, entry: CatalogEntry, version = 0) =>
  server.call('PUT', `/catalog/${kind}/${entry.id}?version=${version}`, { token: editor.token, body: entry });
const remove = (kind: CatalogKind, id: string) =>
  server.call('DELETE', `/catalog/${kind}/${id}`, { token: editor.token });
const upload = (file: object | Buffer, query = '') =>
  server.call('POST', `/catalog/import${query}`, {
    token: editor.token,
    headers: { 'content-type': 'application/json' },
    body: file,
  });
const exported = async () => (await server.call('GET', '/catalog/export', { token: editor.token })).json();
const membersSee = async (kind: CatalogKind) =>
  (await server.call('GET', `/${kind}`, { token: member.token })).json()[kind];

describe('what members get', () => {
  it('starts empty, and never holds a draft', async () => {
    expect(await membersSee('recipes')).toEqual([]);
    await save('recipes', recipeOf({ published: false }));
    expect(await membersSee('recipes')).toEqual([]);
    await remove('recipes', recipeOf().id);
    expect(await membersSee('recipes')).toEqual([]);
  });

  it('keeps an unpublished or deleted recipe as it was last published', async () => {
    const recipe = recipeOf();
    const withdrawn = { ...recipe, published: false, archived: true };
    await save('recipes', recipe);
    expect(await membersSee('recipes')).toEqual([recipe]);
    await save('recipes', { ...recipe, title: 'Half rewritten', published: false }, 1);
    expect(await membersSee('recipes')).toEqual([withdrawn]);
    await save('recipes', { ...recipe, title: 'Rewritten' }, 2);
    await remove('recipes', recipe.id);
    expect(await membersSee('recipes')).toEqual([{ ...withdrawn, title: 'Rewritten' }]);
  });

  it('needs the matching subscription', async () => {
    const { token } = await server.signUp('member', ['general']);
    const codes = async (caller: string) =>
      Promise.all(
        ['/recipes', '/exercises', '/challenges'].map(
          async (path) => (await server.call('GET', path, { token: caller })).json().code,
        ),
      );
    expect(await codes(token)).toEqual([undefined, 'subscription_required', 'subscription_required']);
    expect(await codes((await server.signUp()).token)).toEqual(Array(3).fill('subscription_required'));
  });

  it('costs a 304 until something that members see changes, on every copy of the server', async () => {
    const copy = await server.startCopy();
    const ask = (etag = '') =>
      copy.call('GET', '/recipes', { token: member.token, headers: { 'if-none-match': etag } });
    await save('recipes', recipeOf());
    const { etag } = (await ask()).headers;

    await save('recipes', recipeOf({ id: 'draft', published: false }));
    await save('exercises', exerciseOf());
    await upload([recipeOf()]);
    expect((await ask(etag)).statusCode).toBe(304);

    await save('recipes', recipeOf({ title: 'Renamed' }), 1);
    expect((await ask(etag)).json().recipes).toEqual([recipeOf({ title: 'Renamed' })]);
  });

  it('is compressed for clients that take gzip', async () => {
    await save('recipes', recipeOf());
    const ask = (accepted: string) =>
      server.call('GET', '/recipes', { token: member.token, headers: { 'accept-encoding': accepted } });
    expect(JSON.parse(gunzipSync((await ask('gzip, br')).rawPayload).toString())).toEqual({ recipes: [recipeOf()] });
    expect((await ask('gzip;q=0')).json()).toEqual({ recipes: [recipeOf()] });
  });
});

describe('editing', () => {
  it('refuses to publish what fails the checks, and keeps it as a draft', async () => {
    const untagged = recipeOf({ ingredients: [{ ...recipeOf().ingredients[0], tag: '' }] });
    const refusal = (await save('recipes', untagged)).json();
    expect(refusal).toMatchObject({ code: 'not_publishable', problems: [{ path: 'ingredients.0.tag' }] });
    expect((await save('recipes', { ...untagged, published: false })).json().version).toBe(1);
  });

  it("does not overwrite another editor's change, but accepts a repeated save", async () => {
    await save('recipes', recipeOf());
    const replies = await Promise.all(['One', 'Two'].map((title) => save('recipes', recipeOf({ title }), 1)));
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    const won = replies.find(({ statusCode }) => statusCode === 200)!.json();
    expect((await save('recipes', won.entry, 1)).json()).toEqual(won);
    expect((await server.call('GET', '/catalog/recipes', { token: editor.token })).json()).toEqual({ recipes: [won] });
  });

  it('keeps a published challenge and its exercises together', async () => {
    expect((await save('challenges', challengeOf())).json().message).toMatch(/no exercise with the id/);
    await save('exercises', exerciseOf());
    expect((await save('challenges', challengeOf())).statusCode).toBe(200);
    expect((await remove('exercises', exerciseOf().id)).json().message).toContain(challengeOf().title);
    await remove('challenges', challengeOf().id);
    expect((await remove('exercises', exerciseOf().id)).statusCode).toBe(200);
  });

  it('answers 404 for deleting what never existed', async () => {
    expect((await remove('recipes', 'nothing')).statusCode).toBe(404);
  });
});

describe('import and export', () => {
  it('loads the samples once, and takes back its own export unchanged', async () => {
    await loadSampleCatalog(server.context.db);
    expect(await membersSee('recipes')).toEqual(expect.arrayContaining(sampleRecipes()));
    await remove('recipes', sampleRecipes()[0].id);
    await loadSampleCatalog(server.context.db);

    const file = await exported();
    expect(file.recipes.filter(({ archived }: CatalogEntry) => archived)).toHaveLength(1);
    const unchanged = file.recipes.length + file.exercises.length + file.challenges.length;
    expect((await upload(file)).json()).toEqual({ added: 0, replaced: 0, unchanged });
  });

  it('tags a recipe for the dislikes that its ingredients show', async () => {
    const ingredients = [{ name: 'Cremini mushrooms', qty: 200, unit: 'g', category: 'produce', tag: '' } as const];
    await upload({ recipes: [recipeOf({ tags: [], ingredients })] });
    expect(await membersSee('recipes')).toMatchObject([{ tags: ['mushroom'] }]);
  });

  it('stores nothing when one entry is wrong, and names each entry and field', async () => {
    const recipes = [
      recipeOf(),
      recipeOf({ id: 'b', title: 'Sugary', sugar_g: 90 }),
      { ...recipeOf({ id: 'c', title: 'Vague' }), servings: 'a few' },
    ];
    const { message, problems } = (await upload({ recipes, exercises: [exerciseOf()] })).json();
    expect(message).toBe('Nothing was imported: the file has 2 problems.');
    expect(problems).toEqual([
      { path: 'recipes.1.sugar_g', message: expect.stringMatching(/^Recipe 2, "Sugary", sugar_g: /) },
      { path: 'recipes.2.servings', message: expect.stringMatching(/^Recipe 3, "Vague", servings: /) },
    ]);
    expect(await exported()).toEqual({ recipes: [], exercises: [], challenges: [] });
  });

  it('only counts on a dry run', async () => {
    await save('recipes', recipeOf());
    const reply = await upload([recipeOf({ title: 'Renamed' }), recipeOf({ id: 'new' })], '?dry_run=true');
    expect(reply.json()).toEqual({ added: 1, replaced: 1, unchanged: 0 });
    expect((await exported()).recipes).toEqual([recipeOf()]);
  });

  const accented = recipeOf({ title: 'Chef’s crème at 200°C' });
  const text = JSON.stringify({ recipes: [accented] }, null, 2);
  it.each(
    Object.entries({
      'UTF-8 with a byte order mark and CRLF': Buffer.from(`\ufeff${text.replaceAll('\n', '\r\n')}`),
      'UTF-16, as PowerShell writes': Buffer.from(`\ufeff${text}`, 'utf16le'),
      'big-endian UTF-16': Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
      'Windows-1252': Buffer.from(text.replace('’', '\x92'), 'latin1'),
      'decomposed accents': Buffer.from(text.normalize('NFD')),
      'comments and a trailing comma': Buffer.from(`// Spring menu\n${text.replace(/\n}$/, ',\n}')}`),
    }),
  )('reads %s', async (_saved, bytes) => {
    await upload(bytes);
    expect((await exported()).recipes).toEqual([accented]);
  });

  it.each([
    ['', /empty/],
    ['{}', /no recipes/],
    ['title;servings\nSoup;4', /not JSON/],
    ['{\n"recipes": [\n{"title": "A" "servings": 2}]}', /line 3, column 15, a comma is missing/],
    ['{“recipes”: []}', /straight double quotation marks/],
    ['{"recipies": []}', /no field "recipies"/],
    ['PK\x03\x04\0\0', /not plain text/],
    ['['.repeat(200_000), /too deeply/],
  ])('says why it cannot read file %#', async (file, cause) => {
    const reply = await upload(Buffer.from(file));
    expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringMatching(cause)]);
  });
});
