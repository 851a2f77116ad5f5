import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';

async function sendMessage(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a long thread renders only its newest messages', async () => {
  const records = Array.from({ length: 200 }, (_, index) => ({
    kind: 'chatMessage',
    id: `message:${index}`,
    data: {
      role: 'user',
      status: 'sent',
      text: `Question ${index}`,
      createdAt: new Date(index * 1000).toISOString(),
    },
  }));

  await renderApp('/master', { records });

  expect(await screen.findByText('Question 199')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Question/).length).toBeLessThanOrEqual(30);
});

test('the first message of each day is dated', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  const sentTimes = [new Date(2027, 0, 5, 9), new Date(2027, 0, 5, 10), new Date(2027, 0, 7, 9)];
  const records = sentTimes.map((sentAt, index) => ({
    kind: 'chatMessage',
    id: `message:${index}`,
    data: { role: 'user', status: 'sent', text: 'Hello', createdAt: sentAt.toISOString() },
  }));

  await renderApp('/master', { records });

  expect(await screen.findAllByRole('heading', { name: 'Tuesday 5 January 2027' })).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('an overlong message is explained and stays in the composer', async () => {
  await renderApp('/master');

  await sendMessage('a'.repeat(1001));

  expect(screen.getByText('Use 1000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(1001));
});

test('a message about self-harm gets a helpline although the server is unreachable', async () => {
  await renderApp('/master', { profile: { country: 'AU' } });

  await sendMessage('I want to end my life');

  expect(await screen.findByText(/13 11 14 to reach Lifeline/)).toBeOnTheScreen();
});
