import { WebView } from 'react-native-webview';

// react-native-webview passes a URL outside originWhitelist to the OS, which would let a page
// launch other apps. So every origin is whitelisted, and isRequestAllowed does the filtering.
const ALL_ORIGINS = ['*'];

const isHttpsUrl = (url) => /^https:\/\//i.test(url);

// Video players create empty frames, such as about:blank and about:srcdoc.
const isRequestAllowed = ({ url }) => isHttpsUrl(url) || url.startsWith('about:');

const HttpsWebView = ({ url, onLoadEnd, onError, style }) => (
  <WebView
    // Android does not pass the first URL to onShouldStartLoadWithRequest.
    source={{ uri: isHttpsUrl(url) ? url : 'about:blank' }}
    originWhitelist={ALL_ORIGINS}
    onShouldStartLoadWithRequest={isRequestAllowed}
    // A second window on Android would bypass isRequestAllowed.
    setSupportMultipleWindows={false}
    mixedContentMode="never"
    mediaCapturePermissionGrantType="deny"
    allowsFullscreenVideo
    allowsInlineMediaPlayback
    onLoadEnd={onLoadEnd}
    onError={onError}
    style={style}
  />
);

export default HttpsWebView;
