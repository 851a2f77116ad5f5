import type { AlmanacActivity, DateActivity } from '@fsf/metaphysics';
import { matchWords } from './patterns';

export const ACTIVITY_PATTERNS: Record<DateActivity, RegExp> = {
  wedding: matchWords(
    'wedding|wed|marry|married|marriage|(tie|tying) the knot|big day|nuptials|vows|say i do',
    'elope|ceremony|hitched|down the aisle|civil partnership|registry office',
  ),
  moving: matchWords(
    '(move|moving)(?! (it|(my|the|our) (bed|desk|sofa|furniture)))|relocat\\w+|house ?warming',
    'removals?|movers|u ?haul|(get|collect|pick up) the keys|settle in(to)?',
    'shift\\w* (to|into|house|home)|new (home|house|flat|place|apartment|address)',
  ),
  opening: matchWords(
    'launch\\w*|opening|go live|ribbon|open (our|the|my) doors|start trading',
    '(business|shop|store|cafe|restaurant|salon) (to )?open',
    '(open|start)\\w* .*(business|shop|store|cafe|restaurant|company|salon|studio|bakery)',
  ),
  signing: matchWords(
    'signing|(to|i|we) sign|signature|pen to paper|dotted line|clos(e|ing) on|escrow',
    'contracts?|lease|tenancy|agreement|(?<!big )deal(?! with)|paperwork|papers|documents',
  ),
  travel: matchWords(
    'travel\\w*|trips?|journey|holiday|vacation|getaway|cruise|honeymoon|backpacking',
    'fly\\w*(?! star)|flights?|plane|airfare|overseas|abroad|depart\\w*|go away|set off|hit the road',
  ),
  renovation: matchWords(
    'renovat\\w+|remodel\\w*|refurb\\w*|refit\\w*|redo\\w*|diy|extension|new roof',
    'build(ers?|ing work)|contractors?|construction|break ground|knock\\w*|demoli\\w+',
    '(loft|attic|garage|basement) conversion|(rip|tear)\\w* (out|down)',
  ),
  clearing: matchWords('declutter\\w*|clear\\w* ?out|clean\\w*|throw\\w* (out|away)'),
};

/** Everyday almanac entries that Find a date does not search for. */
export const ERRAND_PATTERNS: [errand: AlmanacActivity, pattern: RegExp][] = [
  ['haircut', matchWords('hair ?(cut)?|barber|hairdresser')],
  ['betrothal', matchWords('propos(e|ing)|engaged|engagement')],
  ['groundbreaking', matchWords('ground ?breaking')],
  ['bed', matchWords('(move|install|set up) (my|the|our|a) (new )?bed')],
  ['job', matchWords('(start|begin)\\w* .*job')],
  ['property', matchWords('buy\\w* .*(house|flat|home|apartment|property)')],
];
