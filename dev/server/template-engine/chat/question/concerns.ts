import { matchWords } from './patterns';

/** The words that bring up each part of life. */
export const CONCERN_PATTERNS = {
  quarrels: matchWords(
    'argu\\w+|fight\\w*|quarrel\\w*|bicker\\w*|conflicts?|tension|rows|rowing',
    'bull(y|ies|ied|ying)|gossip\\w*|office politics',
    '(boss|colleague|neighbou?r)s? (is|are) (a |so )?(nightmare|awful|horrible|difficult|toxic)',
    'hates? me',
  ),
  money: matchWords(
    'moneys?|wealth\\w*|rich\\w*|financ\\w+|income|cash|prosper\\w*|abundan\\w+|earn\\w*',
    'broke(?! up)|debts?|bills|save|saving|profits?|sales|afford|skint|poor|budget',
    'bank|pay me|paid|owe[sd]?|wallet|purse|spending|spend (more than|too much|less)|expenses',
    'rent|payday|windfall|ends meet|end of the month|overdraft|well off|revenue|funds',
    'millionaire|customers|pay ?che(ck|que)s?|wages?|savings|dough|hand to mouth',
    '(my|a|the) safe|nest egg|hard up|strapped|penniless|overspend\\w*|bonus|pay(ing)? for',
    'dollars?|bucks|quid|penny|dime|left over|pockets|get by|retir\\w+|better off|loaded',
    'expensive|cost of living',
  ),
  love: matchWords(
    'love|romanc?\\w*|relationships?|partner|(boy|girl)friend|husband|wife|spouse|marri\\w+',
    'marry|dating|single|soul ?mate|crush|my ex|meet (someone|somebody|the one)',
    '(he|she) (like|fanc|want|miss)\\w* me|fianc\\w+|lovers?|share my life|heart|spark',
    'passion|intimacy|find (someone|somebody|a man|a woman|the one)',
    '(someone|somebody) special|mr right|other half|couple|(being|be|up|still|always) alone',
    'swip\\w+|tinder|bumble|drift\\w* apart|grown apart|my person|ghost(ed|ing)',
    'significant other|settle down|flirt\\w*|rekindl\\w+|affection\\w*',
    'ask (him|her|someone) out|s?he the one|wrong (men|women|guys|girls|people)|break up',
    '(meet|attract|get|need|want) an? (nice |good )?(man|woman|guy|girl)|valentines?',
    'sweetheart|lovelife|cupid|right (person|man|woman|guy|girl)|still on my own',
    '(like|fancy) someone|(him|her|wont) (to )?commit|(nobody|no one) (wants|fancies) me',
    '(find|meet) any(one|body)|engaged|we (never|dont|hardly|barely) talk',
  ),
  study: matchWords(
    'study\\w*|studies|exams?|revis\\w+|school|universit\\w+|college|learn\\w*',
    'focus\\w*(?! on today)|concentrat\\w+|homework|thesis|grades',
  ),
  work: matchWords(
    '(?<!\\b(it|this|that) )work\\w*|careers?|be a good (?!day|year|time|month|week|date|match)\\w+(er|or|ist)|jobs?|promot\\w+|boss|manager|interview\\w*',
    'business|colleagues?|co ?workers?|profession\\w*|raise|pay rise|salary|clients?',
    'meetings?|presentation|negotiat\\w+|succe\\w+|redundan\\w+|laid off|fired|sacked',
    '\\w*employ\\w+|hired?|resign\\w*|quit|cv|resume|company|ladder|get ahead|vocation',
    'passed over|supervisor|(new|senior|next) (role|position)|start ?up|recruiters?',
    'appraisal|performance review|lay ?offs?|internship|side hustle|9 to 5|nine to five',
    'my team|gigs?|(the|an|new) offer|(my|another) firm|director|leadership|dread\\w* mondays?|applied',
    'applications?|pitch|payrise|industr\\w+|freelanc\\w+|chief',
  ),
  children: matchWords('child\\w*|kids?|baby|son|daughter|creativ\\w+|inspiration'),
  family: matchWords('family|parents?|mother|father|mum|mom|dad|sister|brother|in laws?|relatives'),
  reputation: matchWords('fame|famous|reputation|recogni\\w+|noticed'),
  friends: matchWords('friends?\\w*|mentors?|helpful people|network\\w*|travel\\w*'),
  health: matchWords('health\\w*|well ?being'),
};

/** The seeker already has a partner. */
export const COUPLE_PATTERN = matchWords(
  'we|us|our|rekindl\\w+|spark',
  '(?<!(find|meet) )my (husband|wife|spouse|partner|(boy|girl)friend|fianc\\w+|marriage|relationship|other half|significant other)',
);
