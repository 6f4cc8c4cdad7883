import type { OwnArticle } from '../article';
import { EMERGENCY_GUIDANCE } from '../urgent';

export const HEALTH_ARTICLES: OwnArticle[] = [
  {
    topic: 'medical',
    title: 'Medicines, illness and pregnancy',
    summary:
      'We can’t give medical advice, and your plan takes no account of any illness, medicine or pregnancy. Please ask your doctor or pharmacist, and follow their advice over the app’s. If you feel very unwell, call 911 or your local emergency number.',
    steps: [],
    more: [
      {
        heading: 'What can I show my doctor?',
        text: 'Your **Targets**, in **Settings**. To take your meals on paper, tap **Week overview** on **Meals**, then **Print**.',
      },
    ],
    keywords:
      'diabetes insulin kidney heart blood pressure medication pills tablets warfarin pregnant breastfeeding surgery gp',
    screen: 'targets',
  },
  {
    topic: 'urgent',
    title: 'In an emergency',
    summary: EMERGENCY_GUIDANCE,
    steps: [],
    more: [
      {
        heading: 'Call at once for any of these',
        text: 'Chest pain, trouble breathing, fainting, a drooping face, slurred speech, sudden weakness, a swollen throat or tongue, or too much of a medicine.',
      },
      {
        heading: 'Outside the United States',
        text: 'Call 999 in the UK, or 112 in the European Union. In the UK and Ireland, the Samaritans answer at any hour on 116 123.',
      },
      {
        heading: 'If eating has become a struggle',
        text: 'Eating very little, making yourself sick, or feeling out of control around food deserves real help. Put the app’s targets aside, and tell your doctor or someone you trust today.',
      },
    ],
    keywords: 'ambulance urgent crisis suicide stroke attack overdose disorder',
    screen: null,
  },
];
