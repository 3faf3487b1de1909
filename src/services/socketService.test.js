import { createFakeSocket } from '../../dev/fakeApi/createFakeSocket';
import { createSocketService } from './socketService';

const startService = async () => {
  const socket = createFakeSocket();
  const getAccessToken = jest.fn(async () => 'first');
  const service = createSocketService({ apiUrl: '', getAccessToken, createSocket: () => socket });
  service.start();
  await jest.advanceTimersByTimeAsync(0);
  return { service, socket, getAccessToken };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a room is left only when its last reference is released', async () => {
  const { service, socket } = await startService();
  const [releaseFirst, releaseSecond] = [service.joinRoom('event:1'), service.joinRoom('event:1')];

  releaseFirst();
  expect([...socket.rooms]).toEqual(['event:1']);
  releaseSecond();
  expect([...socket.rooms]).toEqual([]);
});

test('a reconnect uses a fresh token', async () => {
  const { socket, getAccessToken } = await startService();
  getAccessToken.mockResolvedValue('second');
  socket.disconnect();
  await jest.advanceTimersByTimeAsync(1000);

  expect(socket).toMatchObject({ connected: true, auth: { token: 'second' } });
});

test('reconnect listeners run after the rooms are rejoined', async () => {
  const { service, socket } = await startService();
  const roomsAtReconnect = [];
  service.joinRoom('event:1');
  service.onReconnect(() => roomsAtReconnect.push([...socket.rooms]));
  socket.disconnect();
  await jest.advanceTimersByTimeAsync(1000);

  expect(roomsAtReconnect).toEqual([['event:1']]);
});

test('failed attempts back off', async () => {
  const { socket, getAccessToken } = await startService();
  getAccessToken.mockClear().mockRejectedValue(new Error('Network Error'));
  socket.disconnect();
  await jest.advanceTimersByTimeAsync(31000);

  // The delays are 1, 2, 4, 8, 16 and 30 seconds, each shortened by up to half.
  expect([5, 6]).toContain(getAccessToken.mock.calls.length);
});

test('a stopped service does not reconnect', async () => {
  const { service, socket } = await startService();
  service.stop();
  await jest.advanceTimersByTimeAsync(60000);

  expect(socket.connected).toBe(false);
});
