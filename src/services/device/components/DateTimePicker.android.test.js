import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import AndroidDateTimePicker from './DateTimePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SELECTED_DATE = new Date('2030-03-07T10:00:00Z');
const SELECTED_DATE_AND_TIME = new Date('2030-03-07T19:00:00Z');

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const confirmDialog = (date) => act(async () => getOpenDialog().onValueChange({}, date));

const renderPicker = () => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <AndroidDateTimePicker
      mode="datetime"
      value={new Date(0)}
      timeZone="Asia/Tokyo"
      {...callbacks}
    />,
  );
  return callbacks;
};

test('opens the time dialog on the selected date, in the given time zone', async () => {
  renderPicker();

  await confirmDialog(SELECTED_DATE);

  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: SELECTED_DATE,
    timeZoneName: 'Asia/Tokyo',
  });
});

test('confirms only after the time dialog', async () => {
  const { onConfirm } = renderPicker();

  await confirmDialog(SELECTED_DATE);
  await confirmDialog(SELECTED_DATE_AND_TIME);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE_AND_TIME]]);
});

test('cancels when the time dialog is dismissed', async () => {
  const { onCancel } = renderPicker();
  await confirmDialog(SELECTED_DATE);

  await act(async () => getOpenDialog().onDismiss());

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('cancels when a dialog fails to open, so that the field can open it again', async () => {
  const { onCancel } = renderPicker();

  await act(async () => getOpenDialog().onError(new Error('No activity.')));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
