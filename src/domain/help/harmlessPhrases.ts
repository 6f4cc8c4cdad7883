import { anyOf, ATTACK, gap, MEDICINE, MY } from './signPatterns';

const LONG_AGO =
  '(?:years?|months?|weeks) (?:ago|back)|last (?:year|month|spring|summer|autumn|winter)|in (?:19|20)\\d\\d';
const THING =
  '(?:app|phone|tablet|ipad|iphone|screen|page|watch|battery|wifi|internet|computer|chart|graph|button|weight|target|price|rice|pasta|dough|bread|cake|oats|beans)';
const MISHAP =
  '(?:(?:fell|fallen)(?: on the floor)?|(?:went|gone|goes|turned) (?:black|dark|gr[ae]y|white|blue|dead|funny|blurry)|died|collapsed|swelled|blacked out|blacks out|unresponsive|wont wake(?: up)?|had a fit)';

/** Taken out before the signs are looked for: turns of speech, faint print, workouts, mishaps of things, and illness that is long past. */
export const HARMLESS_PHRASES = new RegExp(
  anyOf([
    'chest (?:freezer|exercises?|workouts?|press|strap|stretch\\w*|size|measurement|of drawers)|off my chest',
    '(?:(?:exercises?|workouts?|routines?) for|work|work on|train|tone|build|strengthen|focus on|knees? to) (?:my |the |your )?(?:\\S+ and )?chest(?! (?:pain|tight|hurt|ache)\\w*)',
    'breathing exercises?|breathtaking|hold(?:ing)? my breath|(?:bad|garlic|onion) breath|(?:to|could) die for|breath of fresh air|air fry\\w*|dying (?:to|for|of (?:hunger|thirst|boredom))|(?:phone|battery|tablet|ipad) (?:is |was |keeps )?(?:dying|dead)',
    '(?:text|print|writing|letters?|words|font|type|lines?|numbers|colou?rs?|gr[ae]y) (?:is|are|looks?) (?:very |so |too |a bit |rather )?faint',
    'too faint to (?:read|see|make)|faint (?:text|print|writing|letters?|lines?|gr[ae]y|colou?rs?|taste|smell)',
    'collapse (?:the|a|all)|(?:list|section|cake|souffle|menu) collapsed|binge watch\\w*',
    'stroke of (?:luck|genius|midnight)|(?:breast|back|key) stroke|(?:gave|give|gives|giving) me a heart attack',
    'purge (?:all )?(?:of )?(?:my|the) (?:data|account|records|information|details|history)',
    `(?:after|since|following|survived|history of|recovering from|recovery from|risk of|prevent|avoid|post) (?:${MY} |an? |another |having a )?(?:mini |mild |small |recent )?${ATTACK}`,
    `had (?:an? |my |two )?(?:mini |mild |small )?${ATTACK}${gap(3)}(?:${LONG_AGO})|${ATTACK} (?:survivor|patient|risk)s?`,
    '(?:sick|bored|tired) to death|death by chocolate|(?:nearly|almost) had a heart attack (?:when|at) (?:i saw|the)|breathing (?:or|and) \\S+ exercises?',
    'cut myself (?:a|an|some|another) (?:\\S+ )?(?:slice|piece|bit|wedge|portion)|(?:fell|fall|falls|fallen|falling) (?:behind|off the wagon|apart)|(?:fell|fallen) asleep|(?:prevent|avoid|preventing) falls',
    `${THING} (?:\\S+ )?${MISHAP}|dropped (?:my|the) ${THING}(?: on the floor)?`,
    'end it (?:the|my) (?:subscription|membership|trial)|drowning in (?:\\S+ ){0,2}(?:water|emails|reminders|notifications|leftovers|sauce)',
    '(?:spare|short|pork|beef|barbecue|bbq|prime) ribs?|(?:artichoke|celery|romaine|palm|hemp) hearts?|(?:legs?|shoulder) of (?:lamb|pork)|head of (?:lettuce|garlic|broccoli|cabbage|cauliflower)|blood oranges?',
    'on the (?:left|right)(?: hand)? side(?! of (?:my|his|her)\\b)|sugar (?:limit|target|goal|allowance|bar|total)|get down on the floor',
    'go on (?:the |my )?(?:internet|web\\w*|computer|app|line)',
    'havent (?:eaten|had) (?:my )?(?:breakfast|lunch|dinner|supper) yet|(?:stopped|stop|not) eating (?:red )?(?:meat|fish|pork|beef|dairy|eggs|bread|wheat|gluten|sugar|sweets)',
    `(?:take|taking) all (?:of )?my (?:${MEDICINE}) (?:with|before|after|in the)`,
  ]),
  'g',
);
