import { DAILY_CEILINGS, FREE_ALLOWANCES, MINIMUM_AGE_YEARS } from '@fsf/contract/limits';

import { LegalDocument, type LegalText } from './legal-document';

const TERMS: LegalText = {
  title: 'Terms of use',
  updatedOn: '2027-01-08',
  summary:
    'Feng Shui Fortune is for entertainment and reflection. It gives no medical, legal or financial advice, and it cannot tell you what will happen.',
  sections: [
    {
      title: 'Your account',
      paragraphs: [
        `You must be ${MINIMUM_AGE_YEARS} or over to have an account. Creating one means that you accept these terms. You can delete it at any time in Settings.`,
        'Save another person’s details, or photograph their hand or home, only with their permission. What you enter stays yours, and you allow us to store and process it to give you your readings. We may close an account that is used unlawfully or to disrupt the service.',
      ],
    },
    {
      title: 'Readings',
      paragraphs: [
        'Charts, directions and dates are calculated by traditional rules, on which schools differ. An AI writes the daily reading, spreads, palm and room readings and the master’s replies, and it can be wrong. If one is harmful or offensive, please report it in the app.',
        'Lucky numbers and lottery picks are a game. They do not improve your chances, and we sell no tickets.',
      ],
    },
    {
      title: 'What is free',
      paragraphs: [
        `The calculated tools, the daily reading, the daily card and ${FREE_ALLOWANCES.chat} messages a day to the master are free. So are your first palm reading and your first room reading. A reading that fails costs you nothing.`,
      ],
    },
    {
      title: 'Purchases',
      paragraphs: [
        'A spread is bought once and stays unlocked. The subscription unlocks every spread, palm and room readings and more messages. Either one removes ads.',
        `Paid use is limited each day to ${DAILY_CEILINGS.spread} spreads, ${DAILY_CEILINGS.palm} palm readings, ${DAILY_CEILINGS.room} room readings and ${DAILY_CEILINGS.chat} messages.`,
        'The subscription renews at the price and period shown when you bought it, until you cancel it where you bought it. Deleting the app or your account does not cancel it. Apple and Google handle refunds for purchases in their stores; for a web purchase, write to us.',
      ],
    },
    {
      title: 'Our responsibility',
      paragraphs: [
        'The decisions that you make after a reading are your own. The service may sometimes be unavailable, and its features may change. Nothing in these terms limits the rights that consumer law gives you.',
      ],
    },
  ],
};

export function TermsScreen() {
  return <LegalDocument text={TERMS} />;
}
