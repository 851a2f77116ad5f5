const FILLER = /\b(and|but|so|ok|okay|oh|hmm|then|please|master|thanks|really|exactly|though)\b/g;

const FOLLOW_UP_PATTERNS = {
  why: /^(why|y|whys|how|says who|based on what|what(s| is) (that|this) based on|what(s| is) (the|your) (logic|reasoning|thinking)|how come|how do you know|how did you (get|calculate|work (that|this|it) out)|what makes you say|what(s| is) the reason|(can|could) you explain|explain|tell me why|i (dont|do not) (understand|get it)|what do you mean)( (is|do|does|you|say|not|for|behind|why|that|this|those|these|there|it|one|way|days?|dates?|direction|colou?r|(north|south)(east|west)?|east|west))*$/,
  more: /^((is there |do you have |got |give me |tell me )?(wh?at else|keep going|carry on|i cant do that|(any )?alternatives?|anything else|something else|any others?|any more|others?|another|more|go on|continue|yes|now what|what next))( (can|could|should|i|we|do|try|one|ideas?|tips?|options?|advice|suggestions?|days?|dates?|about|that|it))*$/,
};

/** Recognizes a message that has no subject of its own, such as "Why?" or "What else?". */
export function getFollowUpKind(text: string): 'why' | 'more' | undefined {
  const words = text
    .toLowerCase()
    .replace(/[^a-z\s]/g, '')
    .replace(FILLER, '');
  const phrase = words.replace(/\s+/g, ' ').trim();
  if (FOLLOW_UP_PATTERNS.why.test(phrase)) return 'why';
  return FOLLOW_UP_PATTERNS.more.test(phrase) ? 'more' : undefined;
}
