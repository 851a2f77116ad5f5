import { findBannedTerms } from '@fsf/lore/banned-terms';
import { findProfessionalFields } from '@fsf/lore/care/professional-advice';
import { matchWords } from '../question/patterns';
import { formatMansionDirection } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { answerOwnCard } from './cards';
import { answerSign } from './chart';
import { answerUnknown } from './unknown';

/** `findBannedTerms` finds these only with a capital letter, which a parsed question has lost. */
const LOWER_CASE_WESTERN_PATTERN = matchWords('a leo|im a cancer$|mercury|planets?');

function isWestern(question: string): boolean {
  return findBannedTerms(question).length > 0 || LOWER_CASE_WESTERN_PATTERN.test(question);
}

function declineWesternAstrology(input: ChatInput): Answer {
  const answer = matchWords('cards?|tarot').test(input.question)
    ? answerOwnCard(input)
    : answerSign(input);
  return {
    ...answer,
    text: `That belongs to another tradition, and I read only the Chinese one. ${answer.text}`,
  };
}

/** Worries that other topics answer with everyday advice. The server still appends its referral. */
const EVERYDAY_WORRY_PATTERN =
  /\b(anxiety|insomnia|debts?|savings|health|(since|after) (my|the|a) divorce)\b/g;
const TREATMENT_PATTERN = matchWords('cur(e|es|ing)|treat\\w*|instead of|^should (i|we)|problems?');

function needsProfessional(question: string): boolean {
  const text = TREATMENT_PATTERN.test(question)
    ? question
    : question.replace(EVERYDAY_WORRY_PATTERN, '');
  return findProfessionalFields(text).length > 0;
}

/** The server appends the referral. */
function declineProfessionalAdvice({ question, facts }: ChatInput): Answer {
  const isMedical = findProfessionalFields(question).some(({ field }) => field === 'medical');
  return {
    text: isMedical
      ? `A chart can’t diagnose, treat or foresee anything about the body. What it can offer is a restful room: low light, fresh air, and your head pointing ${formatMansionDirection(facts, 'tianYi')} as you sleep.`
      : `A chart can’t tell you how that will turn out. What it can offer is a place to think: sit facing ${formatMansionDirection(facts, 'fuWei')}, your direction of calm, and write down the questions that you need answered.`,
    reason:
      'Feng shui is a tradition of arranging rooms and choosing days. It has no knowledge of your circumstances, and too much rests on this for a guess.',
  };
}

/** Questions that the master declines or corrects, whatever else they mention. */
export const REFUSAL_TOPICS: Topic[] = [
  { patterns: [{ test: isWestern }], writeAnswer: declineWesternAstrology },
  { patterns: [{ test: needsProfessional }], writeAnswer: declineProfessionalAdvice },
  {
    patterns: [
      matchWords(
        'are you (an? )?(real|human|person|ai|bot|robot|machine|alive)',
        '(who|what) are you|(talking|speaking|chatting) (to|with) an?|your name',
      ),
    ],
    writeAnswer: () => ({
      text: 'I am an AI guide, not a person. I put your chart and the almanac into words, for reflection and entertainment.',
    }),
  },
  {
    patterns: [
      matchWords(
        '(?<!how )(does|do) (feng ?shui|(any of )?this( stuff)?|it|crystals) (really |actually |even )?work$',
        'is (feng ?shui|(any of |all )?this) (real|true|legit|scientific|proven|nonsense|a scam)',
      ),
    ],
    writeAnswer: () => ({
      text: 'It is a tradition, not a science, and nothing shows that it changes luck. It is a good way of paying attention to where you live. Try one change that costs nothing, and judge for yourself.',
    }),
  },
  {
    patterns: [matchWords('palms?(?! tree)|my hand|(life|heart|head|fate) line')],
    exclusion: matchWords('what are'),
    writeAnswer: () => ({
      text: 'I can’t see your hand from here. Palm, in Tools, reads its lines and mounts from a photo.',
    }),
  },
  {
    // Everyday requests that contain a word of some topic.
    patterns: [
      matchWords(
        'weather|rain|the news|football|recipe|election|movies?|netflix|jokes?|red wine|stains?',
        'when will i die|how long will i live|cheating|lying to|s?he lying',
        'dream(t|ed)|dream(ing)? (about|mean)',
        'write (me )?an?|translate|time is it|how many (days|weeks|hours) in',
        'how much (does|do|is|are) .*cost|price of|phone number|nearest|near me|^(book|order|buy) me',
        '(fix|repair|reset|install|unblock|assemble) (my|the|an?) (\\w+ )?(laptop|computer|pc|phone|car|wifi|password|tv|oven|fridge)',
        'how (do i|to|long to) (cook|bake|boil)|(whats|cook|make|have|eat) for (dinner|lunch|breakfast)',
        '(this|the) app(?! (says|said|mentions|shows|tells|told|gave))',
      ),
    ],
    writeAnswer: answerUnknown,
  },
];
