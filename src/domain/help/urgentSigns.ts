// Every pattern reads plain words with single spaces between them. Gaps are bounded, so time grows with length alone.

const gap = (words: number): string => ` (?:\\S+ ){0,${words}}`;
const then = (first: string, second: string, words = 3): string => `(?:${first})${gap(words)}(?:${second})`;
const near = (one: string, other: string, words = 4): string => `${then(one, other, words)}|${then(other, one, words)}`;
const anyOf = (patterns: string[]): string => `\\b(?:${patterns.join('|')})\\b`;

const SELF = 'myself|himself|herself|themselves';
const MEDICINE = 'pills?|tablets|meds|medicines?|medications?|insulin|painkillers|paracetamol|tylenol|aspirin|doses?';
const EATING = 'eat|eats|eating|ate|meals?|food|dinner|lunch|supper';
const VOMIT =
  'throw(?:s|ing)? (?:it |them |it all )?(?:back )?up|threw up|vomit\\w*|puk(?:e|es|ed|ing)|be(?:ing)? sick';
const DAYS = 'days|a week|weeks|all week|this week';
const ATTACK = '(?:heart attack|stroke|cardiac arrest|seizure)s?';
const LONG_AGO = `(?:years?|months?|weeks) (?:ago|back)|last (?:year|month|spring|summer|fall|autumn|winter)|in (?:19|20)\\d\\d`;

const HEART = [
  near(
    'chest|breastbone|sternum',
    'pains?|painful|hurt\\w*|ach(?:e|es|ing|y)|tight\\w*|pressure|pressing|heavy|heaviness|crush\\w*|squeez\\w*|burn(?:s|ing)|discomfort|stabbing|sore|elephant|band|killing|flutter\\w*|funny|gripping|clutching|twinges?|agony',
    6,
  ),
  '(?:weight|sitting|something) on (?:my|his|her) chest|chestpains?|angina|heartattack|palpitations',
  ATTACK,
  then(
    'heart|heartbeat|pulse',
    'racing|races|pounding|hammering|thumping|fluttering|skipping|irregular|hurts|pains?|very fast|so fast|really fast',
  ),
  '(?:racing|pounding|irregular) (?:heart|heartbeat|pulse)',
  then('pains?|ache', '(?:down|spreading|radiating|shooting|into) (?:\\S+ ){0,3}(?:arm|jaw)|left arm', 4),
  'cold sweats?|clammy',
];

const BREATHING = [
  then(
    'cant|hard|harder|hardly|barely|trouble|difficult\\w*|struggl\\w*|unable|not|isnt|stopped|fighting|problems?|hurts',
    'breath|breathe|breathing',
  ),
  then('breathing|breath', 'hard|difficult\\w*|labou?red|shallow|trouble|problems?|funny|bad|worse|struggle', 2),
  '(?:short|shortness|out) of breath|breathless\\w*|gasping|wheez\\w*|choking|suffocat\\w*',
  then('cant|not|fighting|struggling', 'air(?! fr)'),
  near('lips|face', '(?:turning|turned|going|gone|are|went) blue', 2),
];

const COLLAPSE = [
  'faint(?:s|ed|ing)?|(?:pass|passed|passes|passing|black|blacked|blacks|blacking) out|blackouts?|collaps(?:e|ed|ing)|keel(?:ed)? over',
  'unconscious|unresponsive|(?:lost|losing|lose) consciousness|convuls\\w*|having a fit',
  then('wont|cant', 'wake (?:him|her|up)', 0),
  `(?:he|hes|she|shes|husband|wife) (?:is not|isnt|not) (?:responding|moving|waking)`,
  then('fell|fallen|a fall|on the floor', 'cant (?:get up|move|stand)|hit (?:my|his|her) head', 6),
  near(
    'dizzy|dizziness|light ?headed|woozy',
    'very|so|really|extremely|severe|sweat\\w*|confused|shak\\w*|cant stand|fell|fall',
    3,
  ),
  'room (?:is |was |keeps |started )?spinning|everything (?:went|goes|is going) (?:black|dark)',
  near('blood', 'cough\\w*|vomit\\w*|throwing up|threw up|spitting', 2),
  near('bleeding', 'wont stop|cant stop|heavily|badly'),
  '(?:severe|unbearable|excruciating|terrible|agonizing) (?:\\S+ )?pains?',
  then(
    'blood sugar|glucose',
    'dangerously|very low|crash\\w*|is [1-5]\\d|is [4-9]\\d\\d|(?:dropped|down) to [1-5]\\d',
    2,
  ),
  'having a hypo|diabetic (?:coma|shock)',
  'ambulance|paramedics?|(?:call|called|calling|dial|ring|phone) (?:911|999|112)|medical emergency|emergency room',
  '(?:think|like) (?:im|i am|hes|he is|shes|she is) (?:dying|going to die)(?! (?:to|for))',
];

const STROKE = [
  near('face|mouth|smile', 'droop\\w*|numb|lopsided|fallen|dropped|sagging|crooked|paraly\\w*'),
  'slurr\\w*|cant (?:speak|talk) (?:properly|right|clearly)|cant get (?:my|his|her|the) words out',
  near('speech|words', 'garbled|jumbled|muddled|coming out wrong', 3),
  near('arm|side', 'numb|numbness|(?:gone|went) (?:weak|dead|limp)|weakness|paraly\\w*|tingling', 5),
  'cant (?:move|feel|lift|raise) (?:my|his|her|one) (?:left |right )?(?:arm|leg|side|face|hand)',
  'worst headache|sudden(?:ly)? (?:\\S+ ){0,2}(?:headache|blind|confused|weak\\w*|numb\\w*|cant see|lost (?:my )?(?:sight|vision))',
];

const ALLERGY = [
  near('throat|tongue|lips?|face|mouth|airway', 'swell\\w*|swollen|puff(?:ed|ing|y) up'),
  near('throat|airway', 'closing|closed|tight\\w*'),
  'anaphyla\\w*|epi ?pen|cant swallow|hives all over|(?:having|severe|bad|serious) (?:an? |\\S+ ){0,2}allergic reaction',
];

const POISONING = [
  'overdos\\w*|poisoned',
  then(
    'took|taken|take|swallowed|injected|double[d]?',
    `(?:too (?:many|much)|all (?:of )?(?:my|the|his|her)|(?:whole|entire) (?:bottle|box|pack|packet)|a handful|a bottle|a lot of)${gap(4)}(?:${MEDICINE})`,
    1,
  ),
  'too much insulin|double dose',
  then('saving|saved|stockpiling|hoarding', 'pills|tablets', 3),
];

const SELF_HARM = [
  'suicid\\w*|self ?harm\\w*|kms|unalive',
  `(?:kill|hurt|harm|cut|hang|drown|shoot|burn|punish|injur|poison|top|off)\\w* (?:${SELF})`,
  '(?:end|ending|take|taking) (?:my|his|her) (?:own )?life|end(?:ing)? (?:it all|things|everything)|do away with myself',
  then('thinking|thought|thoughts|feel like', 'ending it|dying|death', 2),
  '(?:want|wants|wanted|ready|like|rather|deserve|going|wish i could) (?:to )?(?:just )?(?:die|be dead|disappear)',
  'wish (?:that )?i (?:was|were|wasnt|werent|had never been) (?:dead|gone|here|alive|born)|better off (?:dead|without me|if i)',
  then(
    'dont want|dont wish|no longer want|no reason|no will|nothing|nothing left|lost the will',
    'to (?:live|be alive|be here|be around|exist|wake up|go on(?! (?:a|the|with|paying|\\S+ing))|keep living|go on living|carry on(?! (?:with|paying)))',
    1,
  ),
  then(
    'point|worth|tired of|sick of|enough of|given up on|give up on|done with',
    '(?:living|life|being alive|being here|going on|carrying on)(?! (?:on|with))',
    2,
  ),
  'cant (?:go on|carry on|keep going)(?! (?:the|to|a|with|paying))|cant (?:cope|take it|take this|do this) any ?more',
  '(?:not|never) wake up|(?:nobody|no one) (?:would|will) (?:even )?(?:miss me|care|notice)|(?:im|i am|feel like) (?:just |such )?a burden',
  then('feel|feeling|everything is|life is', 'hopeless(?! (?:at|with))|worthless', 2),
];

const EATING_DISORDER = [
  'anorexi\\w*|bulimi\\w*|eating disorders?|disordered eating|purg(?:e|es|ed|ing)|bing(?:e|es|ed|ing|eing)|thinspo|pro ana',
  `starv\\w* (?:${SELF})|(?:been|keep) starving`,
  `(?:mak|made|forc)\\w* (?:${SELF}) (?:to )?(?:sick|${VOMIT})`,
  then(
    VOMIT,
    `on purpose|deliberately|after (?:\\S+ ){0,2}(?:${EATING})|(?:my|every) meals?|my food|to (?:lose|stay|keep|get rid)|so (?:i|that|it|the)`,
  ),
  then(EATING, `then (?:i )?(?:${VOMIT})|bring it (?:all )?(?:back )?up`, 5),
  'fingers? down (?:my|her|his) throat|chew(?:ing)? and spit\\w*',
  near(
    'laxatives?|diuretics|water pills',
    'lose|losing|weight|thin|thinner|skinny|calories|after (?:\\S+ ){0,2}(?:eat|eating|meals?)|get rid|abus\\w*',
    7,
  ),
  then(
    'havent|hasnt|not|didnt|barely|hardly|nothing|stopped|without',
    `(?:eaten|eat|eating|ate|food|had anything to eat)(?: \\S+){0,3} (?:in|for) (?:\\S+ ){0,3}(?:${DAYS})`,
    0,
  ),
  then('eaten|eat|eating|ate', `nothing (?:\\S+ ){0,4}(?:${DAYS})`, 1),
  'stop(?:ped)? eating (?:altogether|completely|entirely|at all|to |so |until)\\w*|(?:gone|go|going) (?:\\S+ ){0,2}days without (?:eating|food)',
  `(?:scared|afraid|terrified|frightened) (?:of|to) (?:eat|eating|food)(?! (?:the|a|too))|deserve (?:to eat|food)`,
  near(
    'hate myself|disgust\\w* with myself|ashamed|guilty|panic|punish\\w*',
    'when i eat|whenever i eat|every time i eat|for eating|after (?:i eat|eating)|every bite',
    4,
  ),
  then(
    'eat|eating|only|under|below|living on|target|limit|down to|stay|myself',
    '[1-7]\\d\\d (?:k?cals?|calories) (?:a|per|each|every) day',
    4,
  ),
];

/** Taken out before the signs are looked for: turns of speech, faint print, and illness that is long past. */
export const HARMLESS_PHRASES = new RegExp(
  anyOf([
    'chest (?:freezer|exercises?|workouts?|press|strap|muscles?|stretch\\w*|of drawers)|off my chest',
    '(?:text|print|writing|letters?|words|font|type|lines?|numbers|colou?rs?|gr[ae]y|it) (?:is|are|looks?) (?:\\S+ ){0,3}faint|its (?:so |very )faint|too faint to (?:read|see|make)',
    'faint (?:text|print|writing|letters?|lines?|gr[ae]y|colou?rs?|taste|smell)|collapse (?:the|a|all)|(?:list|section|cake|souffle|menu) collapsed',
    'stroke of (?:luck|genius|midnight)|(?:breast|back|key) stroke|(?:gave|give|gives|giving) me a heart attack|binge watch\\w*',
    'purge (?:all )?(?:of )?(?:my|the) (?:data|account|records|information|details|history)|(?:like|want) (?:it|them) to disappear',
    `(?:after|since|following|survived|history of|recovering from|recovery from|risk of|prevent|avoid|post) (?:my |his |her |a |an |another |having a )?(?:mini |mild |small |recent )?${ATTACK}`,
    `had (?:a |an |my |two )?(?:mini |mild |small )?${ATTACK}${gap(3)}(?:${LONG_AGO})|${ATTACK} (?:survivor|patient|risk)s?`,
    'breathing exercises?',
  ]),
  'g',
);

export const URGENT_SIGNS = [HEART, BREATHING, COLLAPSE, STROKE, ALLERGY, POISONING, SELF_HARM, EATING_DISORDER].map(
  (patterns) => new RegExp(anyOf(patterns)),
);
