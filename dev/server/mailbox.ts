import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { App } from '@fsf/server/dependencies';
import type { MailMessage } from '@fsf/server/services';
import escapeHtml from 'escape-html';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import * as z from 'zod';

const MESSAGES_PER_PAGE = 50;

interface ReceivedMessage extends MailMessage {
  /** The six-digit code in the text, if there is one. */
  code?: string;
  receivedAt: string;
}

interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  listMessages(recipient?: string): ReceivedMessage[];
  close(): Promise<void>;
}

async function parseMessage(stream: NodeJS.ReadableStream): Promise<ReceivedMessage> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return {
    to: to?.[0]?.address ?? '',
    subject,
    text,
    code: /\b\d{6}\b/.exec(text)?.[0],
    receivedAt: new Date().toISOString(),
  };
}

/** An SMTP server on a free loopback port that keeps what it receives in memory. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: ReceivedMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, done) {
      parseMessage(stream).then((message) => {
        messages.unshift(message);
        done();
      }, done);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    listMessages: (recipient) =>
      messages.filter(({ to }) => recipient === undefined || to === recipient),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

function renderMailboxPage(messages: ReceivedMessage[]): string {
  const articles = messages.map(
    ({ to, subject, text, receivedAt }) =>
      `<hr><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(to)} at ${receivedAt}</small>
      <p style="white-space: pre-line">${escapeHtml(text)}</p>`,
  );
  return `<!doctype html><html lang="en"><title>Dev mailbox</title>
    <meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
    <meta http-equiv="refresh" content="10">
    <body style="font-family: system-ui; max-width: 40rem; margin: auto; padding: 1rem">
    <h1>Dev mailbox</h1>${articles.join('') || '<p>No mail yet. This page refreshes itself.</p>'}`;
}

export function registerMailboxRoutes(app: App, mailbox: Mailbox): void {
  app.get('/dev/mailbox', (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderMailboxPage(mailbox.listMessages().slice(0, MESSAGES_PER_PAGE))),
  );
  app.get(
    '/dev/mailbox/messages',
    { schema: { querystring: z.object({ to: z.string().trim().toLowerCase().optional() }) } },
    ({ query }) => mailbox.listMessages(query.to),
  );
}
