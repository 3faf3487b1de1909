import { pressButton } from './controls';

/** `email` is typed as given; the mailbox stores addresses trimmed and in lower case. */
export async function signInWithEmail(page, stack, email) {
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send code');
  const code = await stack.mailbox.takeSignInCode(email.trim().toLowerCase());
  await page.getByLabel('Sign-in code').fill(code);
}

export async function completeProfile(page, displayName) {
  await page.getByLabel('Display name').fill(displayName);
  await pressButton(page, 'Continue');
}
