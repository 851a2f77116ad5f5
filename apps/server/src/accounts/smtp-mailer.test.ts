import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

test('sending fails when the server does not speak SMTP', async () => {
  const server = createServer((socket) => socket.end('<html>Bad gateway</html>\r\n'));
  onTestFinished(() => void server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const mailer = createSmtpMailer({ url: `smtp://127.0.0.1:${port}`, from: 'hello@example.com' });

  const delivery = mailer.sendMail({ to: 'mei@example.com', subject: 'Code', text: '123456' });

  await expect(delivery).rejects.toThrow('Invalid greeting');
});
