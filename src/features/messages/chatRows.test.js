import { buildChatRows } from './chatRows';

const buildMessage = (senderId, sentAt, fields) => ({ id: sentAt, senderId, sentAt, ...fields });

const buildRows = (storedMessages, outgoingMessages = []) =>
  buildChatRows({
    storedMessages,
    outgoingMessages,
    userId: 'me',
  });

test('starts a day at the first message after local midnight', () => {
  const rows = buildRows([
    buildMessage('ada', '2027-01-14T23:58'),
    buildMessage('ada', '2027-01-14T23:59'),
    buildMessage('ada', '2027-01-15T00:01'),
  ]);

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

test('starts a run at another sender or after a pause', () => {
  const rows = buildRows([
    buildMessage('ada', '2027-01-15T10:00'),
    buildMessage('ada', '2027-01-15T10:01'),
    buildMessage('lu', '2027-01-15T10:02'),
    buildMessage('lu', '2027-01-15T10:30'),
  ]);

  expect(rows.map((row) => row.startsRun)).toEqual([true, false, true, true]);
});

test('omits an outgoing message that the server already has', () => {
  const storedMessage = buildMessage('me', '2027-01-15T10:00', { idempotencyKey: 'key' });

  const rows = buildRows([storedMessage], [{ ...storedMessage, status: 'failed' }]);

  expect(rows.map((row) => row.message)).toEqual([storedMessage]);
});
