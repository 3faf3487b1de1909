/** Validates the API_URL build setting and returns it without trailing slashes. */
export const parseApiUrl = (value, { isCleartextAllowed }) => {
  const url = (value ?? '').trim().replace(/\/+$/, '');
  if (!url) {
    throw new Error(
      'API_URL is not set. Copy .env.example to .env, set API_URL to the address of the server, ' +
        'and restart Metro with `npm start -- --reset-cache`.',
    );
  }
  if (!/^https?:\/\/[^\s/]/i.test(url)) {
    throw new Error(`API_URL must start with https:// or http://, but is "${url}".`);
  }
  if (!isCleartextAllowed && !/^https:/i.test(url)) {
    throw new Error(`API_URL must start with https:// in a release build, but is "${url}".`);
  }
  return url;
};
