import type { OwnArticle } from '../article';

export const ACCOUNT_ARTICLES: OwnArticle[] = [
  {
    topic: 'sign-in',
    title: 'Signing in, and a forgotten password',
    summary: 'You don’t need your password to sign in: we can email you a code.',
    steps: [
      'On the sign-in screen, tap **Use a one-time code**.',
      'Type your email address and tap **Send the code**.',
      'Type the 6 digits, and a new password if you want one. Tap **Sign in**.',
    ],
    more: [
      {
        heading: 'The code has not come',
        text: 'Look in your junk mail, and check that you typed the address that you signed up with. A code works once, for 15 minutes. Tap **Send a new code** for another.',
      },
      {
        heading: 'I am signed in, and want a new password',
        text: 'In **Settings**, tap **Sign out**, then follow the steps above. Nothing that you logged is lost.',
      },
      {
        heading: 'Can I change my email address?',
        text: 'No, an account keeps its address. You can still sign in with the old address and your password.',
      },
      { heading: 'It says that I tried too many times', text: 'Wait for as long as the message says, then try again.' },
    ],
    keywords: 'login forgot reset locked out verification spam',
    screen: 'code',
  },
  {
    topic: 'privacy',
    title: 'Who sees your data',
    summary:
      'Your profile, plans, logs and health data are kept on your phone and on our own server. The app has no ads, and passes none of this to other companies. Our support team sees your messages, but not your weight, food or health data.',
    steps: [],
    more: [
      {
        heading: 'What does the support team see?',
        text: 'What you write or send in **Help**, your email address, your subscriptions and your app version. Your own figures in an automatic answer are filled in by your phone, and only you see them.',
      },
      {
        heading: 'Does anything go elsewhere?',
        text: 'If the app crashes, a technical report can go to Google’s Firebase Crashlytics, so that we can fix the fault.',
      },
      {
        heading: 'Can I have a copy?',
        text: 'Yes. In **Settings**, tap **Account**, then **Export my data**.',
      },
    ],
    keywords: 'privacy private personal information sell share secure safe gdpr download',
    screen: 'account',
  },
  {
    topic: 'delete-account',
    title: 'Delete your account',
    summary:
      'This removes your profile, logs, plans, messages and photos for good. It does not stop a subscription: cancel that first.',
    steps: ['In **Settings**, tap **Account**.', 'Tap **Delete account**, then **Delete everything**.'],
    more: [
      {
        heading: 'How soon is it gone?',
        text: 'From our server at once, and from our backups within 30 days. It can’t be undone.',
      },
      { heading: 'Can I keep a copy?', text: 'Yes. Tap **Export my data** on the same screen first.' },
      {
        heading: 'Is removing the app enough?',
        text: 'No. Removing the app from your phone deletes no account and stops no subscription.',
      },
    ],
    keywords: 'close erase wipe remove leave',
    screen: 'account',
  },
];

export const SUBSCRIPTION_ARTICLES: OwnArticle[] = [
  {
    topic: 'cancel',
    title: 'Cancel a subscription',
    summary:
      'You cancel in your App Store or Google Play account, and keep what you paid for until it runs out. A message to us does not cancel it.',
    steps: [
      'In **Settings**, tap **Subscription**.',
      'On your phone, tap **Manage or cancel in the store**.',
      'Choose Meal Planner there, and cancel.',
    ],
    more: [
      {
        heading: 'When should I cancel?',
        text: 'At least a day before it renews. **Subscription** shows the date that you have paid until. **Meal plan** and **Workouts** are canceled separately.',
      },
      {
        heading: 'Will I lose my information?',
        text: 'No. Everything stays, and **Today**, your food diary, water, weight and **Help** remain free.',
      },
      {
        heading: 'It is not listed in the store',
        text: 'Check that the store is signed in to the account that paid. If our team set the subscription up for you, write to us in **Help**.',
      },
    ],
    keywords: 'unsubscribe stop paying renewal billing membership end',
    screen: 'subscription',
  },
  {
    topic: 'restore',
    title: 'I paid, but it is locked',
    summary: 'Don’t buy it again. On a new phone, or after you install the app again, bring your subscription back:',
    steps: [
      'Sign in with the same email address as before.',
      'In **Settings**, tap **Subscription**, then **Restore**.',
    ],
    more: [
      {
        heading: 'It finds nothing',
        text: 'Check your connection, and that your phone’s store is signed in to the account that paid. Then write to us in **Help**, with a photo of the receipt.',
      },
      {
        heading: 'Only Workouts is locked',
        text: '**Workouts** and the **Meal plan** are two separate subscriptions.',
      },
    ],
    keywords: 'purchase premium unlock reinstall transfer paywall',
    screen: 'subscription',
  },
  {
    topic: 'refund',
    title: 'Ask for a refund',
    summary:
      'The store that took your payment decides on refunds. For an iPhone, ask at reportaproblem.apple.com. For Android, ask in Google Play, under your order history. To stop further charges, cancel as well.',
    steps: [],
    more: [
      {
        heading: 'I was charged twice',
        text: '**Meal plan** and **Workouts** are charged separately. **Subscription**, in **Settings**, shows which you have. If one was charged twice, ask the store for a refund.',
      },
      {
        heading: 'I did not pay through a store, or the store said no',
        text: 'Write to us in **Help**, with the date and the amount. Never send your card number.',
      },
    ],
    keywords: 'money back reimburse overcharged billed mistake',
    screen: 'subscription',
  },
];
