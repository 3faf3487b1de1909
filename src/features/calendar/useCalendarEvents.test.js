import { act, screen } from '@testing-library/react-native';
import moment from 'moment';

import { buildCalendarEvent, createCalendarHandlers } from '../../../test/support/calendarEvents';
import { renderWithProviders } from '../../../test/support/render';
import { Text } from '../../components';
import useCalendarEvents from './useCalendarEvents';

const EventTitles = () =>
  useCalendarEvents().events.map(({ id, title }) => <Text key={id}>{title}</Text>);

afterEach(() => jest.restoreAllMocks());

test('the events stay readable offline after the month changes', async () => {
  const nextMonth = moment().add(1, 'month');
  const { controls } = await renderWithProviders(<EventTitles />, {
    handlers: createCalendarHandlers([buildCalendarEvent({ start: nextMonth })]),
  });
  await screen.findByText('Winter Cup');
  await act(async () => controls.network.setConnected(false));

  jest.spyOn(Date, 'now').mockReturnValue(nextMonth.valueOf());
  await act(async () => screen.rerender(<EventTitles key="reopened" />));

  expect(screen.getByText('Winter Cup')).toBeOnTheScreen();
});
