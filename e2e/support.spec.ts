import { randomUUID } from 'node:crypto';

import { expect, test, type APIRequestContext, type Browser, type Page, type WebSocketRoute } from '@playwright/test';
import sharp from 'sharp';

import type { Session } from '@/domain/accounts/account';
import type { Thread } from '@/domain/support/thread';

import { version } from '../package.json';
import { asUser, goOffline, goOnline, newMember, openAs, signInAs } from './support/members';
import { expectReadable } from './support/readability';

const WIDE = { width: 1280, height: 800 };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const messageWith = (page: Page, text: string) => page.getByTestId(/^message-/).filter({ hasText: text });
const rowOf = (staff: Page, member: Session) => staff.getByRole('button', { name: member.account.email });

async function send(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Your (message|reply)$/ }).fill(text);
  await button(page, 'Send').click();
}

async function addPhoto(page: Page, buffer?: Buffer) {
  const picture = sharp({ create: { width: 2400, height: 1800, channels: 3, background: '#c96' } }).withExif({
    IFD0: { Artist: 'A member' },
  });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Photo:/).click()]);
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await picture.jpeg().toBuffer()),
  });
}

async function expectPhotoShown(page: Page, sender: string) {
  const image = page.getByTestId(`message-${sender}`).locator('img').first();
  // A picture loads only once it is in sight, and the list may move while answers arrive.
  const widthInSight = (element: HTMLImageElement) => {
    element.scrollIntoView({ block: 'center' });
    return element.naturalWidth;
  };
  await expect.poll(() => image.evaluate(widthInSight)).toBe(1600);
}

async function openInbox(browser: Browser, request: APIRequestContext, viewport = WIDE) {
  const staff = await (await browser.newContext({ viewport })).newPage();
  await openAs(staff, await signInAs(request, 'agent'), '/staff/inbox');
  return staff;
}

async function post(request: APIRequestContext, who: Session, path: string, text: string): Promise<Thread> {
  return (
    await request.post(`/api/support/threads${path}`, { ...asUser(who), data: { id: randomUUID(), text } })
  ).json();
}

async function onlyThreadOf(request: APIRequestContext, member: Session): Promise<Thread> {
  const { threads } = await (await request.get('/api/support/threads', asUser(member))).json();
  expect(threads).toHaveLength(1);
  return (await request.get(`/api/support/threads/${threads[0].id}`, asUser(member))).json();
}

/** Lets a test cut the page's socket, which blocking its calls doesn't. Call it before the page opens. */
async function socketSwitch(page: Page) {
  const open: WebSocketRoute[] = [];
  let allowed = true;
  await page.routeWebSocket('**/api/support/live', (socket) =>
    allowed ? open.push(socket, socket.connectToServer()) : socket.close(),
  );
  return async (allow: boolean) => {
    allowed = allow;
    if (!allow) await Promise.all(open.splice(0).map((socket) => socket.close()));
  };
}

test("acceptance 11: a member's message is listed as open, and the agent's reply shows on the member's thread", async ({
  page,
  browser,
  request,
}) => {
  const member = await newMember(request, { subscriptions: [] });
  const staff = await openInbox(browser, request);
  await openAs(page, member);
  await button(page, 'Help').click();
  await expect(page.getByText('A person from our team is online now.')).toBeVisible();

  await send(page, 'Can my <b>daughter</b> see my plan?');
  const question = messageWith(page, 'Can my <b>daughter</b> see my plan?');
  await expect(question).toContainText('Sent');
  await expect(page.getByTestId('message-auto')).toContainText('Automatic answer');

  await expect(rowOf(staff, member)).toContainText('Open · Waiting');
  await rowOf(staff, member).click();
  await expect(staff.getByText(`App: ${version} (web)`)).toBeVisible();
  await expect(question).toContainText('Seen');

  await send(staff, 'You can print it for her.');
  await expect(messageWith(page, 'You can print it for her.')).toContainText('Support team');
  await expect(messageWith(staff, 'You can print it for her.')).toContainText('Seen');
  await expect(rowOf(staff, member)).toBeHidden();

  await test.step('a reply that comes while the member is elsewhere is counted on Help', async () => {
    await button(page, 'Back').click();
    await send(staff, 'Or share it.');
    await button(page, 'Help, 1 unread reply').click();
    await expect(messageWith(staff, 'Or share it.')).toContainText('Seen');
  });

  await test.step('"That solved it" closes the thread, and writing reopens it', async () => {
    await button(page, 'That solved it').click();
    await expect(button(staff, 'Reopen')).toBeVisible();
    await send(page, 'One more thing');
    await expect(rowOf(staff, member)).toContainText('One more thing');
    await button(staff, 'Close this conversation').click();
    await expect(page.getByText('This conversation is closed.').first()).toBeVisible();
  });

  await test.step('the earlier thread can be read from a new one', async () => {
    await page.reload();
    await expect(page.getByText('How can we help?')).toBeVisible();
    await button(page, /^All conversations/).click();
    await button(page, /^Can my .* Closed/).click();
    await expect(messageWith(page, 'Or share it.')).toBeVisible();
  });
  await staff.context().close();
});

test('messages and a photo written offline wait through a relaunch, then go once and in order', async ({
  page,
  request,
}) => {
  const member = await newMember(request);
  const allowSocket = await socketSwitch(page);
  await openAs(page, member, '/support', { textSize: 'largest' });
  await expect(page.getByText('How can we help?')).toBeVisible();
  await goOffline(page);
  await allowSocket(false);

  await addPhoto(page);
  await expect(button(page, 'Remove photo')).toBeVisible();
  await send(page, 'This is my screen');
  await send(page, 'I have chest pain');
  await expect(page.getByTestId('message-auto')).toContainText('911');
  await expect(page.getByText('It is saved on this device')).toBeAttached();
  await expect(page.getByText('Automatic answer', { exact: true })).toBeInViewport({ ratio: 1 });
  await page.getByRole('textbox').fill('Half a thought');

  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
  await expect(page.getByText('Sending', { exact: true })).toHaveCount(2);
  await expectPhotoShown(page, 'member');

  await allowSocket(true);
  await goOnline(page);
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
  await expect(page.getByTestId('message-auto').filter({ hasText: 'Call 988' })).toHaveCount(1);
  const { messages, urgent } = await onlyThreadOf(request, member);
  expect(messages.filter(({ sender }) => sender === 'member').map(({ text }) => text)).toEqual([
    'This is my screen',
    'I have chest pain',
  ]);
  expect(urgent).toBe(true);
  const stored = await sharp(await (await request.get(messages[0].attachment_url!, asUser(member))).body()).metadata();
  expect([stored.width, stored.exif]).toEqual([1600, undefined]);
});

test('a reply sent during a 10-minute outage appears once, with no refresh', async ({ page, request }) => {
  const member = await newMember(request);
  const thread = await post(request, member, '', 'Are you there?');
  const allowSocket = await socketSwitch(page);
  await page.clock.install();
  await openAs(page, member, '/support');
  await expect(messageWith(page, 'Are you there?')).toBeVisible();

  // The browser is told nothing, as when the fault is further down the line.
  await page.route('**/api/**', (route) => route.abort());
  await allowSocket(false);
  await post(request, await signInAs(request, 'agent'), `/${thread.id}/messages`, 'We are here.');
  await page.clock.fastForward('10:00');
  await expect(page.getByText('There is no connection to us just now.')).toBeVisible();

  await page.unroute('**/api/**');
  await allowSocket(true);
  await page.clock.fastForward('00:20');
  await expect(messageWith(page, 'We are here.')).toHaveCount(1);
});

test('an agent on a phone finds an urgent thread, and answers with a saved reply and a photo', async ({
  page,
  browser,
  request,
}) => {
  const member = await newMember(request);
  await post(request, member, '', 'I fainted this morning');
  const title = `Greeting ${randomUUID().slice(0, 8)}`;
  await openAs(page, member, '/support');
  const staff = await openInbox(browser, request, { width: 390, height: 844 });

  await button(staff, 'Show urgent').click();
  await expect(rowOf(staff, member)).toContainText('Urgent');
  await staff.getByRole('textbox').fill(member.account.email.slice(0, 10));
  await expect(staff.getByRole('button', { name: '@example.com' })).toHaveCount(1);
  await rowOf(staff, member).click();

  await button(staff, 'Saved replies').click();
  await button(staff, 'Add or edit').click();
  await button(staff, 'New saved reply').click();
  await staff.getByRole('textbox', { name: 'Name' }).fill(title);
  await staff.getByRole('textbox', { name: 'Reply', exact: true }).fill('Please call your doctor today.');
  await button(staff, 'Save').click();
  await expect(button(staff, `Edit ${title}`)).toBeVisible();
  await button(staff, 'Back').click();

  await button(staff, 'Saved replies').click();
  await staff.getByRole('button', { name: title }).click();
  await addPhoto(staff);
  await expect(button(staff, 'Remove photo')).toBeVisible();
  await button(staff, 'Send').click();
  await expect(messageWith(page, 'Please call your doctor today.')).toBeVisible();
  await expectPhotoShown(page, 'agent');
  await staff.context().close();
});

test('too long a message and a file that is no photo get a clear error, and the draft stays', async ({
  page,
  request,
}) => {
  await openAs(page, await newMember(request), '/support');
  const long = 'word '.repeat(802);
  await send(page, long);
  await expect(page.getByRole('textbox')).toHaveAccessibleDescription(
    'This is 9 characters too long. A message can have 4,000.',
  );
  await expect(page.getByRole('textbox')).toHaveValue(long);

  await page.getByRole('textbox').fill('See the photo');
  await addPhoto(page, Buffer.from('Not a picture'));
  await expect(page.getByRole('textbox')).toHaveAccessibleDescription(/could not be added/);
  await expect(page.getByRole('textbox')).toHaveValue('See the photo');
});

for (const textSize of [undefined, 'largest'] as const) {
  test(`the chat is readable at the ${textSize ?? 'default'} text size`, async ({ page, request }) => {
    const name = `chat-${textSize ?? 'default'}`;
    const member = await newMember(request);
    await openAs(page, member, '/support', { textSize });
    await expect(page.getByText(/from our team is online/)).toBeVisible();
    await expectReadable(page, `${name}-empty`);

    await send(page, 'How do I swap a meal?');
    // However long the answer is, reading starts at its top.
    await expect(page.getByText('Automatic answer', { exact: true })).toBeInViewport({ ratio: 1 });
    await post(
      request,
      await signInAs(request, 'agent'),
      `/${(await onlyThreadOf(request, member)).id}/messages`,
      'Tap Swap under the meal.',
    );
    await expect(page.getByText('Support team', { exact: true })).toBeInViewport({ ratio: 1 });
    await expectReadable(page, name);

    await test.step('with the keyboard up on a small phone, the field and Send are in reach', async () => {
      await page.setViewportSize({ width: 320, height: 300 });
      await page.getByRole('textbox').fill('Thank you. '.repeat(20));
      for (const part of [page.getByRole('textbox'), button(page, 'Send'), page.getByText('Emergency? Call 911.')])
        await expect(part).toBeInViewport({ ratio: 1 });
    });
  });
}
