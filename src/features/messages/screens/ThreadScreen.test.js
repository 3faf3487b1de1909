import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fakeApi/FakeApiError';
import messageHandlers, { storeMessage } from '../../../../dev/fakeApi/handlers/messages';
import { buildFromSchema } from '../../../../dev/fakeApi/schemas';
import { renderWithProviders } from '../../../../test/support/render';
import MessageBubble from '../components/MessageBubble';
import ThreadScreen from './ThreadScreen';

jest.mock('../components/MessageBubble', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../components/MessageBubble').default),
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const threadId = randomUUID();
const otherUser = buildFromSchema('UserSummary', { id: randomUUID(), displayName: 'Mika' });

const renderThread = async ({ threadFields, handlers } = {}) => {
  const thread = buildFromSchema('Thread', {
    id: threadId,
    kind: 'direct',
    otherUser,
    ...threadFields,
  });
  const environment = await renderWithProviders(<ThreadScreen route={{ params: { threadId } }} />, {
    handlers: { getThread: () => thread, ...handlers },
  });
  await screen.findByText('No messages yet');
  return environment;
};

const storeIncomingMessage = (fakeApi, body) =>
  storeMessage(fakeApi.state, { threadId, sender: otherUser, body });

const deliverMessage = async (fakeApi, body) => {
  act(() => fakeApi.emit('message:new', storeIncomingMessage(fakeApi, body)));
  await screen.findByText(body);
};

const typeAndSend = (text) => {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
};

const loseResponse = (request) => {
  messageHandlers.sendMessage(request);
  throw new FakeApiError(null);
};

test('renders one row for a live message', async () => {
  const { fakeApi } = await renderThread();
  await deliverMessage(fakeApi, 'First');
  await deliverMessage(fakeApi, 'Second');
  MessageBubble.mockClear();

  await deliverMessage(fakeApi, 'Third');

  expect(MessageBubble.mock.calls.map(([{ message }]) => message.body)).toEqual(['Third']);
});

test('fetches a missed message when a later one arrives', async () => {
  const { fakeApi } = await renderThread();
  storeIncomingMessage(fakeApi, 'Missed');

  await deliverMessage(fakeApi, 'Delivered');

  expect(await screen.findByText('Missed')).toBeTruthy();
});

test('fetches a message that was announced but not delivered', async () => {
  const { fakeApi } = await renderThread();
  const { sequence } = storeIncomingMessage(fakeApi, 'Sent before the join');

  act(() => fakeApi.emit('thread:updated', { threadId, sequence }));

  expect(await screen.findByText('Sent before the join')).toBeTruthy();
});

test('marks a live message read', async () => {
  const { fakeApi } = await renderThread();

  await deliverMessage(fakeApi, 'Hello');

  await waitFor(() => expect(fakeApi.listRequests('markThreadRead')[0].body.sequence).toBe(1));
});

test('stores a message once when it is retried after a lost response', async () => {
  const { fakeApi } = await renderThread({ handlers: { sendMessage: loseResponse } });
  typeAndSend('On my way');
  await screen.findByText('Not sent');
  fakeApi.handlers.sendMessage = messageHandlers.sendMessage;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(fakeApi.listRequests('markThreadRead')).toHaveLength(1));
  expect(fakeApi.state.messages).toHaveLength(1);
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('clears "Not sent" when the socket delivers the message', async () => {
  const { fakeApi } = await renderThread({ handlers: { sendMessage: loseResponse } });
  typeAndSend('On my way');
  await screen.findByText('Not sent');

  act(() => fakeApi.emit('message:new', fakeApi.state.messages[0]));

  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
});

test('keeps an overlong message in the composer and names the limit', async () => {
  await renderThread();

  typeAndSend('x'.repeat(2001));

  expect(screen.getByText(/at most 2,?000 characters/)).toBeTruthy();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(2001);
});

test('has no composer in a closed thread', async () => {
  await renderThread({ threadFields: { isClosed: true } });

  expect(screen.getByText(/Mika is no longer in this event/)).toBeTruthy();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
