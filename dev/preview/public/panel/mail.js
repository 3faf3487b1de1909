import { createItem, getElement } from './elements.js';

const POLL_INTERVAL_MS = 1000;

const createMessageItem = ({ code, recipients, subject, text }) =>
  createItem({
    title: code ?? subject,
    detail: [`To ${recipients.join(', ')}`, code ? 'Sign-in code' : text].join('\n'),
  });

export function watchMail() {
  let renderedJson;

  async function renderMail() {
    const json = await (await fetch('/__dev/mail')).text();
    // Rendering an unchanged list would clear the selection of a code that is being copied.
    if (json !== renderedJson) {
      renderedJson = json;
      getElement('mail').replaceChildren(...JSON.parse(json).map(createMessageItem));
    }
  }

  setInterval(renderMail, POLL_INTERVAL_MS);
}
