import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import ModalScrollView from './ModalScrollView';

const VIEWPORT_HEIGHT = 200;
const INPUT_HEIGHT = 50;

/** Opens the keyboard for an input at `inputTop`, and returns the scroll view's `scrollTo` mock. */
const showKeyboard = ({ inputTop }) => {
  render(<ModalScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 100, INPUT_HEIGHT),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.instance.scrollTo;
};

beforeEach(() => jest.clearAllMocks());

test('scrolls to an input that the keyboard has pushed out of view', () => {
  const [{ y: offset }] = showKeyboard({ inputTop: 400 }).mock.lastCall;

  expect(offset).toBeGreaterThanOrEqual(400 + INPUT_HEIGHT - VIEWPORT_HEIGHT);
  expect(offset).toBeLessThanOrEqual(400);
});

test('does not scroll when the input is still visible', () => {
  expect(showKeyboard({ inputTop: 20 })).not.toHaveBeenCalled();
});
