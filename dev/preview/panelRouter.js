const express = require('express');
const { signInByEmail } = require('../client/signIn');
const { TEST_LOGINS } = require('../demo/users');
const { isAppNavigation, sendPage } = require('../stack/gateway');

/** Serves the page around the phone, and the test logins and caught mail that it shows. */
function createPanelRouter(stack) {
  const sessionsByEmail = new Map();

  // An address gets 5 codes in 10 minutes, so a session is reused for as long as it is valid.
  async function sendSession({ body: { email } }, response) {
    const accountResponse = await sessionsByEmail.get(email)?.api.sendRequest('GET', '/account');
    if (accountResponse?.status !== 200) {
      sessionsByEmail.set(email, await signInByEmail(stack, email));
    }
    response.json({ refreshToken: sessionsByEmail.get(email).refreshToken });
  }

  // The panel's frame requests the same path, and gets the app from the gateway.
  function sendPanel(request, response, next) {
    if (isAppNavigation(request) && request.get('Sec-Fetch-Dest') === 'document') {
      sendPage(response, 'panel.html');
    } else {
      next();
    }
  }

  return express
    .Router()
    .get('/__dev/logins', (_request, response) => response.json(TEST_LOGINS))
    .post('/__dev/sessions', express.json(), sendSession)
    .get('/__dev/mail', (_request, response) => response.json(stack.mailbox.listMessages()))
    .get(/^(?!\/__dev\/)/, sendPanel)
    .use((error, _request, response, _next) => response.status(500).send(error.message));
}

module.exports = { createPanelRouter };
