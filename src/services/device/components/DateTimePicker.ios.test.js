import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/support/render';
import IosDateTimePicker from './DateTimePicker.ios';

const INITIAL_DATE = new Date('2030-03-07T10:00:00Z');
const SELECTED_DATE = new Date('2030-03-08T19:00:00Z');

const getNativePicker = () => screen.UNSAFE_getByType(NativeDateTimePicker);
const selectDate = (date) => fireEvent(getNativePicker(), 'valueChange', {}, date);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

const renderPicker = async () => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithProviders(
    <IosDateTimePicker
      mode="datetime"
      value={INITIAL_DATE}
      timeZone="Asia/Tokyo"
      title="Start"
      confirmLabel="Done"
      {...callbacks}
    />,
  );
  await screen.findByText('Start');
  return callbacks;
};

test('displays the value in the given time zone', async () => {
  await renderPicker();

  expect(getNativePicker().props).toMatchObject({
    value: INITIAL_DATE,
    timeZoneName: 'Asia/Tokyo',
  });
});

test('confirms the selected date', async () => {
  const { onConfirm } = await renderPicker();
  selectDate(SELECTED_DATE);

  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('confirms the initial value when nothing was selected', async () => {
  const { onConfirm } = await renderPicker();

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
});

test('closing the sheet discards the selection', async () => {
  const { onCancel, onConfirm } = await renderPicker();
  selectDate(SELECTED_DATE);

  pressButton('Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
