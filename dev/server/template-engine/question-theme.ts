import type { SpreadTheme } from '@fsf/lore/spread-positions';

const THEME_PATTERNS: [SpreadTheme, RegExp][] = [
  [
    'love',
    /\b(love|romance|partner|husband|wife|(boy|girl)friend|relationships?|marr(y|ied|iage)|dating|crush|ex)\b/i,
  ],
  ['career', /\b(job|work|career|boss|promotion|colleagues?|interview|role|business|resign)\b/i],
  ['wealth', /\b(money|wealth|savings?|debts?|invest\w*|afford|salary|loan|spend\w*|financ\w+)\b/i],
  ['wellbeing', /\b(health|sleep\w*|tired|stress\w*|energy|rest(ed)?|anxious|exercise)\b/i],
  ['home', /\b(home|house|flat|apartment|room|neighbou?rs?|renovat\w+)\b/i],
];

export function getQuestionTheme(question = ''): SpreadTheme {
  return THEME_PATTERNS.find(([, pattern]) => pattern.test(question))?.[0] ?? 'general';
}
