import { Linking } from 'react-native';

import { links } from './links';

test('passes the URL of an incoming link to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

  handleUrlEvent({ url: 'roundcall://e/1' });

  expect(listener).toHaveBeenCalledWith('roundcall://e/1');
});

test('unsubscribing removes the subscription', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
