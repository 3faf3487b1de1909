const APP_SCHEME_PREFIX = 'roundcall://';

/** Returns the path and query of an app-scheme or share link, or null for any other `url`. */
export const getLinkPath = (url, apiUrl) => {
  const prefix = [APP_SCHEME_PREFIX, `${apiUrl}/`].find((candidate) => url.startsWith(candidate));
  return prefix ? url.slice(prefix.length).split('#')[0] : null;
};

export const isProviderCallback = (path) => path.startsWith('auth/');
