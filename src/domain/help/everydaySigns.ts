// Frightened people seldom name the emergency. They say what they see: a part of the body and what is wrong with it, a
// person and their state, a medicine and an amount. So these signs pair two kinds of word, in any wording between.

import { gap, MEDICINE, MY, near, SELF, followedBy, VOMIT } from './signPatterns';

const RELATIVE =
  'husbands?|wifes?|partner|mums?|moms?|mother|dads?|father|sister|brother|friend|neighbou?r|son|daughter|grand(?:ma|pa|son|daughter|dad)|gran|nan|aunt|uncle|hubby';
const SOMEONE = `he|hes|she|shes|${RELATIVE}`;
const ANYONE = `i|im|ive|${SOMEONE}`;
const UNABLE = 'cant|wont|isnt|doesnt|not|unable to|barely|hardly|struggling to|stopped';
const BECAME = 'gone|went|going|goes|turned|turning|looks?|come over|came over';
const GROUND = '(?:floor|ground|carpet|tiles|lino|pavement|sidewalk|driveway|rug|bottom of the stairs)';
const LIMB = 'arms?|legs?|hands?|foot|(?:left|right|one) side';
const SWEATING = 'sweat\\w*|drenched|soaked|perspir\\w*';
const MUDDLED =
  'confused|muddled|disorient\\w*|delirious|incoherent|drowsy|groggy|woozy|cant think|(?:not|isnt) making (?:any )?sense|(?:acting|acts|sounds?|seems?) (?:drunk|strange|odd|funny)';
const UNWELL = `(?:feel|feels|feeling|felt|${BECAME}) (?:\\S+ ){0,2}(?:odd|queer|peculiar|strange|funny|weird|awful|dreadful|terrible|ill|unwell|poorly|wobbly)`;

const HEART = [
  near(
    'ribs|between (?:my|his|her) shoulder\\w*|upper back|jaw|left (?:arm|shoulder)',
    `tight\\w*|squeez\\w*|crush\\w*|pressure|pressing|vi[cs]e|band|belt|stabbing|tearing|ripping|ach\\w*|pains?|${SWEATING}`,
    6,
  ),
  near(
    'indigestion|heartburn|pains?|ache|nause\\w*',
    `${SWEATING}|(?:through|round) to ${MY} back|(?:up|into) ${MY} (?:neck|jaw)`,
    8,
  ),
  followedBy(
    `${MY} heart|hearts|heart is|heart keeps|heartbeat`,
    'jump\\w*|flip\\w*|flop\\w*|miss\\w*|bang\\w*|thud\\w*|gallop\\w*|quiver\\w*|stopping|giving out|playing up|funny|haywire|erratic',
    2,
  ),
  followedBy('pulse|heart rate|heartbeat', '(?:1[4-9]\\d|2\\d\\d|[23]\\d)(?! (?:minutes|days|hours)\\b)', 3),
  followedBy('blood pressure|bp', '(?:1[89]\\d|2\\d\\d|[5-7]\\d over)', 4),
  `clutch\\w* (?:at )?${MY}|elephant (?:is )?(?:sitting|standing|on)|nitro\\w*|gtn|defib\\w*|cpr|(?:has|got|theres) no pulse(?! reading)|find a pulse`,
  near('pacemaker|icd', 'shock\\w*|fir(?:ed|ing)|went off|going off'),
  'breast bone|(?:squeezing|crushing|gripping) (?:feeling|sensation)|broken? out in a sweat|(?:dripping|pouring) (?:with )?sweat|(?:terrible|awful|dreadful) colou?r',
];

const BREATHING = [
  'windpipe|airways?|heimlich|gurgl\\w*|rattling|drowning|smother\\w*|strangl\\w*|panting|out of puff|(?:so|very|all|get) puffed|down the wrong (?:way|pipe|hole)',
  followedBy(
    UNABLE,
    '(?:finish|get out|say) a (?:\\S+ )?sentence|cough it up|(?:enough|any) (?:air|oxygen)|(?:get|catch) my wind|lie (?:flat|down) without',
    4,
  ),
  near('inhaler|puffer|nebuli[sz]er|oxygen', `${UNABLE}|worse|empty|low|dropp\\w*|[5-8]\\d`),
  near('lungs?', 'fill\\w*|full|burn\\w*|hurt\\w*|tight|fire|wont'),
  '(?:gulp|gasp|fight)\\w* for air|(?:turning|turned|going) (?:purple|blue)|froth',
];

const COLLAPSE = [
  followedBy(
    SOMEONE,
    `(?:${UNABLE}) (?:wake|waking|answer(?:ing)? me|respond\\w*|stir\\w*|move|moving|speak|talk|stand|get up|come round|coming round|open ${MY} eyes|stay awake|recogni[sz]e|know (?:me|who|where))`,
    7,
  ),
  followedBy(
    UNABLE,
    `rouse|(?:get|keep) (?:him|her|${SELF}) (?:back )?(?:up|off the|awake|to wake)|get (?:back )?up (?:off|from) the|get back up|get out of the (?:bath|tub)`,
    1,
  ),
  followedBy(
    SOMEONE,
    `(?:${BECAME}) (?:\\S+ ){0,2}(?:gr[ae]y|blue|purple|white|pale|limp|floppy|stiff|rigid|cold|yellow)`,
    5,
  ),
  followedBy(
    ANYONE,
    `(?:on|to|hit) the (?:\\S+ )?${GROUND}(?! (?:exercis\\w*|for (?:the )?exercis\\w*))(?: \\S+){0,8} (?:hurts?|pain|cant|wont|help|alone|nobody|since|hours|stuck|not moving)`,
    3,
  ),
  followedBy(
    `(?:${SOMEONE}) (?:is|was)|hes|shes|im|i am|been|stuck|laying|lying|found`,
    `on the (?:\\S+ )?${GROUND}`,
    1,
  ),
  followedBy(SOMEONE, '(?:fell|fallen|had a fall|slipped|tripped|toppled)(?! (?:in love|for|out with|up)\\b)', 2),
  '(?:had|took|taken) a (?:\\S+ )?(?:tumble|spill|fall|turn(?! at)|fit)|funny turn|(?:fell|fallen|tumbled) (?:down|over|backwards|out of (?:bed|the))|i (?:slipped|tripped) (?:on|in|over)',
  'slumped|out cold|ashen|lifeless|jerking|twitching all|foaming|frothing|eyes (?:have |are )?roll\\w*|concuss\\w*|knocked (?:\\S+ )?out cold',
  `(?:hit|bang|bump|crack|knock|split|gash|smack|bash|whack|cut)\\w* (?:the back of )?${MY} head|(?:broke|broken) (?:${MY}|a) (?:hip|leg|arm|wrist|ankle)|hip is broken`,
  'bleeding(?! (?:me|us) dry)|(?:lots? of|much|pool of|passing|losing) blood(?! (?:sugar|pressure|tests?|work)\\b)|blood (?:everywhere|all over|pouring|in (?:my|the) (?:stool|toilet))',
  near(`${VOMIT}|brought up`, 'coffee grounds|black|red|all (?:day|night)|for (?:\\S+ )?days', 5),
  near('stools?|poo|poop|bowel\\w*', 'black|tar|tarry|blood\\w*'),
  'agony|doubled over|(?:worst|awful|dreadful|horrible|horrendous|searing|stabbing|crushing) (?:\\S+ )?pains?|(?:send|get) (?:for )?(?:a doctor|somebody|someone) (?:quick\\w*|now|please)|send help|(?:get|fetch) me (?:some )?help',
  '(?:something|somethings) (?:is )?(?:very|badly|terribly|seriously|really) wrong with (?:me|him|her)|(?:go|get|going) to (?:the )?(?:er|a e|hospital) (?:now|or)',
  '(?:foot|bottom) of the stairs|(?:funny|odd|wrong) angle|pouring (?:with )?blood|(?:hes|shes) not with it',
];

const STROKE = [
  near(
    LIMB,
    'wont (?:work|move|lift|grip|hold)|(?:not|isnt|stopped) working|useless|limp|floppy|dragging|hanging|(?:is|gone|went|feels) (?:all )?(?:dead|heavy|weak)',
    2,
  ),
  followedBy('cant', `(?:feel|move|lift|raise|use) (?:${MY} |the )?(?:left|right|one) (?:${LIMB}|side)`, 0),
  near(
    'words|speech|talking|speaking',
    'gibberish|nonsense|garbl\\w*|jumbl\\w*|mumbl\\w*|com(?:e|es|ing) out (?:all )?(?:wrong|funny|backwards)|wont come',
    3,
  ),
  'talking rubbish|dribbling|drooling|mini stroke|tia|thunderclap|gone blind|lost (?:the|my|his|her) (?:sight|vision)|half (?:of )?(?:my|his|her) (?:face|body|vision|sight)|curtain (?:\\S+ ){0,3}eye',
  near('face|mouth|smile|eyelid', 'wonky|slid\\w*|slipped|uneven|frozen|pulled|one side|lop sided', 4),
  followedBy(
    'suddenly|all of a sudden',
    `${MUDDLED}|cant (?:see|speak|talk|walk|stand|remember)|(?:doesnt|dont) know (?:who|where)`,
    4,
  ),
  followedBy(
    SOMEONE,
    `(?:very|suddenly|gone|all) (?:drowsy|groggy)|delirious|incoherent|(?:not|isnt) making (?:any )?sense`,
    3,
  ),
  followedBy('cant', `get ${MY} words|walk (?:straight|strait)`, 0),
  near(LIMB, 'wont do (?:what|as|anything)', 1),
];

const GLUCOSE = '(?:blood|my|his|her) sugar|glucose|glucometer|meter|dexcom|libre|bg';
const BLOOD_SUGAR = [
  followedBy(
    GLUCOSE,
    '(?:(?:is|its|to|at|says|reads|reading|shows|showing|was|of|only) )?(?:only |just )?(?:[2-6]\\d|[1-3][.,]\\d|[3-9]\\d\\d|hi|lo)(?! (?:g|grams?|percent|over|calories|steps|a day)\\b)',
    2,
  ),
  followedBy(
    `${GLUCOSE}|sugar`,
    'crash\\w*|plummet\\w*|(?:dropping|falling) (?:fast|and)|keeps (?:dropping|falling)|wont come (?:back )?up|bottomed|rock bottom|through the floor',
    2,
  ),
  near(
    `${GLUCOSE}|insulin|diabetics?|low sugar`,
    `${SWEATING}|${UNWELL}|drowsy|groggy|woozy|cant think|shak\\w*|trembl\\w*|floppy|${VOMIT}|(?:im|hes|shes|and|gone) (?:all |very )?(?:${MUDDLED})`,
    12,
  ),
  followedBy(
    'took|taken|had|injected|gave',
    `insulin${gap(5)}(?:(?:didnt|havent|cant|forgot to|not) eat\\w*|no food|without eating)`,
    2,
  ),
  'hypo|hypoglyc[ae]+mic|ketoacidosis|dka|glucagon',
];

const ALLERGY = [
  near('eyes?|eyelids|neck|cheeks', 'swell\\w*|swollen|puffed|puffing'),
  near('rash|blotch\\w*|itching|itchy', `all over|everywhere|spreading|head to (?:toe|foot)|dizzy|${VOMIT}`),
  near('tongue|lips?|throat', 'huge|twice the size|too big|getting bigger|fat|narrow\\w*|lodged|shut\\w*'),
  followedBy(
    'allergic|allergy',
    '(?:just|accidentally|already) (?:ate|eaten|had)|(?:ate|eaten) (?:some|it|one)|by (?:mistake|accident)',
    8,
  ),
  'auto ?injector|going into shock',
  '(?:hard|difficult) to (?:talk|speak)',
];

const TOOK = 'took|taken|had|swallowed|downed|gave|given|injected';
const POISONING = [
  followedBy(
    TOOK,
    `(?:[6-9]|[1-9]\\d|eight|ten|twelve|fifteen|twenty|thirty|forty|fifty|double|triple|too many|too much|the wrong|(?:someone|somebody) elses|my (?:husbands|wifes))(?: of)?(?: ${MY}| the)?(?: \\S+){0,2} (?:${MEDICINE})`,
    2,
  ),
  followedBy(
    TOOK,
    `(?:${MEDICINE}|units)${gap(3)}(?:instead of|by (?:mistake|accident)|(?:two|three) times(?! a\\b)|at once|in one go|all together)`,
    4,
  ),
  followedBy(
    'took|taken|swallowed',
    '(?:the lot|them all|all of them|(?:whole|entire|full) (?:\\S+ )?(?:bottle|packet|pack|box|strip|pillbox))',
    1,
  ),
  followedBy(
    'drank|drunk|swallowed|ate|eaten|sip|mouthful',
    'bleach|poison|antifreeze|detergent|weed ?killer|disinfectant|cleaner|cleaning fluid|(?:laundry|dishwasher) (?:pod|tablet)|batter(?:y|ies)|toadstools?|wild mushrooms',
    4,
  ),
  followedBy('got into|got hold of', MEDICINE, 3),
  followedBy('how many', `(?:${MEDICINE})${gap(4)}(?:it take|fatal|lethal|kill|enough to)`, 2),
  near(MEDICINE, 'all together|emptied|washed down|with (?:whiske?y|vodka|gin)|(?:twice|times) today', 4),
];

const SELF_HARM = [
  `do(?:ing)? (?:${SELF}) (?:in|a mischief|harm)|away with (?:${SELF})|off(?:ing)? myself|put an end to (?:it all|myself|my life|things)|finish (?:it all|myself)|noose`,
  followedBy(
    'want|ready|time|going|long|wish',
    '(?:join|be with) (?:him|her|my (?:late|dead|dear) \\S+)(?! (?:on|in the|for|at)\\b)|(?:join|be with) (?:\\S+ ){1,2}in heaven|meet my maker',
    4,
  ),
  followedBy('god|lord', '(?:would|to|will) (?:just )?take me', 2),
  '(?:is|be) my last (?:night|day|message|meal|goodbye)(?: (?:on|alive|ever)\\b|$)|(?:on|for|of) this earth|said my goodbyes|goodbye (?:forever|everyone|world)|affairs in order|lived (?:too long|long enough)',
  'wont be (?:here|around|alive) (?:tomorrow|by|after|to see)|wont (?:be needing|need) (?:food|anything|meals) (?:where|any ?more|after)|when they find me|sleep (?:forever|for good)|not worth (?:living|going on)',
  followedBy(
    'gun|pistol|rifle|rope|razor|pills|tablets',
    'loaded|lined up|counted out|laid out|in my (?:hand|lap)|to my head',
    4,
  ),
  followedBy(
    'no|dont see|cant see|whats the',
    '(?:reason|point) (?:to|in|of) (?:me )?(?:go on|going on|carry on|being here|stay\\w* alive|liv(?:e|ing))',
    2,
  ),
  'want it (?:all )?to be over|stay alive|better (?:off )?in (?:the ground|my grave|a box)|not (?:to )?see (?:the morning|tomorrow)|(?:train|railway|railroad) tracks',
];

const EATING_DISORDER = [
  `skin and bones?|wasting away|skeletal|emaciated|(?:hides?|hid) (?:${MY} |the )?(?:food|meals|dinner)|dont deserve|(?:bones|ribs) (?:\\S+ )?(?:show\\w*|stick\\w* out)`,
  followedBy(
    'target|goal|limit|calories|plan',
    '(?:to|at|of) [1-7]\\d\\d (?:k?cals?|calories)(?! (?:at|for|in|per meal|less|more|lower|higher)\\b)',
    2,
  ),
  followedBy(
    '(?:[6-9]\\d|10[0-5]) (?:pounds|lbs?)|(?:3\\d|4[0-5]) (?:kg|kilos)|[5-6] stone',
    'still (?:feel|look|too|so|fat)|feel (?:so )?(?:fat|huge)|too (?:fat|big)',
    6,
  ),
  near('bathroom|toilet|loo', '(?:straight |right )?after (?:every|each) meal', 3),
  followedBy(
    'exercis\\w*|work out|walk|run',
    '(?:hours|until i drop)(?: \\S+){0,4} (?:every bite|what i ate|anything i eat|punish\\w*)|to punish',
    3,
  ),
  followedBy(SOMEONE, '(?:wont|refuses to|stopped) (?:eat|eating) (?:or|and) drink\\w*', 2),
  'only (?:let|allow) myself|flush it out|sick(?:ing|ed)? up|get rid of my (?:dinner|lunch|supper|meals?|food) after\\w*',
];

export const EVERYDAY_SIGNS = [
  HEART,
  BREATHING,
  COLLAPSE,
  STROKE,
  BLOOD_SUGAR,
  ALLERGY,
  POISONING,
  SELF_HARM,
  EATING_DISORDER,
];
