const { EventEmitter, once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { HOST } = require('./settings');

const DELIVERY_TIMEOUT_MS = 30_000;
const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/** Starts an SMTP server that keeps every message in memory and delivers none. */
async function startMailbox() {
  const deliveries = new EventEmitter().setMaxListeners(0);
  let messages = [];

  async function storeMessage(stream, { envelope }) {
    const { subject, text = '' } = await simpleParser(stream);
    messages.unshift({
      recipients: envelope.rcptTo.map(({ address }) => address.toLowerCase()),
      subject,
      text,
      code: text.match(SIGN_IN_CODE_PATTERN)?.[0],
      receivedAt: new Date().toISOString(),
    });
    deliveries.emit('message');
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) =>
      storeMessage(stream, session).then(() => callback(), callback),
  });
  await once(smtpServer.listen(0, HOST), 'listening');

  /** Removes and returns the newest message to `email` that matches, waiting until one arrives. */
  async function takeMessage(email, isMatch = () => true) {
    const recipient = email.trim().toLowerCase();
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    const findMessage = () =>
      messages.find((message) => message.recipients.includes(recipient) && isMatch(message));
    while (!findMessage()) {
      await once(deliveries, 'message', { signal }).catch(() => {
        throw new Error(`No matching message to ${email} within ${DELIVERY_TIMEOUT_MS} ms.`);
      });
    }
    const takenMessage = findMessage();
    messages = messages.filter((message) => message !== takenMessage);
    return takenMessage;
  }

  return {
    port: smtpServer.server.address().port,
    listMessages: () => messages,
    clearMessages: () => {
      messages = [];
    },
    takeMessage,
    takeSignInCode: async (email) => (await takeMessage(email, ({ code }) => code)).code,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

module.exports = { startMailbox };
