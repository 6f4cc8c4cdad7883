import '@/stores/support/__tests__/nativeParts';

import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { ThreadList } from '@/components/inbox/ThreadList';
import { ThreadPane } from '@/components/inbox/ThreadPane';
import { exampleId, exampleThread } from '@/domain/support/__tests__/examples';
import { NO_ENTITLEMENT } from '@/domain/subscriptions/entitlement';
import { signInForTest, TEST_ACCOUNT } from '@/stores/__tests__/signedIn';
import { useClockStore } from '@/stores/clock';
import { fakeSupportServer } from '@/stores/support/__tests__/fakeSupportServer';
import { outboxQueue } from '@/stores/support/outbox';
import { useSupportStore } from '@/stores/support/state';
import { catchUp } from '@/stores/support/threads';

import { SupportScreen } from '../SupportScreen';

// The list draws later rows on a timer, which must not fire between a test's steps.
jest.useFakeTimers();

const THREAD = exampleId(1);
let server: ReturnType<typeof fakeSupportServer>;

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

async function send(text: string, label = 'Your message') {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await press('Send');
}

describe("the member's chat", () => {
  beforeEach(() => {
    server = fakeSupportServer();
    signInForTest();
  });

  it('starts with the emergency line, the articles and an honest word on the wait', async () => {
    await render(<SupportScreen />);
    expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
    expect(screen.getByText('Emergency? Call 911.')).toBeOnTheScreen();
    expect(await screen.findByText('Nobody from our team is online right now.')).toBeOnTheScreen();
    expect(screen.getByText('We cannot say yet how long a reply will take.')).toBeOnTheScreen();

    server.answers['GET /support/availability'] = { agent_online: true, usual_wait_minutes: 120 };
    await act(catchUp);
    expect(screen.getByText(/usually comes within 2 hours/)).toBeOnTheScreen();
    await press('Articles');
    expect(router.push).toHaveBeenCalledWith('/help');
  });

  it('says "Sending", "Sent" and "Seen" in words, and gives emergency guidance offline', async () => {
    server.fault = () => 'offline';
    await render(<SupportScreen />);
    await send('He has gone gray and I get no answer out of him');
    expect(screen.getByLabelText('You: He has gone gray and I get no answer out of him')).toBeOnTheScreen();
    expect(screen.getByText('Sending')).toBeOnTheScreen();
    expect(await screen.findByTestId('message-auto')).toHaveTextContent(/Automatic answer.*911/s);
    expect(await screen.findByText(/It is saved on this device/)).toBeOnTheScreen();

    server.fault = () => undefined;
    await act(outboxQueue.run);
    expect(screen.getByText('Sent')).toBeOnTheScreen();
    const [thread] = server.threads.values();
    server.threads.set(thread.id, { ...thread, version: 9, agent_seen_seq: 1 });
    await act(catchUp);
    expect(screen.getByText('Seen')).toBeOnTheScreen();
  });

  it('says whom to call under any message that has no answer, until a person replies', async () => {
    const advice = /Do not wait for us: call 911/;
    server.fault = () => 'offline';
    await render(<SupportScreen />);
    await send('Question');
    await screen.findByText(/It is saved on this device/);
    expect(screen.getByText(advice)).toBeOnTheScreen();

    server.fault = () => undefined;
    await act(outboxQueue.run);
    expect(screen.getByText(advice)).toBeOnTheScreen();
    server.add([...server.threads.keys()][0], 'agent', { text: 'Answer' });
    await act(catchUp);
    expect(screen.queryByText(advice)).toBeNull();
  });

  it('announces a reply, marks it as seen, and closes on "That solved it"', async () => {
    server.add(THREAD, 'member', { text: 'Question' });
    await render(<SupportScreen />);
    await screen.findByText('Question');
    expect(screen.queryByRole('button', { name: 'That solved it' })).toBeNull();
    server.add(THREAD, 'agent', { text: 'Answer' });
    await act(catchUp);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Support team: Answer',
      expect.anything(),
    );

    await press('That solved it');
    await act(outboxQueue.run);
    expect(server.threads.get(THREAD)).toMatchObject({ status: 'closed', member_seen_seq: 2 });
    expect(screen.getByText('Answer')).toBeOnTheScreen();
    await press('New question');
    expect(screen.getByRole('heading', { name: 'How can we help?' })).toBeOnTheScreen();
  });

  it('puts no control inside another, so that a screen reader reaches a photo', async () => {
    await render(<SupportScreen />);
    await press(/^Photo:/);
    await screen.findByRole('button', { name: 'Remove photo' });
    await press('Send');
    await screen.findByText('Sent');
    const photo = within(screen.getByTestId('message-member')).getByRole('button', { name: /^Photo from You/ });
    for (let above = photo.parent; above; above = above.parent) expect(above.props.accessible).toBeFalsy();
  });

  it('keeps a draft that is too long, and asks for words when there are none', async () => {
    await render(<SupportScreen />);
    await send(' ');
    expect(screen.getByText('Write a message or add a photo first.')).toBeOnTheScreen();
    await send('a'.repeat(4001));
    expect(screen.getByText('This is 1 character too long. A message can have 4,000.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('a'.repeat(4001));
    expect(server.threads.size).toBe(0);
  });

  it("asks for the phone's leave to notify only when the member wants it", async () => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: true } as never);
    await render(<SupportScreen />);
    await send('Question');
    await screen.findByRole('button', { name: 'Notify me of a reply' });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    await press('Notify me of a reply');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the inbox', () => {
  beforeEach(() => {
    server = fakeSupportServer('agent');
    signInForTest({ account: { ...TEST_ACCOUNT, email: 'agent@example.com', role: 'agent' } });
  });

  it('reads a thread as one sentence, under the count of urgent ones', async () => {
    const waiting_since = useClockStore.getState().minute - 45 * 60_000;
    const thread = {
      ...exampleThread([], { urgent: true, waiting_since }),
      member_email: 'ann@example.com',
      latest_text: 'I fainted',
    };
    server.answers['GET /support/inbox'] = { threads: [thread], next: null, counts: { open: 1, urgent: 1 } };
    const onOpen = jest.fn();
    await render(<ThreadList onOpen={onOpen} />);
    expect(await screen.findByText('1 is urgent.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
    await press('Urgent. ann@example.com. I fainted. Open · Waiting 45 minutes');
    expect(onOpen).toHaveBeenCalledWith(THREAD);
  });

  it('says why the list did not load, and tries again', async () => {
    server.fault = () => 'offline';
    await render(<ThreadList onOpen={jest.fn()} />);
    await screen.findByText(/There is no connection/);
    server.fault = () => undefined;
    server.answers['GET /support/inbox'] = { threads: [], next: null, counts: { open: 0, urgent: 0 } };
    await press('Try again');
    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });

  it('shows who else has a thread open, and closes it after the last reply has gone', async () => {
    server.add(THREAD, 'member', { text: 'Question' });
    server.answers[`GET /support/threads/${THREAD}/member`] = {
      email: 'ann@example.com',
      entitlement: NO_ENTITLEMENT,
      app_version: '1.0 (iOS 18)',
    };
    useSupportStore.setState({
      viewers: ['agent@example.com', 'bo@example.com'].map((email) => ({ thread_id: THREAD, email })),
    });
    await render(<ThreadPane threadId={THREAD} />);
    expect(await screen.findByText('App: 1.0 (iOS 18)')).toBeOnTheScreen();
    expect(screen.getByText('bo@example.com has this open.')).toBeOnTheScreen();

    await send('Goodbye', 'Your reply');
    await press('Close this conversation');
    await screen.findByRole('button', { name: 'Reopen' });
    expect(server.threads.get(THREAD)).toMatchObject({ status: 'closed', last_seq: 2, agent_seen_seq: 1 });
  });
});
