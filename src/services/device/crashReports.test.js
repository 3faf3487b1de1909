import Bugsnag from '@bugsnag/react-native';

import { createCrashReports } from './crashReports';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  notify: jest.fn(),
}));

const API_KEY = '0'.repeat(32);

const processEvent = (fields) => {
  createCrashReports(API_KEY);
  const event = { errors: [], ...fields };
  Bugsnag.start.mock.lastCall[0].onError(event);
  return event;
};

beforeEach(() => jest.clearAllMocks());

test('does not use Bugsnag without an API key', () => {
  createCrashReports('').reportError(new Error('Failure'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('identifies the user by ID only', () => {
  createCrashReports(API_KEY).setUserId('user-1');

  expect(Bugsnag.setUser.mock.calls).toEqual([['user-1']]);
});

test('drops breadcrumbs', () => {
  expect(processEvent({ breadcrumbs: [{ message: 'GET /events' }] }).breadcrumbs).toEqual([]);
});

test('redacts URLs and email addresses in the error message', () => {
  const event = processEvent({
    errors: [{ errorMessage: 'Cannot open roundcall://e/42 for mika@example.org' }],
  });

  expect(event.errors[0].errorMessage).toBe('Cannot open [url] for [email]');
});
