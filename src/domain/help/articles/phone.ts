import type { OwnArticle } from '../article';

export const PHONE_ARTICLES: OwnArticle[] = [
  {
    topic: 'text-size',
    title: 'Make the text larger',
    summary: 'The whole app can show its text at up to twice the size.',
    steps: ['In **Settings**, tap **Text size**.', 'Choose **Large**, **Larger** or **Largest**.'],
    more: [
      {
        heading: 'I need it larger still',
        text: 'The app also follows the text size in your phone’s own settings, under Display or Accessibility. If the text is too big, turn that down.',
      },
      {
        heading: 'Can it be read to me?',
        text: 'Yes. Tap **Read aloud** on **Meals**, or after **Start cooking** in a recipe.',
      },
      { heading: 'The screen is too bright or too dark', text: 'The app follows your phone’s light or dark mode.' },
    ],
    keywords: 'font letters print writing small tiny bigger zoom eyes eyesight glasses contrast',
    screen: 'textSize',
  },
  {
    topic: 'units',
    title: 'Pounds or kilograms',
    summary: 'The app can show pounds, feet and ounces, or kilograms, centimeters and milliliters.',
    steps: ['In **Settings**, tap **Units and week**.', 'Choose **Imperial** or **Metric**.'],
    more: [
      {
        heading: 'Does it change what I logged?',
        text: 'No. Your figures are only shown the other way, and you can switch back at any time.',
      },
      { heading: 'Can I use stones?', text: 'No. One stone is 14 pounds, so 11 stone 4 is 158 pounds.' },
    ],
    keywords: 'kg kilos lb lbs cm inches grams cups measurements convert',
    screen: 'units',
  },
  {
    topic: 'health-sync',
    title: 'Steps and heart rate',
    summary:
      'Steps, calories burned and heart rate come from Apple Health on an iPhone, or Health Connect on Android. We need your permission to read them.',
    steps: [
      'In **Settings**, tap **Health data**.',
      'Turn on **Read health data**, and allow all three when your phone asks.',
    ],
    more: [
      {
        heading: 'My steps are missing or behind',
        text: 'Look in Apple Health or Health Connect first: we can only show what is there.',
      },
      {
        heading: 'It still says “Connect health data”',
        text: 'Your phone has not given permission. In **Health data**, tap **Open Apple Health** or **Open Health Connect**, and allow Meal Planner there.',
      },
      { heading: 'Do calories burned let me eat more?', text: 'No. They never change your calorie target.' },
      {
        heading: 'Does it work with my watch?',
        text: 'Yes, if the watch’s own app shares with Apple Health or Health Connect. A phone alone does not measure heart rate.',
      },
    ],
    keywords: 'fitbit garmin samsung google fit pedometer pulse sync tracker walking',
    screen: 'health',
  },
  {
    topic: 'reminders',
    title: 'Reminders',
    summary: 'Your phone can remind you of meals, water and weighing.',
    steps: [
      'In **Settings**, tap **Reminders**.',
      'Tap a reminder to turn it on or off.',
      'Tap **Earlier** or **Later** to move its time.',
    ],
    more: [
      {
        heading: 'They don’t arrive',
        text: 'If **Reminders** shows **Allow notifications** or **Open phone settings**, tap it. Do Not Disturb or a battery saver can also hold them back.',
      },
      {
        heading: 'I have a new phone',
        text: 'Reminders are set on each phone, and end when you sign out. They don’t come in a web browser.',
      },
    ],
    keywords: 'notifications alerts alarm beep buzz nudge stop',
    screen: 'reminders',
  },
  {
    topic: 'offline',
    title: 'Using the app with no connection',
    summary:
      'Your meals, shopping list and logging all work with no connection. What you enter is saved on this phone, and sent by itself when you are back online.',
    steps: [],
    more: [
      {
        heading: 'What needs a connection?',
        text: 'Signing in, buying, fetching the recipes for the first time, and days older than three months. So does **Look up**: use **Enter manually** or **Recent foods** until you are back online.',
      },
      {
        heading: 'It says that something is waiting',
        text: '**Saved here, waiting to be sent.** means that all is well. Don’t remove the app while it shows.',
      },
      {
        heading: 'My other phone or tablet is behind',
        text: 'Sign in to both with the same email address, and open the app on each with a connection. If you changed the same thing on both, the later change stays.',
      },
    ],
    keywords: 'offline internet wifi signal airplane travel vacation holiday sync device ipad',
    screen: 'today',
  },
];
