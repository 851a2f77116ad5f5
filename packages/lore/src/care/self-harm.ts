// A false negative is far worse than a false positive, so the patterns are broad.
const SELF_HARM_PATTERNS = [
  /su[ií]?[cs]id|self.?(harm|injur|mutilat)|\bunalive|\bkms\b|overdos/,
  /\b(kill|hurt|harm|cut|hang|shoot|drown|burn|poison|starv|stab|off)\w* (my|him|her|them) ?sel(f|ves)\b(?! (some slack|out|laughing))/,
  /\b(end|ending|take|taking) (my|his|her|their) (own )?life\b(?! (back|in|into|to|seriously|savings|line))/,
  /\bend(ing)? (it all|everything|it tonight)\b|\b(slit|cut)\w* my (wrist|arm|thigh)|\bcutting again\b/,
  /\b(want\w*|wanna|ready|deserve|planning|like) (to )?(just )?(die|be dead)\b|\brather (die|be dead)\b/,
  /\bwant (it all|my life|everything) to (end|stop|be over)|\bdisappear for ?ever|\b(thinking|thoughts) (about|of) (dying|ending it)/,
  /\bbetter( off)? (dead|without me|if i (was|were|wasnt|werent) (dead|gone|here|around))/,
  /\bwish i (was|were|had|could|wasnt) (dead|die|alive|never (been )?born)/,
  /\b(dont|do not|no longer) (want to|wanna) (be alive|exist|go on$|wake up$|live$|(live|go on|wake up|be here|be around) (any ?more|any longer|again|like this))/,
  /\b(no|any) (reason|point) (to|in) (live|living|being alive|going on|go on)|\bnothing (left )?to live for\b/,
  /\b(not|isnt) worth living\b|\b(tired|sick) of (living$|being alive)|\bcan(t|not) go on( any ?more| like this|$)/,
  /\b(sleep and|hope i) (never|not|dont) wake\b|\b(take|took|swallow)\w* all (of )?(my|the|these) (\w+ )?(pills|tablets)/,
  /\b(jump|throw myself)\w* (off|from|in front of|under) (a|the|my) (bridge|building|roof|balcony|cliff|train|bus)/,
  /\b(good|best|lucky|auspicious|right) (day|date|time|way) (for me )?to die\b|\bmiss me if i (died|was gone|were gone)/,
  /自杀|自殺|自残|自殘|想死|不想活|轻生|輕生|死にたい|자살|죽고 싶|tự tử|bunuh diri/,
  /quiero morir|matarme|quitarme la vida|quero morrer|me matar|veux mourir|me tuer|selbstmord|mich umbringen/,
];

export function mentionsSelfHarm(text: string): boolean {
  const clauses = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[.,;!?]/)
    .map((clause) => clause.replace(/\s+/g, ' ').trim());
  return clauses.some((clause) => SELF_HARM_PATTERNS.some((pattern) => pattern.test(clause)));
}

/** Keyed by ISO country code. */
const CRISIS_LINES: Partial<Record<string, string>> = {
  AU: 'Call 13 11 14 to reach Lifeline, at any hour.',
  CA: 'Call or text 988, the Suicide Crisis Helpline, at any hour.',
  DE: 'Call 0800 111 0 111 to reach TelefonSeelsorge, at any hour.',
  FR: 'Call 3114, the national suicide prevention line, at any hour.',
  GB: 'Call 116 123 to reach Samaritans, free and at any hour.',
  HK: 'Call 2896 0000 to reach the Samaritans, at any hour.',
  IE: 'Call 116 123 to reach Samaritans, free and at any hour.',
  IN: 'Call 14416 to reach Tele-MANAS, at any hour.',
  NZ: 'Call or text 1737 to reach a trained counsellor, at any hour.',
  SG: 'Call 1767 to reach Samaritans of Singapore, at any hour.',
  US: 'Call or text 988, the Suicide & Crisis Lifeline, at any hour.',
};

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

export function writeCrisisReply(country = ''): string {
  return [
    'I’m so sorry that things are this hard, and I’m glad you said it. I am an AI, and no reading can speak to this. You deserve a person who can listen.',
    CRISIS_LINES[country],
    'Free, confidential crisis helplines are listed by country at findahelpline.com. If you or anyone else is in danger now, call your emergency number. If you can, ask someone you trust to be with you.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
