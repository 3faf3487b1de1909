import { render, screen } from '@testing-library/react-native';

import HttpsWebView from './HttpsWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const renderWebView = (url) => {
  render(<HttpsWebView url={url} />);
  return screen.root.props;
};

test('requests the page with no headers', () => {
  expect(renderWebView('https://example.org/live').source).toEqual({
    uri: 'https://example.org/live',
  });
});

test('does not load a first URL that is not https', () => {
  expect(renderWebView('http://example.org').source).toEqual({ uri: 'about:blank' });
});

test.each([
  ['https://example.org/next', true],
  ['about:srcdoc', true],
  ['http://example.org', false],
  ['intent://example.org', false],
  ['roundcall://e/1', false],
])('navigation to %s is allowed: %p', (url, expected) => {
  const { onShouldStartLoadWithRequest } = renderWebView('https://example.org');

  expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
});
