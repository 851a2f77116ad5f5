import { createTransport } from 'nodemailer';
import type { Mailer } from '../services';

const SOCKET_TIMEOUT_MS = 15_000;

/** `url` is `smtp://` or `smtps://`, with the credentials in it. */
export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  // Given a URL, nodemailer reads its options from the query string only.
  const transportUrl = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    transportUrl.searchParams.set(option, String(SOCKET_TIMEOUT_MS));
  }
  const transport = createTransport(transportUrl.href);
  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
