import type { OwnArticle } from '../article';

export const TRACKING_ARTICLES: OwnArticle[] = [
  {
    topic: 'log-food',
    title: 'Log what you ate',
    summary: 'For a planned meal, tap **Log eaten** on **Meals**. For anything else:',
    steps: [
      'On **Today**, tap **Add food**.',
      'Type it as you would say it, like “2 eggs and toast”, and tap **Look up**.',
      'Check the amounts, then tap **Save**.',
    ],
    more: [
      {
        heading: 'My food is not found',
        text: 'Try plainer words. Or tap **Enter manually** and copy the figures from the package. There is no barcode scanner.',
      },
      { heading: 'It found the wrong food', text: 'Tap **Not this?** to choose another.' },
      { heading: 'I eat the same thing often', text: 'Find it under **Recent foods** and tap **Log**.' },
      {
        heading: 'I forgot yesterday',
        text: 'On **Meals**, open that day and tap **Add food**. It is logged for that day.',
      },
    ],
    keywords: 'record enter track diary snack restaurant homemade scan',
    screen: 'addFood',
  },
  {
    topic: 'fix-log',
    title: 'Correct or delete a food you logged',
    summary: 'Anything in your food diary can be changed.',
    steps: [
      'On **Today**, tap **Details and diary**.',
      'Tap **Edit** on the food.',
      'Change it and tap **Save**, or tap **Delete**.',
    ],
    more: [
      {
        heading: 'It is on the wrong day',
        text: 'Tap **Edit** on the food, then **Day before** or **Day after**, and **Save**.',
      },
      {
        heading: 'I tapped Log eaten by mistake',
        text: 'On **Meals**, tap **More** on that meal, then **Not eaten after all**.',
      },
      { heading: 'I deleted the wrong one', text: 'Tap **Undo** at the bottom of the screen, before you leave it.' },
    ],
    keywords: 'fix remove twice duplicate accident error entry amount',
    screen: 'carbs',
  },
  {
    topic: 'net-carbs',
    title: 'Net carbs and the carb counter',
    summary:
      'Net carbs are the carbs in a food, less its fiber. The **Carb counter** on **Today** adds them up for what you have logged.',
    steps: [],
    more: [
      {
        heading: 'Why are there two carb figures?',
        text: 'The large one is net carbs. Your daily limit is for all carbs, fiber included, so the bar and the amount left count all carbs.',
      },
      {
        heading: 'Where did they come from?',
        text: 'Tap **Details and diary** to see each food, and the last 7 days.',
      },
      {
        heading: 'It differs from my food label',
        text: 'A US label includes fiber in its carbs. A UK or EU label has already taken it off. When you type in a label, we ask which kind it is. We don’t take off sugar alcohols.',
      },
      {
        heading: 'Can I dose insulin by it?',
        text: 'No. The figures are estimates. Ask your doctor how to count carbs for your medicine.',
      },
    ],
    keywords: 'carbohydrates fibre total subtract minus',
    screen: 'carbs',
  },
  {
    topic: 'water',
    title: 'Keep track of water',
    summary:
      'On **Today**, tap **Add a glass** for each 250 ml (about 8 fl oz). **Other amount** takes a different size, and **Take back** removes the last drink.',
    steps: [],
    more: [
      {
        heading: 'How is my water target set?',
        text: 'It is 35 ml for each kilogram that you weigh, rounded to whole glasses. If your doctor told you to drink less, follow your doctor.',
      },
      {
        heading: 'Do tea and coffee count?',
        text: 'That is up to you: the water card counts only what you add to it. To count a drink’s calories, use **Add food**.',
      },
      { heading: 'It went back to zero', text: 'Each day starts afresh at midnight. **Progress** shows earlier days.' },
    ],
    keywords: 'hydration fluids bottle cup thirsty',
    screen: 'today',
  },
  {
    topic: 'weight',
    title: 'Log your weight',
    summary: 'We keep one weight for each day. To correct it, log it again: the new one replaces the old.',
    steps: ['On **Today** or **Progress**, tap **Log weight**.', 'Type your weight and tap **Save weight**.'],
    more: [
      {
        heading: 'Where is my chart?',
        text: 'On **Progress**. Charts longer than 7 days come with the **Meal plan** subscription.',
      },
      {
        heading: 'An earlier weight is wrong',
        text: 'Tap **Log weight**, then tap it under **Your weights** to change or delete it.',
      },
      {
        heading: 'How often should I weigh myself?',
        text: 'Once a week is enough, at the same time of day. Weight goes up and down from day to day, so look at the trend.',
      },
      { heading: 'How do I change my goal?', text: 'In **Settings**, tap **Profile** and change **Goal weight**.' },
      {
        heading: 'Does it change my targets?',
        text: 'Yes, once your weight has moved by 1 kg (2.2 lb) or more.',
      },
    ],
    keywords: 'scale scales graph lost gained history',
    screen: 'logWeight',
  },
  {
    topic: 'workouts',
    title: 'Workouts and challenges',
    summary:
      'On **Workouts** you can join a challenge, or get a plan of your own. Every exercise can be done at home with no equipment. Workouts have their own subscription, apart from the **Meal plan**.',
    steps: [],
    more: [
      {
        heading: 'I subscribed, and Workouts is locked',
        text: 'The **Meal plan** subscription does not include workouts. **Subscription**, in **Settings**, shows which you have.',
      },
      {
        heading: 'How do I get my own plan?',
        text: 'Tap **Make my plan**, choose your days, your minutes and what to work on, then tap **Save my plan**. On a workout day, tap **Start workout**.',
      },
      {
        heading: 'How do challenges work?',
        text: 'Open one under **Challenges** and tap **Join this challenge**. If you miss a day, you carry on where you stopped. **Leave this challenge** ends it.',
      },
      {
        heading: 'They are too hard',
        text: 'Under **My plan**, tap **Change my plan** and turn on **Gentle exercises only**. In a workout you can **Skip** any exercise.',
      },
      {
        heading: 'Is it safe for me?',
        text: 'Ask your doctor first if you have an illness or an injury. Stop at once if you feel pain, dizziness or shortness of breath.',
      },
    ],
    keywords: 'exercise fitness training routine gym timer',
    screen: 'workouts',
  },
];
