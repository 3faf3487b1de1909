import Bugsnag from '@bugsnag/react-native';

const URL_PATTERN = /\b[a-z][a-z\d+.-]*:\/\/\S+/gi;
const EMAIL_PATTERN = /[^\s@]+@[^\s@]+/g;

// An event's URL grants access to it, so URLs are redacted along with email addresses.
const redactEvent = (event) => {
  event.breadcrumbs = [];
  event.context = undefined;
  event.errors.forEach((error) => {
    error.errorMessage = error.errorMessage
      .replace(URL_PATTERN, '[url]')
      .replace(EMAIL_PATTERN, '[email]');
  });
};

/**
 * MainApplication.kt and AppDelegate.swift start the native client with the same `apiKey`,
 * and turn breadcrumbs and session tracking off. JavaScript cannot set those options.
 */
export const createCrashReports = (apiKey) => {
  if (!apiKey) {
    return { setUserId: () => {}, reportError: () => {} };
  }
  Bugsnag.start({ onError: redactEvent, logger: null });
  return {
    setUserId: (userId) => Bugsnag.setUser(userId ?? undefined),
    reportError: (error) => Bugsnag.notify(error),
  };
};
