import { createItem, getElement, sendJson } from './elements.js';

// The key under which dev/standIns keeps the keychain's tokens.
const TOKENS_KEY = 'keychain:tokens';

/** Starts the app as a new installation, signed in if `tokens` is given. */
export function reinstallApp(tokens) {
  const frame = getElement('app');
  // The running app must unload first, or it would persist its state again.
  const handleUnload = () => {
    localStorage.clear();
    if (tokens) {
      localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
    }
    frame.src = '/';
  };
  frame.addEventListener('load', handleUnload, { once: true });
  frame.src = 'about:blank';
}

async function signIn(email) {
  const response = await sendJson('POST', '/__dev/sessions', { email });
  getElement('login-error').hidden = response.ok;
  if (response.ok) {
    reinstallApp(await response.json());
  } else {
    getElement('login-error').textContent = await response.text();
  }
}

export async function renderLogins() {
  const logins = await (await fetch('/__dev/logins')).json();
  getElement('logins').replaceChildren(
    ...logins.map(({ displayName, description, email }) =>
      createItem({
        title: displayName,
        detail: `${description}\n${email}`,
        onClick: () => signIn(email),
      }),
    ),
  );
}
