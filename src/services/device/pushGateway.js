/**
 * The interface between the app and a push vendor.
 *
 * @typedef {object} PushGateway
 * @property {(token: string | null) => Promise<void>} register Binds this phone to the session
 *   with the access token `token`. Null unbinds it.
 * @property {(callback: (notification: object) => void) => () => void} onMessage Calls `callback`
 *   with each pushed notification, shaped as in `GET /notifications`. Returns an unsubscriber.
 */

/**
 * Roundcall has no push vendor, so this gateway receives nothing. A running app gets
 * notifications from the socket; a closed one relies on local reminders and email.
 *
 * @type {PushGateway}
 */
export const disabledPushGateway = {
  register: async () => {},
  onMessage: () => () => {},
};
