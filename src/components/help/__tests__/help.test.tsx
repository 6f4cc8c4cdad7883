import { fireEvent, render, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { Linking } from 'react-native';

import { PROFILE, water } from '@/db/__tests__/sampleRows';
import { answerTextOf, articlesOf } from '@/domain/help/article';
import { HELP_LIBRARY } from '@/domain/help/library';
import { HELP_TOPICS } from '@/domain/help/topics';
import type { RowChange } from '@/domain/sync/rowKinds';
import { todayNow } from '@/hooks/today';
import { api } from '@/services/api';
import { signInForTest } from '@/stores/__tests__/signedIn';
import { useHelpStore } from '@/stores/helpLibrary';
import { useSessionStore } from '@/stores/session';

import { ArticleScreen } from '../ArticleScreen';
import { ArticlesScreen } from '../ArticlesScreen';
import { AutomaticAnswer } from '../AutomaticAnswer';

// She is 70 all year, so her targets are the same on any date.
const MEMBER: RowChange = {
  kind: 'profile',
  id: 'profile',
  data: {
    ...PROFILE,
    birth_date: `${new Date().getFullYear() - 70}-01-01`,
    disliked_tags: ['mushroom'],
    disliked_foods: ['liver'],
    diet_flags: ['vegan'],
  },
};

const button = (name: string | RegExp) => screen.queryByRole('button', { name });
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const signOut = () => useSessionStore.setState({ status: 'signedOut', account: undefined });

function answerOn(topic: string) {
  const article = articlesOf(HELP_LIBRARY).find((each) => each.topic === topic)!;
  return <AutomaticAnswer topic={topic} text={answerTextOf(article)} nearest={[]} />;
}

async function openArticle(topic: string) {
  jest.mocked(useLocalSearchParams).mockReturnValue({ topic });
  await render(<ArticleScreen />);
}

beforeEach(() => {
  jest.clearAllMocks();
  useHelpStore.setState({ ...useHelpStore.getInitialState(), askedAt: Date.now() });
  signInForTest({ rows: [MEMBER] });
});

describe('an automatic answer', () => {
  it.each([
    ['targets', /Your target is 1,546 calories a day\.At rest, your body uses about 1,320 calories/],
    ['water', /logged 500 ml of your 2,750 ml/],
    ['net-carbs', /no food today\.Your limit is 155 g of carbs/],
    ['weight', /latest weight is 80 kg/],
    ['diets', /chosen: Vegan/],
    ['dislikes', /mushrooms and liver/],
  ])("on %s fills in the member's figures", async (topic, figures) => {
    signInForTest({ rows: [MEMBER, water('w', todayNow(), 500)] });
    await render(answerOn(topic));
    expect(screen.getByTestId('own-figures')).toHaveTextContent(figures);
  });

  it('opens a screen over the chat, and closes the chat for a tab', async () => {
    await render(
      <>
        {answerOn('units')}
        {answerOn('swap')}
      </>,
    );
    await press('Open Units and week');
    expect(router.push).toHaveBeenCalledWith('/settings/units');
    await press('Open Meals');
    expect(router.dismissTo).toHaveBeenCalledWith('/meals');
  });

  it('gives a member with no profile neither figures nor a screen, on any topic', async () => {
    signInForTest();
    await render(<>{HELP_TOPICS.map((topic) => ({ ...answerOn(topic), key: topic }))}</>);
    expect(screen.queryByTestId('own-figures')).toBeNull();
    expect(button(/^Open/)).toBeNull();
    expect(screen.getAllByRole('button', { name: /^Read more/ })).toHaveLength(HELP_TOPICS.length);
  });

  it.each(['swap', 'from-a-newer-server'])('shows the words that were stored, for the topic %s', async (topic) => {
    await render(<AutomaticAnswer topic={topic} text="Other words." nearest={[]} />);
    expect(screen.getByText('Other words.')).toBeOnTheScreen();
  });

  it('offers the nearest articles that it knows', async () => {
    await render(<AutomaticAnswer topic={null} text="Not sure." nearest={['unknown', 'water']} />);
    expect(screen.getAllByRole('button')).toHaveLength(1);
    await press('Keep track of water');
    expect(router.push).toHaveBeenCalledWith({ pathname: '/help/[topic]', params: { topic: 'water' } });
  });

  it.each([
    ['current', answerOn('urgent')],
    ['older', <AutomaticAnswer key="older" topic="urgent" text="Older guidance." nearest={[]} />],
  ])('starts %s guidance with the call, and says so where the device cannot dial', async (_, answer) => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No phone'));
    await render(answer);
    expect(screen.root).toHaveTextContent(/^\W*Call 911.+Call 988/s);
    await press('Call 911');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
    expect(await screen.findByText(/Dial 911 on a phone/)).toBeOnTheScreen();
  });
});

describe('the articles', () => {
  it('are searched, and lead to a person', async () => {
    await render(<ArticlesScreen />);
    await fireEvent.changeText(screen.getByLabelText('Search the articles'), 'zzzqqq');
    expect(screen.getByRole('heading', { name: 'No article found' })).toBeOnTheScreen();
    await fireEvent.changeText(screen.getByLabelText('Search the articles'), 'groceries');
    expect(button('The shopping list')).toBeOnTheScreen();
    expect(button('Swap a meal')).toBeNull();
    await press('Write to us');
    expect(router.dismissTo).toHaveBeenCalledWith('/support');
  });

  it('put the emergency first when the search sounds like one', async () => {
    await render(<ArticlesScreen />);
    await fireEvent.changeText(screen.getByLabelText('Search the articles'), 'my throat is closing');
    expect(await screen.findByRole('button', { name: 'In an emergency' })).toBeOnTheScreen();
  });

  it("take the server's text once it comes", async () => {
    const added = { ...articlesOf(HELP_LIBRARY)[0], topic: 'new', title: 'A new article', screen: 'newScreen' };
    jest.spyOn(api, 'get').mockResolvedValue({ data: { shelves: [{ title: 'News', articles: [added] }] } });
    useHelpStore.setState({ askedAt: 0 });
    await openArticle('new');
    expect(await screen.findByRole('heading', { name: 'A new article' })).toBeOnTheScreen();
    expect(button(/^Open/)).toBeNull();
  });

  it('give a signed-out reader no button that they cannot follow', async () => {
    signOut();
    await openArticle('targets');
    expect(screen.getAllByRole('button')).toEqual([button('Back')]);
    await openArticle('sign-in');
    await press('Get a code by email');
    expect(router.push).toHaveBeenCalledWith('/code');
  });

  it('say so when a link leads nowhere', async () => {
    await openArticle('constructor');
    expect(screen.getByRole('heading', { name: 'Article not found' })).toBeOnTheScreen();
  });
});
