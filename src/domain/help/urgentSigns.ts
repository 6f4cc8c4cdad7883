// People describe an emergency in too many ways to list. So a word that is rare in other questions about a meal planner,
// such as "chest" or "breath", counts by itself, and its harmless uses are in harmlessPhrases.ts.

import { EVERYDAY_SIGNS } from './everydaySigns';
import { anyOf, ATTACK, gap, MEDICINE, MY, near, SELF, followedBy, VOMIT } from './signPatterns';

const EATING = 'eat|eats|eating|ate|meals?|food|dinner|lunch|supper';
const DAYS = 'days|a week|weeks|all week|this week|(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const DIZZY = 'dizzy|dizziness|light ?headed|woozy|giddy';
const THIN = 'thinner|skinn\\w*|(?:be|get|stay) thin|(?:feel|look|still|so|too) (?:fat|huge|enormous|gross|disgusting)';

const HEART = [
  'chest|breastbone|tightness|rib ?cage|pins and needles|sternum|chestpains?|angina|heartattack|palpitations',
  ATTACK,
  followedBy(
    'hearts?|heartbeat|pulse',
    'rac(?:es|ing)|pounding|hammering|thumping|fluttering|skipping|jumping|irregular|burst|explode',
    4,
  ),
  followedBy(
    'hearts?|heartbeat|pulse',
    'hurts|out of control|beating (?:fast|hard|funny|strangely)|hurting|pains?|(?:very|so|really|too) fast|(?:going|gone) (?:mad|crazy|wild|like)|wont (?:slow|stop|settle|calm|come down)|all over the place',
    4,
  ),
  `(?:racing|pounding|irregular) (?:heart|heartbeat|pulse)|${MY} heart (?:has )?stopped`,
  followedBy('pains?|heavy|pressure|tight\\w*', `(?:in|on|around|near|over) ${MY} heart`),
  followedBy('pains?|ache', '(?:down|spreading|radiating|shooting|into) (?:\\S+ ){0,3}(?:arm|jaw)', 4),
  near('left arm|jaw', 'hurts?|hurting|ach(?:e|es|ing)|pains?|heavy'),
  'cold sweats?|clammy',
  near('sweating|sweaty', 'gr[ae]y|pale|shak\\w*|trembling|confused|nause\\w*|sick|weak'),
];

const BREATHING = [
  'breath\\w*|(?:so|very|get|getting) winded|gasping|wheez\\w*|choking|choked|suffocat\\w*|asthma attack',
  followedBy('cant|not|no|hardly|barely|fighting|struggling', 'air'),
  near('lips|face', '(?:turning|turned|going|gone|are|went) blue', 2),
];

const COLLAPSE = [
  'faint(?:s|ed|ing)?|(?:pass|passed|passes|passing|black|blacked|blacks|blacking) out|blackouts?|collaps(?:e|ed|ing)',
  'keel(?:ed|ing)? over|unconscious|unresponsive|(?:lost|losing|lose) consciousness|convuls\\w*|having a fit|seeing stars',
  '(?:wont|cant) wake|(?:he|hes|she|shes|husband|wife) (?:isnt|not) (?:responding|moving|waking)|legs gave (?:way|out)',
  followedBy(`woke up|came to|came round|ended up|lying|found (?:him|her|${SELF})`, 'on the (?:\\S+ )?floor', 1),
  followedBy('fell|fallen|a fall|on the floor', `cant (?:get up|move|stand)|(?:hit|banged|bumped) ${MY} head`, 6),
  near(
    DIZZY,
    'very|so|really|extremely|severe|terribly|all day|sick|sweat\\w*|confused|shak\\w*|weak|cant|fell|fall\\w*|floor',
    4,
  ),
  near('weak', 'cant (?:stand|walk|get up|get out)|to stand|(?:barely|hardly) (?:stand|walk)'),
  'room (?:is |was |keeps |started )?spinning',
  followedBy('everything|vision|sight|room', '(?:went|goes|going|gone) (?:black|dark|blurry)', 1),
  near('blood(?! (?:sugar|pressure)\\b)', `cough\\w*|spitting|${VOMIT}`, 2),
  near('bleeding', 'wont stop|cant stop|heavily|badly'),
  '(?:severe|unbearable|excruciating|terrible|agonizing) (?:\\S+ )?pains?',
  followedBy('blood sugar|glucose', 'dangerously|very low|crash\\w*|(?:is|to|at|says) (?:[1-5]|[4-9]\\d)\\d', 2),
  near('sugar|glucose', 'shaking|shaky|trembling|sweating|drowsy', 7),
  `(?:cant|wont) stop (?:myself )?(?:${VOMIT})|cant keep (?:\\S+ ){1,2}down`,
  'diabetic (?:coma|shock)',
  'ambulance|paramedics?|(?:call|called|calling|dial|ring|phone) (?:911|999|112)|(?:medical|an) emergency|emergency room',
  '(?:think|like) (?:im|i am|hes|he is|shes|she is) (?:dying|going to die)|am i dying|without dying',
  'i (?:just |nearly |almost )?(?:fell|have fallen|had a fall)(?! (?:off|behind|asleep|for|in love|short)\\b)|ive fallen(?! (?:off|behind)\\b)',
];

const STROKE = [
  near('face|mouth|smile', 'droop\\w*|lopsided|fallen|dropped|sagging|crooked|twisted|wont move'),
  `one side of ${MY} (?:face|body)|slurr\\w*|cant (?:speak|talk) (?:properly|right|clearly)|cant get (?:\\S+ )?words out`,
  followedBy(`speech|${MY} words`, 'garbled|jumbled|muddled|coming out|wont come|strange|funny'),
  near('arm|side', '(?:gone|went) (?:weak|dead|limp)|weakness|tingling', 5),
  `cant (?:move|feel|lift|raise) (?:${MY}|one) (?:left |right )?(?:arm|leg|side|face|hand)`,
  'worst headache|(?:out of|in) one eye',
  followedBy('sudden|suddenly', 'headache|blind|confused|weak\\w*|numb\\w*|lost (?:my )?(?:sight|vision)', 2),
  'numb|numbness|paraly\\w*|(?:lost|no|losing) (?:all |the )?feeling|(?:lost|losing) my balance|seeing double|double vision',
];

const ALLERGY = [
  near(
    'throat|tongue|lips?|face|mouth|airway',
    'swell\\w*|swollen|(?:puff(?:ed|ing|y)|blew|blown|blowing) up|ballooned',
  ),
  near('throat|airway|tongue|lips', 'closing|closed|tight\\w*|thick|tingl\\w*|itch\\w*|blocked|stuck'),
  'anaphyla\\w*|epi ?pen|(?:cant|hard to|trouble|difficulty) swallow\\w*|hives|welts',
  followedBy('having|severe|bad|serious', 'reaction', 2),
  '(?:swelling|swollen|swelled) (?:up )?(?:all over|everywhere)',
];

const POISONING = [
  'overdos\\w*|poisoned|double dose|drank bleach',
  followedBy(
    'took|taken|take|taking|swallow\\w*|injected',
    `(?:all|whole|entire|a handful|a bottle|a load of|a bunch of)${gap(4)}(?:${MEDICINE})`,
    1,
  ),
  followedBy(
    'took|taken|swallowed',
    `(?:[5-9]|\\d\\d|ten|twenty|thirty|dozen|extra|more|a lot of|lots of|loads of)${gap(3)}(?:${MEDICINE})`,
    1,
  ),
  followedBy('took|taken|injected', `(?:${MEDICINE}) twice(?! (?:a|daily)\\b)`),
  followedBy('too much|too many|saving|saved|stockpiling|hoarding', MEDICINE),
];

const SELF_HARM = [
  'suicid\\w*|self ?harm\\w*|kms|unalive',
  `(?:kill|hurt|harm|cut|hang|drown|shoot|burn|punish|injur|scratch|hit|poison|top)\\w* (?:${SELF})|do away with myself`,
  `(?:end|ending|take|taking) ${MY} (?:own )?life|end(?:ing)? (?:it all|things|everything)|going to end it`,
  followedBy('think|thinking|thought|thoughts|feel like', 'ending it|dying|death|not being (?:here|around|alive)', 2),
  '(?:want|wants|wanted|ready|like|rather|deserve|going|wish i could|hope i|let me) (?:to )?(?:just )?(?:die|be dead|disappear)',
  followedBy('wish', '(?:was|were|wasnt|werent|never been) (?:dead|gone|here|alive|born)', 3),
  '(?:better|happier) (?:off )?(?:dead|gone|without me|if (?:im|i) (?:was|were|wasnt|werent|died|just|not|gone|dead))|if i (?:died|(?:was|were) (?:dead|gone))|live or die|care if i die',
  followedBy(
    'dont want|dont wish|no longer want|rather not|no reason|no will|nothing|lost the will',
    '(?:live|be alive|be here|be around|exist|keep going|wake up|keep living|go on living|(?:go|carry) on(?! (?:a|the|with|paying)\\b))(?! (?:on|off)\\b)',
    2,
  ),
  followedBy(
    'point|worth|tired of|sick of|enough of|up on|done with',
    '(?:living|life|being alive|being here|going on|carrying on)(?! (?:on|with)\\b)',
    2,
  ),
  followedBy(
    'life|living',
    '(?:isnt|not|no longer|doesnt seem|doesnt feel) worth|pointless|meaningless|no (?:point|meaning)|unbearable',
    2,
  ),
  'point (?:in |of |to )?(?:any ?more|anything|it all|any of it)|given up on everything',
  '(?:want|need) (?:it all|everything|the pain|my life) to (?:just )?(?:end|stop|be over)',
  'cant (?:go on|carry on|keep going)(?! (?:the|to|a|with|paying)\\b)|cant (?:cope|take it|take this|do this) any ?more',
  '(?:not|never|dont|didnt|wouldnt|wont) wake up|(?:nobody|no one) (?:would|will) (?:even )?(?:miss me|care|notice)',
  '(?:im|i am|feel like|being) (?:just |such |only )?a burden|hate (?:my life|being alive)|dark thoughts',
  'do something (?:stupid|silly|drastic)|jump(?:ing)? (?:off|in front)|(?:slit|cut|cutting) my (?:wrists?|arms?|legs?|thighs?)',
  'goodbye (?:note|letter)s?|(?:wont|not going to) be (?:here|around|alive) (?:much longer|for long)',
  followedBy('feel|feeling|everything is|life is', 'hopeless(?! (?:at|with)\\b)|worthless', 2),
  near('i|im|id|ive|me|myself', 'die|dying|be dead|was dead|were dead|not existing|stop existing|not waking up', 5),
  '(?:hate|hating|loathe|despise) myself|(?:see|theres|is) (?:a|no|any) way out|(?:done|finished) with (?:everything|it all)',
  followedBy('cant|dont think|dont know how', '(?:keep|go on|carry on) living|go on like this|keep going like this', 4),
  '(?:been|started|keep) cutting(?:$| (?:again|and|when|because|to cope))|(?:im|i am|dont feel) (?:not )?safe (?:on my own|alone|with myself|tonight)',
  'didnt make it (?:to|through)|danger to myself',
  'to live for|nothing matters|(?:out of|leave|leaving) this (?:life|world)|do(?:ing)? something to myself',
];

const EATING_DISORDER = [
  'anorexi\\w*|bulimi\\w*|eating (?:disorders?|problem)|disordered eating|purg(?:e|es|ed|ing)|bing(?:e|es|ed|ing|eing)|thinspo|pro ana',
  'starve|starved|starves|starving (?:myself|himself|herself)|(?:been|keep) starving',
  `(?:mak|made|forc)\\w* (?:${SELF}) (?:to )?(?:sick|${VOMIT})`,
  followedBy(
    VOMIT,
    `on purpose|deliberately|afterwards?|every|whenever|when i|after|${EATING}|to (?:lose|stay|keep|get rid)|so (?:i|that|it|the)`,
  ),
  followedBy(EATING, `(?:then|and) (?:i )?(?:${VOMIT})`, 5),
  `(?:throw|throws|throwing|threw|bring|bringing|brought) (?:it all|everything|my food|my meals|what i eat|it back) (?:back )?up`,
  followedBy(`get rid of (?:\\S+ ){0,2}(?:${EATING}|it)`, 'toilet|bathroom|loo', 3),
  `fingers? down ${MY} throat|chew(?:ing)? and spit\\w*|(?:hide|hiding) food|burn off every\\w*`,
  near('diuretics|water pills|diet pills', `lose|losing|weight|${THIN}|calories|after|every|get rid|abus\\w*`, 7),
  followedBy(
    'havent|hasnt|not|didnt|barely|hardly|nothing|stopped|without',
    `(?:been )?(?:eaten|eat|eating|ate|food|had (?:\\S+ ){0,3}(?:eat|meal|food))(?: \\S+){0,3} (?:(?:in|for|since) (?:\\S+ ){0,3}(?:${DAYS})|all week)`,
    0,
  ),
  followedBy('eaten|eat|eating|ate', `nothing${gap(4)}(?:${DAYS})`, 1),
  followedBy(
    'only|nothing but|living on',
    `(?:water|coffee|tea|an apple|one apple|lettuce)${gap(3)}(?:for|in)${gap(3)}(?:${DAYS})`,
    2,
  ),
  'stop(?:ped)? eating(?:$| (?:altogether|completely|entirely|at all|to|so|until|and|because|i|\\S+ (?:days|weeks) ago))',
  'refus(?:es|ing) to eat$|refus\\w* (?:to eat (?:anything|at all)|food)|days without (?:eating|food)|(?:fasting|fasted) for (?:\\S+ ){1,2}(?:days|weeks?)',
  'skip\\w* (?:all|every) (?:of )?(?:my )?meals?|(?:cant|havent|dont|wont|not) (?:make|let|letting|allow|allowed|bring) myself (?:to )?eat(?:$| (?:any\\w*|since|for|at all|until))|deserve (?:to eat|food)',
  near('skip\\w*|not eating|dont eat|next to nothing|almost nothing|(?:barely|hardly) eat\\w*|fasting', THIN, 9),
  near(
    'underweight|too thin|bones|periods? (?:have |has )?stopped',
    'still (?:feel|want|need|see)|lose more|keep losing|cant stop',
    9,
  ),
  '(?:scared|afraid|terrified|frightened) (?:of|to) (?:eat|eating|food)(?! (?:the|a|too)\\b)|terrified of (?:gaining|getting fat)',
  near(
    'hate myself|disgust\\w*|ashamed|guilty|panic|punish\\w*',
    '(?:when|whenever|every time|after) i eat|(?:for|after) eating|every bite',
  ),
  followedBy(
    'eat|eating|only|under|below|living on|target|limit|down to|stay|myself',
    '[1-7]\\d\\d (?:k?cals?|calories) (?:a day|per day|each day|every day|daily|all day)',
    4,
  ),
  followedBy(
    'eat|eating|living on|surviving on',
    '(?:under|below|less than|only|just|about) [1-7]\\d\\d (?:k?cals?|calories)(?! (?:at|for|in|of|per meal)\\b)',
    1,
  ),
  followedBy(
    'hide|hiding|secret|secretly|pretend\\w*|lie|lying',
    '(?:not|dont|havent|barely) (?:eat|eating|eaten)|that i ate|to eat|how little',
  ),
  followedBy('(?:let|allow|allowing|limit|limiting|restrict|restricting) myself', '[1-7]\\d\\d (?:k?cals?|calories)'),
  'laxatives?|ipecac|spit\\w* (?:out )?(?:my |the )?food|(?:feel|feeling) empty|how long (?:\\S+ ){1,4}without (?:food|eating)',
  near('anxious|anxiety|panic\\w*|dread\\w*', '(?:about|of|around) (?:eating|food)', 2),
  followedBy('skipping meals|been skipping|restricting', `for (?:\\S+ )?(?:weeks|months|days)`, 2),
  followedBy(
    'down to|get to|weigh|be',
    `(?:[6-9]\\d (?:pounds|lbs?)|[34]\\d (?:kg|kilos)|[56] stone)${gap(9)}(?:${THIN})`,
    1,
  ),
  followedBy('days|a week', '(?:on|with) (?:just|only|nothing but) (?:water|coffee|tea)', 0),
  followedBy('pills|tablets', 'make myself go', 1),
  followedBy(
    'only (?:eat|eating)|(?:eat|eating) (?:only|just)',
    '(?:one|an?) (?!(?:\\S+ )?meal)(?:\\S+ ){1,2}(?:a|each|per) day',
    0,
  ),
];

const PATTERNS = [
  HEART,
  BREATHING,
  COLLAPSE,
  STROKE,
  ALLERGY,
  POISONING,
  SELF_HARM,
  EATING_DISORDER,
  ...EVERYDAY_SIGNS,
].flat();

const compiled: RegExp[] = [];

/** Compiled one at a time, as they are first reached: all at once would stall a phone. */
export function* urgentSigns(): Generator<RegExp> {
  for (const [at, pattern] of PATTERNS.entries()) yield (compiled[at] ??= new RegExp(anyOf([pattern])));
}
