import type { MailMessage } from '../services';

export const CODE_LIFETIME_MINUTES = 15;

/** Plain text that quotes nothing a seeker typed. */
export type MailContent = Omit<MailMessage, 'to'>;

const UNREQUESTED_NOTE = 'If you didn’t ask for this, you can ignore this e-mail.';

function composeCodeMail(code: string, instruction: string): MailContent {
  const expiryNote = `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`;
  return {
    subject: `${code} is your Feng Shui Fortune code`,
    text: [instruction, code, expiryNote, UNREQUESTED_NOTE].join('\n\n'),
  };
}

export function composeConfirmationMail(code: string): MailContent {
  return composeCodeMail(code, 'Enter this code in the app to confirm your e-mail address:');
}

export function composeResetMail(code: string): MailContent {
  return composeCodeMail(code, 'Enter this code in the app to choose a new password:');
}

export function composeAccountExistsMail(): MailContent {
  return {
    subject: 'You already have a Feng Shui Fortune account',
    text: `This address already has an account, so there’s no code to enter. Go back and sign in, or reset your password if you’ve forgotten it.\n\n${UNREQUESTED_NOTE}`,
  };
}

export function composeNoAccountMail(): MailContent {
  return {
    subject: 'No Feng Shui Fortune account uses this address',
    text: `There’s no password to reset for this address. You may have signed up with another one, or you can create an account in the app.\n\n${UNREQUESTED_NOTE}`,
  };
}
