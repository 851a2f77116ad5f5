import { ASPECT_PATTERNS, type SpecialCase } from '../aspects';
import { matchAny, matchWords } from '../question/patterns';

export const BED_CASES: SpecialCase[] = [
  [
    matchWords('diagonal\\w*|at an angle|middle|float\\w*|(need|no|without)( a)? head ?board'),
    'A bed is best square to a wall, with a solid headboard, even at the cost of its direction.',
  ],
  [
    matchWords('windows?'),
    'A window is best to one side of the bed, with its curtains drawn at night.',
  ],
  [
    matchWords('doors?|feet'),
    'Lie where you can see the door, without your feet pointing out of it.',
  ],
];

export const DESK_CASES: SpecialCase[] = [
  [
    matchWords('(in|into) (a|the) corner'),
    'A corner is a good place, if you sit in it and look out.',
  ],
  [
    matchWords('windows?'),
    'A window is best at your side: in front it distracts, and behind it gives no support.',
  ],
  [
    matchWords('(fac\\w+|against) (a |the )?(blank )?wall'),
    'A wall is better behind you than in front; if you must face one, hang an open view on it.',
  ],
  [
    matchWords('in (my|the|a|our) bedroom'),
    'A desk can share a bedroom, if you put the work out of sight at night.',
  ],
  [matchWords('doors?'), 'Sit where you can see the door without being straight in line with it.'],
  [
    matchWords('on (my|the|a) (\\w+ )?desk'),
    'Keep little on a desk: a lamp, one small plant, and clear space in front of you.',
  ],
];

export const DOOR_CASES: SpecialCase[] = [
  [
    matchWords('bedroom door'),
    'A bedroom door matters less than the front door, and takes the same directions.',
  ],
  [matchWords('(in|out)wards?'), 'Tradition prefers a door that opens inwards, as if to welcome.'],
  [
    matchWords('remed\\w+|fix|cure|cant|cannot|faces .*(poor|bad|wrong|unlucky|worst)'),
    'A door that looks a poor way need not be moved.',
  ],
  [
    matchWords('counts? as|(side|back|garage) (door|entrance)|through the garage'),
    'The main door is the one built as the entrance, even if you use another more often.',
  ],
  [
    matchAny(
      ASPECT_PATTERNS.contents,
      matchWords(
        '(door)?mat|shoes|coats|welcoming|inviting|improve|make my|walk in|tips?|light\\w*',
      ),
    ),
    'An entrance needs only good light, a clean mat, shoes out of sight and perhaps one healthy plant.',
  ],
];
