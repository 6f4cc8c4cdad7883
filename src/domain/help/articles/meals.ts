import type { OwnArticle } from '../article';

export const MEAL_ARTICLES: OwnArticle[] = [
  {
    topic: 'targets',
    title: 'Your daily targets',
    summary:
      'We work out your targets from your sex, age, height, weight, goal and activity. To change them, open **Settings** and tap **Profile**.',
    steps: [],
    more: [
      {
        heading: 'How is the calorie target worked out?',
        text: 'We estimate what your body uses at rest, with the Mifflin-St Jeor formula, and add your activity. If your goal is below your weight, we take off 500 calories. We never go under 1,200 for a woman or 1,500 for a man.',
      },
      {
        heading: 'And the other targets?',
        text: 'Carbs give 40% of your calories, protein 25% and fat 35%. Sugar stays within 10%, and cholesterol within 300 mg.',
      },
      {
        heading: 'Can I type in my own number?',
        text: 'No. The targets always come from your profile. If your doctor gave you a different number, follow your doctor.',
      },
      {
        heading: 'Why did my target change?',
        text: 'It is worked out again when you change your profile, or when your weight moves by 1 kg (2.2 lb) or more.',
      },
    ],
    keywords: 'allowance budget kcal macros high low lose gain',
    screen: 'targets',
  },
  {
    topic: 'adjust-day',
    title: 'A day that says “Adjust”',
    summary:
      '**Adjust this day** means that the day’s meals miss one of your limits. You did nothing wrong: the day says which limit, and by how much.',
    steps: ['On **Meals**, open that day.', 'Tap **Get closer** and choose a change.'],
    more: [
      {
        heading: 'When does a day fit?',
        text: 'When its calories are within 10% of your target and not under your minimum, and its carbs, sugar and cholesterol are not over their limits.',
      },
      {
        heading: 'Why was it planned that way?',
        text: 'When no mix of the recipes that suit you fits, we plan the closest day. Allowing more foods in **Diets and dislikes** gives us more to choose from.',
      },
      {
        heading: 'I ate something that was not planned',
        text: 'If it takes today past a limit, **Meals** offers **Fit the rest of today**. One day off target is all right.',
      },
    ],
    keywords: 'warning flag flagged amber orange yellow over under exceed',
    screen: 'meals',
  },
  {
    topic: 'swap',
    title: 'Swap a meal',
    summary: 'You can trade a planned meal for another. Every choice that we offer keeps your day within your limits.',
    steps: ['On **Meals**, tap **Swap** on the meal.', 'Tap the dish that you would like.'],
    more: [
      { heading: 'I changed my mind', text: 'Tap **Undo** at the bottom of the screen, or swap again.' },
      {
        heading: 'Why are there few choices, or none?',
        text: 'We only offer dishes for the same meal that suit your diet and fit the day. If none does, tap **Plan a new day**.',
      },
      {
        heading: 'There is no Swap button',
        text: 'A meal that you have eaten, or one on a day that has passed, can’t be changed.',
      },
      {
        heading: 'I want a whole new day or week',
        text: 'Under the day’s meals, tap **Change the plan**, then **Plan this day again** or **Plan the rest of the week again**. To hold on to a meal, first tap **More** on it, then **Keep this meal**.',
      },
    ],
    keywords: 'replace switch exchange substitute alternative different menu supper',
    screen: 'meals',
  },
  {
    topic: 'dislikes',
    title: 'Leave out foods you don’t like',
    summary: 'Tell us once, and we leave that food out of the meals to come.',
    steps: [
      'In **Settings**, tap **Diets and dislikes**.',
      'Tap each food, or type it under **Other foods**.',
      'Tap **Save**.',
    ],
    more: [
      {
        heading: 'It is just one recipe that I don’t like',
        text: 'Open the recipe and tap **Mark disliked**. It won’t be planned again.',
      },
      {
        heading: 'I want a food or a recipe back',
        text: 'In **Diets and dislikes**, tap the food again, then **Save**. Recipes are listed at the end: tap **Take back**.',
      },
      {
        heading: 'It still shows up',
        text: 'Check the spelling under **Other foods**, and put commas between the foods. Meals that you have eaten, and past days, stay as they were.',
      },
      {
        heading: 'Is this enough for an allergy?',
        text: 'No. This is not an allergy guarantee. Always read the ingredients and the labels.',
      },
    ],
    keywords: 'hate avoid exclude remove block never mushrooms fish onions',
    screen: 'dislikes',
  },
  {
    topic: 'diets',
    title: 'Special diets and allergies',
    summary:
      'Your meals can be **Vegetarian**, **Vegan**, **Pescatarian**, **Gluten-free**, **Dairy-free** or **Nut-free**. This is not an allergy guarantee: always read the ingredients and the labels.',
    steps: ['In **Settings**, tap **Diets and dislikes**.', 'Choose any that apply, then tap **Save**.'],
    more: [
      {
        heading: 'What happens to my plan?',
        text: 'Meals to come that no longer suit you are replaced, and **Meals** tells you which.',
      },
      {
        heading: 'My diet is not on the list',
        text: 'There is no setting for keto, low-salt, halal or kosher. You can leave out single foods, such as pork, shellfish, eggs or soy, on the same screen.',
      },
    ],
    keywords: 'allergic celiac coeliac lactose intolerant wheat milk peanut plant veggie meat',
    screen: 'dislikes',
  },
  {
    topic: 'servings',
    title: 'Servings and portions',
    summary:
      'We size each portion so that the day meets your targets. “1¼ servings” is one serving of the recipe and a quarter more. The recipe shows the amounts for your portion.',
    steps: ['On **Meals**, tap **More** on the meal.', 'Tap **Smaller** or **Bigger** to change the servings.'],
    more: [
      {
        heading: 'It won’t go higher or lower',
        text: 'Servings run from ½ to 4. A step that would take the day past a limit is not made, and we say which limit.',
      },
      {
        heading: 'I cook for more than one',
        text: 'The plan and the shopping list are for one person. In a recipe, tap **Whole recipe** to see its full amounts.',
      },
      { heading: 'I only ate some of it', text: 'Tap **More** on the meal, then **I ate half**.' },
      {
        heading: 'I would like leftovers',
        text: 'On **Meals**, tap **Change the plan** and turn on **Cook less**. You then cook lunch and dinner once for two days.',
      },
    ],
    keywords: 'helping plate big small double scale family husband wife people fraction',
    screen: 'meals',
  },
  {
    topic: 'shopping-list',
    title: 'The shopping list',
    summary:
      'The list adds up the ingredients of the week’s meals, by kind of food, and follows every swap. Tap a line to check it off. Tap **Add item** for anything else that you need.',
    steps: [],
    more: [
      { heading: 'Where is it?', text: 'Tap **Shopping list** on **Today** or **Meals**. The arrows change the week.' },
      { heading: 'I don’t see Add item, Print or Share', text: 'Tap **More** at the top first.' },
      {
        heading: 'I already have something',
        text: 'Check it off. If you always do, tap **Details**, then **I always have this**.',
      },
      {
        heading: 'Can I take it on paper, or send it?',
        text: 'Yes. **Print** and **Share** give what is still to buy.',
      },
      {
        heading: 'Will a new plan erase my own items?',
        text: 'No. Your own items and your check marks are kept.',
      },
      {
        heading: 'The list is empty',
        text: 'Tap **Plan this week**. The list comes with the **Meal plan** subscription.',
      },
    ],
    keywords: 'grocery groceries supermarket store shop tick aisle',
    screen: 'shopping',
  },
];
