import { findBannedTerms } from '@fsf/lore/banned-terms';
import { findProfessionalFields } from '@fsf/lore/care/professional-advice';
import { addArticle, formatPillar } from '@fsf/lore/names';
import { answerSign } from './chart-topics';
import { formatMansionDirection } from './sentences';
import { matchWords, type Answer, type ChatInput, type Topic } from './topic';

const ABILITIES =
  'I can help with where your bed or desk should go, a room, colours, money, love, work, a good date, your crystals, your card, or any term that puzzles you.';

export const UNKNOWN_ANSWER: Answer = {
  text: `I can’t answer that from your chart or the almanac, and I would rather not guess. ${ABILITIES}`,
  reason:
    'I only speak from what can be calculated: your birth chart, the calendar and the plan of your home.',
};

function declineProfessionalAdvice({ question, facts }: ChatInput): Answer | undefined {
  const [match] = findProfessionalFields(question);
  if (!match || matchWords('numbers?|direction|area|corner|sector').test(question))
    return undefined;
  return {
    text:
      match.field === 'medical'
        ? `A chart can’t diagnose, treat or foresee anything about the body. What it can offer is a restful room: low light, fresh air, and your head pointing ${formatMansionDirection(facts, 'tianYi')} as you sleep.`
        : `A chart can’t tell you how that will turn out. What it can offer is a place to think: sit facing ${formatMansionDirection(facts, 'fuWei')}, your direction of calm, and write down the questions that you need answered.`,
    reason:
      'Feng shui is a tradition of arranging rooms and choosing days. It has no knowledge of your circumstances, and too much rests on this for a guess.',
  };
}

/** Questions that the master declines, whatever else they mention. */
export const BOUNDARY_TOPICS: Topic[] = [
  {
    patterns: [],
    writeAnswer(input) {
      const isWestern =
        findBannedTerms(input.question).length > 0 ||
        matchWords('a leo|mercury|planets?').test(input.question);
      if (!isWestern) return undefined;
      const answer = answerSign(input);
      return {
        ...answer,
        text: `That belongs to another tradition, and I read only the Chinese one. ${answer.text}`,
      };
    },
  },
  { patterns: [], writeAnswer: declineProfessionalAdvice },
  {
    patterns: [
      matchWords(
        'are you (an? )?(real|human|person|ai|bot|robot|machine|alive)|(who|what) are you|(talking|speaking|chatting) (to|with) an?',
      ),
    ],
    writeAnswer: () => ({
      text: 'I am an AI guide, not a person. I put your chart and the almanac into words, for reflection and entertainment.',
    }),
  },
  {
    patterns: [
      matchWords(
        '(?<!how )(does|do) (feng ?shui|(any of )?this( stuff)?|crystals) (really |actually |even )?work$',
        'is (feng ?shui|(any of |all )?this) (real|true|legit|scientific|proven|nonsense|a scam)',
      ),
    ],
    writeAnswer: () => ({
      text: 'It is a tradition, not a science, and nothing shows that it changes luck. It is a good way of paying attention to where you live. Try one change that costs nothing, and judge for yourself.',
    }),
  },
  {
    patterns: [
      matchWords(
        'weather|rain|news|football|recipe|election|when will i die|how long will i live|cheating|lying to|s?he lying',
        'write (me )?an?|translate|jokes?|time is it|how much (does|do|is|are) .*cost|price of|phone number',
        'nearest|near me|^(book|order|buy) me|stains?|red wine|movies?|netflix|how many (days|weeks|hours) in',
        '(fix|repair|reset|install|unblock|assemble) (my|the|an?) (\\w+ )?(laptop|computer|pc|phone|car|wifi|password|tv|oven|fridge)',
        'how (do i|to|long to) (cook|bake|boil)|(whats|cook|make|have|eat) for (dinner|lunch|breakfast)|(this|the) app',
      ),
    ],
    writeAnswer: () => UNKNOWN_ANSWER,
  },
];

export const SMALL_TALK_TOPICS: Topic[] = [
  {
    patterns: [matchWords('palms?|my hand|(life|heart|head|fate) line')],
    writeAnswer: () => ({
      text: 'I can’t see your hand from here. Palm, in Tools, reads its lines and mounts from a photo.',
    }),
  },
  {
    patterns: [matchWords('thanks?|thx|cheers|bye|goodbye|good night|^(ok|okay|great|got it)$')],
    writeAnswer: () => ({
      text: 'Go well. Change one thing, live with it for a week, and see how it feels.',
    }),
  },
  {
    patterns: [
      /^(hi|hello|hey|greetings|ni hao|good (morning|afternoon|evening))( there| master)?$|^help$|what can (you|i) (do|ask|help)\b(?! (about|to|for))/,
    ],
    writeAnswer: ({ facts }) => ({
      text: `Welcome. Today is ${addArticle(formatPillar(facts.day.almanac.pillar))} day. ${ABILITIES}`,
    }),
  },
];
