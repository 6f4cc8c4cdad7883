import { randomUUID } from 'node:crypto';

import type { Session } from '@/domain/accounts/account';
import { challengeOf, exerciseOf, recipeOf } from '@/domain/catalog/__tests__/someEntries';

import { MEMBER_PROFILE } from '../demo/accounts';
import type { Method, TestServer } from './testServer';
import { upload } from './uploads';

/** Words that mark whose data a reply holds. */
export const MARKS = { health: 'healthmark', chat: 'chatmark', draft: 'draftmark' };
export const PROFILE = { ...MEMBER_PROFILE, created_at: 1 };
export const ENTRIES = { recipes: recipeOf, exercises: exerciseOf, challenges: challengeOf };

export interface Scene extends Record<'owner' | 'other' | 'editor' | 'agent', Session> {
  threadId: string;
  photoUrl: string;
  savedReplyId: string;
}

async function mustCall(server: TestServer, { token }: Session, method: Method, path: string, body: object) {
  const reply = await server.call(method, path, { token, body });
  if (reply.statusCode !== 200) throw new Error(`${method} ${path}: ${reply.body}`);
}

/** One published entry and one draft of each kind. */
export async function fillCatalog(server: TestServer): Promise<void> {
  const draft = { id: 'draft', published: false };
  const file = {
    recipes: [recipeOf(), recipeOf({ ...draft, title: MARKS.draft })],
    exercises: [exerciseOf(), exerciseOf({ ...draft, name: MARKS.draft })],
    challenges: [challengeOf(), challengeOf({ ...draft, title: MARKS.draft })],
  };
  await mustCall(server, await server.signUp('editor'), 'POST', '/catalog/import', file);
}

/** Four new accounts. The owner has some of everything that a member can store. */
export async function setScene(server: TestServer): Promise<Scene> {
  const subscriber = (role: 'member' | 'agent'): Promise<Session> => server.signUp(role, ['general', 'workouts']);
  const [owner, other, agent] = [await subscriber('member'), await subscriber('member'), await subscriber('agent')];
  const [threadId, savedReplyId] = [randomUUID(), randomUUID()];
  const photoUrl: string = (await upload(server, owner.token)).json().url;

  await mustCall(server, owner, 'PUT', '/profile', { ...PROFILE, disliked_foods: [MARKS.health] });
  await mustCall(server, owner, 'POST', '/logs/water_log', { id: MARKS.health, date: '2027-01-04', at: 1, ml: 250 });
  await mustCall(server, owner, 'POST', '/support/threads', {
    id: threadId,
    text: MARKS.chat,
    attachment_url: photoUrl,
  });
  await mustCall(server, agent, 'PUT', `/support/saved-replies/${savedReplyId}`, { title: 'Hello', text: 'Hello!' });
  return { owner, other, agent, editor: await server.signUp('editor'), threadId, photoUrl, savedReplyId };
}
