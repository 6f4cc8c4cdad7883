/** Shows the format to an editor whose catalog is empty. Its entries are drafts, so importing it offers members nothing. */
export const EXAMPLE_FILE = {
  recipes: [
    {
      title: 'Yogurt with raspberries',
      author: 'Your name',
      meal_type: 'snack',
      servings: 1,
      kcal: 132,
      carbs_g: 13.5,
      protein_g: 18.1,
      fat_g: 1.1,
      sugar_g: 8.2,
      fiber_g: 4,
      cholesterol_mg: 9,
      tags: [],
      ingredients: [
        { name: 'plain Greek yogurt', qty: 170, unit: 'g', category: 'dairy', tag: 'dairy' },
        { name: 'raspberries', qty: '1/2', unit: 'cup', category: 'produce' },
      ],
      steps: ['Spoon the yogurt into a bowl and top with the raspberries.'],
      published: false,
    },
  ],
  exercises: [
    {
      id: 'heel-raises',
      name: 'Heel raises',
      focus: 'legs',
      unit: 'reps',
      default_amount: 12,
      description: 'Hold a counter, rise onto your toes and lower slowly.',
      gentle: true,
      published: false,
    },
  ],
  challenges: [
    { title: 'First week', days: 7, tasks: [{ day: 1, exercise_id: 'heel-raises', amount: 10 }], published: false },
  ],
};
