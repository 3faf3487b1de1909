import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useDismissalProps } from './useDismissalProps';

/** Calls the props named by `eventNames` in order, and counts the calls of `onHidden`. */
const countHiddenCalls = (platform, eventNames) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onHidden = jest.fn();
  const { result } = renderHook(() => useDismissalProps(onHidden));
  eventNames.forEach((eventName) => result.current[eventName]());
  return onHidden.mock.calls.length;
};

test('on iOS, the end of the exit animation does not hide a shown modal', () => {
  expect(countHiddenCalls('ios', ['onShow', 'onModalHide'])).toBe(0);
});

test('on iOS, the dismissal hides a shown modal', () => {
  expect(countHiddenCalls('ios', ['onShow', 'onModalHide', 'onDismiss'])).toBe(1);
});

test('on iOS, a modal that was never shown does not wait for a dismissal', () => {
  expect(countHiddenCalls('ios', ['onModalHide'])).toBe(1);
});

test('on Android, the end of the exit animation hides a modal', () => {
  expect(countHiddenCalls('android', ['onShow', 'onModalHide'])).toBe(1);
});
