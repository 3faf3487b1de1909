import { act, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../../App';
import { buildCalendarEvent, createCalendarHandlers } from '../../../test/support/calendarEvents';
import { createTestEnvironment } from '../../../test/support/environment';
import { renderApp } from '../../../test/support/render';
import { FakeApiError } from '../../../dev/fakeApi/FakeApiError';
import { navigationRef } from '../../navigation/navigationRef';
import { createUuid } from '../../utils/uuid';

const buildNotification = (kind, parameters = {}) => ({
  id: createUuid(),
  kind,
  parameters,
  event: { id: createUuid(), title: 'Winter Cup', startAt: null, isDeleted: false },
  readAt: null,
});

const waitForReminderCount = ({ controls }, expectedCount) =>
  waitFor(() => expect(controls.notifications.listScheduled()).toHaveLength(expectedCount));

const renderWithReminders = async (events = [buildCalendarEvent()]) => {
  const app = await renderApp({ handlers: createCalendarHandlers(events) });
  await waitForReminderCount(app, 2);
  return app;
};

const emitMessage = ({ fakeApi }, name, payload) => act(async () => fakeApi.emit(name, payload));

describe('reminders', () => {
  test('a moved start replaces the reminders', async () => {
    const events = [buildCalendarEvent({ start: '2040-03-07T18:00Z' })];
    const app = await renderWithReminders(events);

    events[0] = buildCalendarEvent({ id: events[0].id, start: '2040-03-07T20:00Z' });
    await emitMessage(app, 'event:updated', { eventId: events[0].id });

    await waitFor(() =>
      expect(app.controls.notifications.listScheduled().map(({ fireAt }) => fireAt)).toEqual([
        Date.parse('2040-03-06T20:00Z'),
        Date.parse('2040-03-07T19:30Z'),
      ]),
    );
  });

  test('the toggle in Settings cancels them', async () => {
    const app = await renderWithReminders();

    app.fakeApi.state.user = {
      ...app.fakeApi.state.user,
      mutedNotificationCategories: ['reminders'],
    };
    await act(async () => app.controls.network.setConnected(false));
    await act(async () => app.controls.network.setConnected(true));

    await waitForReminderCount(app, 0);
  });

  test('the end of the session cancels them', async () => {
    const app = await renderWithReminders();

    app.fakeApi.handlers.listCalendarEvents = () => {
      throw new FakeApiError(401, 'unauthorized');
    };
    await emitMessage(app, 'event:updated', {});

    await waitForReminderCount(app, 0);
  });

  test('closing the app keeps them', async () => {
    const app = await renderWithReminders();

    await act(async () => screen.unmount());

    expect(app.controls.notifications.listScheduled()).toHaveLength(2);
  });

  test('the permission is not requested while there is nothing to remind of', async () => {
    const { controls, fakeApi } = await renderApp();

    await waitFor(() => expect(fakeApi.listRequests('listCalendarEvents')).not.toHaveLength(0));
    await act(async () => {});

    expect(controls.notifications.getPermission()).toBe('undetermined');
  });

  test("the server's reminder raises no second alert", async () => {
    const app = await renderWithReminders();

    await emitMessage(app, 'reminder', buildNotification('reminder', { minutesBefore: 30 }));

    expect(app.controls.notifications.listDisplayed()).toEqual([]);
  });
});

describe('alerts', () => {
  test('a live match names its station', async () => {
    const app = await renderWithReminders();

    await emitMessage(app, 'notification:new', buildNotification('match_live', { station: '4' }));

    expect(app.controls.notifications.listDisplayed()).toMatchObject([
      { title: "You're up · Station 4", body: 'Winter Cup' },
    ]);
  });

  test.each([
    ['the open thread', 'open', 0],
    ['another thread', 'other', 1],
  ])('a message in %s (%s) raises %i alerts', async (_description, threadId, expectedCount) => {
    const app = await renderWithReminders();
    await act(async () => navigationRef.navigate('Thread', { threadId: 'open' }));

    await emitMessage(app, 'notification:new', buildNotification('message_received', { threadId }));

    expect(app.controls.notifications.listDisplayed()).toHaveLength(expectedCount);
  });

  test('a notification that arrives by both push and socket is shown once', async () => {
    const app = await renderWithReminders();
    const notification = buildNotification('match_live');

    await act(async () => app.controls.pushGateway.deliverMessage(notification));
    expect(app.controls.notifications.listDisplayed()).toHaveLength(1);

    await emitMessage(app, 'notification:new', notification);
    expect(app.controls.notifications.listDisplayed()).toHaveLength(1);
  });

  test('the press that launches the app opens its screen', async () => {
    const notification = buildNotification('match_live', { matchId: createUuid() });
    const { services } = await createTestEnvironment();
    services.notifications.onPress = (listener) => {
      listener({ notification: JSON.stringify(notification) });
      return () => {};
    };

    render(<App services={services} />);

    await waitFor(() =>
      expect(navigationRef.current?.getCurrentRoute()).toMatchObject({
        name: 'Bracket',
        params: { eventId: notification.event.id, matchId: notification.parameters.matchId },
      }),
    );
  });
});

test('registers the session with the PushGateway', async () => {
  const { controls, fakeApi } = await renderWithReminders();

  expect(controls.pushGateway.getToken()).toBe(fakeApi.listRequests('listCalendarEvents')[0].token);
});
