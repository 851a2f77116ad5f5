import { MINIMUM_AGE_YEARS } from '@fsf/contract/limits';

import { LegalDocument, type LegalText } from './legal-document';

// docs/privacy-and-security.md maps these statements to the code. Change them together.
const PRIVACY_POLICY: LegalText = {
  title: 'Privacy policy',
  updatedOn: '2027-01-08',
  summary:
    'We keep what your readings need, and we never sell it. Nothing goes to an outside AI until you agree. You can export or delete everything in Settings.',
  sections: [
    {
      title: 'What we keep',
      paragraphs: [
        'Your account: your e-mail address, a hash of your password or the identifier that Google or Apple gives us, your consents, your purchases and how many free readings you have used.',
        'What you enter: your name, birth date, gender and country, and your birth time and place if you give them; your homes and floor plans; the people, crystals and dates that you save; your questions, chat messages and readings; and any reading that you report. A copy stays on each device where you are signed in, so that the app works offline.',
        'The compass asks for your phone’s location permission. We read only the direction, and never store or send your position. The Kua calculator sends us nothing.',
      ],
    },
    {
      title: 'Photos and hand measurements',
      paragraphs: [
        'We remove location and camera details from a palm or room photo before storing it. With your consent, our server measures the shape and lines of your hand. We use those measurements only for your readings, never to identify you.',
        'A photo and its measurements are deleted when you delete the reading. The traits that we remember for a hand are deleted with its last reading. Withdrawing consent deletes them and your palm readings. A photo that never became a reading is deleted after a day.',
      ],
    },
    {
      title: 'Readings written by AI',
      paragraphs: [
        'An AI writes the daily reading, spreads, palm and room readings and the master’s replies. Before anything goes to an outside provider, the app names the provider and asks you. You can withdraw in Settings, and the calculated tools keep working.',
        'The provider receives the chart that we calculate from your birth details, your cards and kinds of crystal, the dates you have kept, your room types and directions, your question or recent chat messages, and any photo being read with its measurements. We do not send your name, e-mail address, birth date or account number, unless you type them into a question yourself.',
      ],
    },
    {
      title: 'If a message mentions self-harm',
      paragraphs: [
        'Our server checks each chat message for wording about suicide or self-harm. A match gets a fixed reply with crisis services. It is free, works past the daily limit, and never goes to the AI. The check can miss a message and no person monitors the chat, so in an emergency call your local emergency number.',
      ],
    },
    {
      title: 'Who else receives data',
      paragraphs: [
        'Our hosting and e-mail providers store your data and deliver your sign-in codes. Google or Apple handles sign-in if you choose them; on the web, their buttons load from their own servers.',
        'Apple, Google or Stripe takes payments, and we never see your card. RevenueCat records your purchases under your account number, with the e-mail address that you give at a web checkout.',
        'On phones, Google AdMob shows ads to people without a purchase. It may use your device’s advertising identifier and IP address, and asks first where the law requires. It never receives your profile or readings.',
        'When something goes wrong, Sentry receives the kind of error, where in our code it happened, and the app version, device model and operating system. If the app freezes on a phone, the report also has a random identifier for that installation and technical details such as free memory, language and time zone. Neither those reports nor our server’s logs include what you typed.',
      ],
    },
    {
      title: 'How long we keep it',
      paragraphs: [
        'We keep your data until you delete it. “Delete my data” erases your account, everything listed above, your RevenueCat record and our link to your Apple account. Your other devices erase their copies when they next connect. Copies in our backups expire within 30 days. For 35 days we keep a one-way fingerprint of your account number, so that restoring a backup cannot undo a deletion or a withdrawn consent.',
      ],
    },
    {
      title: 'Your choices',
      paragraphs: [
        'In Settings you can correct your profile, export your data, change your consents and delete your account. You can also complain to your data protection authority.',
        `Accounts are for people aged ${MINIMUM_AGE_YEARS} or over.`,
      ],
    },
  ],
};

export function PrivacyScreen() {
  return <LegalDocument text={PRIVACY_POLICY} />;
}
