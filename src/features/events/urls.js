const HTTPS_URL_PATTERN = /^https:\/\/(?:www\.)?([^\s/?#@\\]+\.[^\s/?#@\\]+)(?:[/?#]\S*)?$/i;
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;

/** Returns the host without "www.", or null unless `url` is https and has no credentials. */
export const getHttpsHost = (url) => HTTPS_URL_PATTERN.exec(url)?.[1].toLowerCase() ?? null;

/** Completes an address that was typed without a scheme, such as "twitch.tv/roundcall". */
export const completeUrl = (text) => {
  const url = text.trim();
  return url && !SCHEME_PATTERN.test(url) ? `https://${url}` : url;
};
