import type { TestServer } from './test-server';

export function findMailedCode(
  { sentMail }: Pick<TestServer, 'sentMail'>,
  email: string,
): string | undefined {
  return sentMail.findLast((message) => message.to === email)?.text.match(/\b\d{6}\b/)?.[0];
}
