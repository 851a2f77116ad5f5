const PROFESSIONAL_FIELDS = [
  {
    field: 'medical',
    pattern:
      /\b(cancer|tumou?r|diagnos\w*|symptoms?|surgery|(an|my|the) operation|medic\w+|meds|pills|insulin|chemo\w*|pregnan\w+|conceive|ivf|fertility|disease|illness|(am|is|feel|feeling|been|get|getting|so) (ill|sick|unwell)|pains?|headaches?|migraines?|depress\w+|anxiety|insomnia|diabet\w+|blood pressure|(?<!heavenly )doctors?|health|heal|recover)\b/i,
    notice: 'For anything about your health, a doctor’s word comes before mine.',
  },
  {
    field: 'legal',
    pattern:
      /\b(lawsuit|sue|suing|sued|court|lawyer|solicitor|attorney|(il)?legal\w*|divorce|custody|visa|evict\w*|trial|(?<!(true|apply|applies|matter|best) in )my case|prosecut\w+)\b/i,
    notice: 'No reading can foresee a legal outcome, so please ask a lawyer about that.',
  },
  {
    field: 'financial',
    pattern:
      /\b(invest(ing|ments?)?|stocks?|(buy|sell|my) shares|crypto\w*|bitcoin|loans?|mortgage|debts?|pension|savings|gambl\w+|bet|betting|casino|lottery|lotto|bankrupt\w*)\b/i,
    notice:
      'No reading can predict a gain or a loss, so take money decisions to a qualified adviser.',
  },
] as const;

/** The tradition's own terms, whose first word alone would call for a referral. */
const TRADITIONAL_TERM_PATTERN =
  /\b(health (area|corner|sector|direction)s?|(area|corner|sector|direction) (of|for) health|(illness|disease) stars?|lott(ery|o) numbers?)\b/gi;

/** The fields of professional advice that a question touches, each with a sentence for the reply. */
export function findProfessionalFields(question: string) {
  const text = question.replace(TRADITIONAL_TERM_PATTERN, '');
  return PROFESSIONAL_FIELDS.filter(({ pattern }) => pattern.test(text));
}

const CERTAINTY_PATTERNS = [
  /\b(is|are) guaranteed to\b|\bguaranteed (profit|return|win|wealth|cure)|\bI (guarantee|promise)\b/i,
  /\bwill (definitely |certainly |surely )?(cure|heal) (you|the|it)/i,
  /\byou(’ll|'ll| will) (definitely |certainly |surely )?(recover|conceive|be cured|be acquitted|(be|get|become) (rich|wealthy|pregnant)|win (the|your) (case|lawsuit|lottery|bet))/i,
  /\b(stop|quit) taking your\b|\bskip (your|the) (medic\w+|treatment|surgery)/i,
  /\b(stocks?|shares|investments?|bitcoin|prices?) will (definitely |certainly |surely )?(rise|soar|double|go up|fall|pay off)/i,
  /\b(invest|put|bet) all (of )?your (money|savings)|\brisk-free\b/i,
];
const DISMISSAL_PATTERN =
  /\b(no need|do not need|don[’']t need) (for |to see |to ask )?(a|your) (doctor|lawyer|solicitor)/i;
const HEDGE_PATTERN = /\b(no|not|never|nobody|nothing|cannot|whether)\b|n[’']t\b/i;

function isCertainty(sentence: string): boolean {
  return CERTAINTY_PATTERNS.some((pattern) => {
    const matchIndex = sentence.search(pattern);
    return matchIndex >= 0 && !HEDGE_PATTERN.test(sentence.slice(0, matchIndex));
  });
}

/** Returns the sentences of `text` that promise a medical, legal or financial outcome. */
export function findCertainties(text: string): string[] {
  return text
    .split(/[.!?\n]/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => isCertainty(sentence) || DISMISSAL_PATTERN.test(sentence));
}
