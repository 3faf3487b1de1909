import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../../../dev/fakeApi/handlers/auth';
import { pressButton } from '../../../test/support/controls';
import { renderApp } from '../../../test/support/render';

const NEW_USER = { displayName: '', isProfileComplete: false };

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const requestCode = async () => {
  await typeText('Email', ' mika@example.com ');
  await pressButton('Send code');
};

describe('email sign-in', () => {
  test('a pasted code with spaces signs in and leads to profile setup', async () => {
    await renderApp({ user: null });
    await requestCode();
    await typeText('Sign-in code', ' 123 456 ');

    expect(await screen.findByText('Your profile')).toBeOnTheScreen();
  });

  test('the refresh token is stored in the keychain only', async () => {
    const setItem = jest.fn(async () => {});
    const storage = { getItem: async () => null, setItem, removeItem: async () => {} };
    const { services } = await renderApp({ user: null, services: { storage } });
    await requestCode();
    await typeText('Sign-in code', SIGN_IN_CODE);
    const getStoredText = () => setItem.mock.calls.join();
    await waitFor(() => expect(getStoredText()).toContain('mika@example.com'));

    expect(await services.tokenStorage.loadTokens()).toHaveProperty('refreshToken');
    expect(getStoredText()).not.toMatch(/access-|refresh-/);
  });

  test('a keychain that refuses the tokens shows an error', async () => {
    const { services } = await renderApp({ user: null });
    jest.spyOn(services.tokenStorage, 'saveTokens').mockRejectedValue(new Error('Locked.'));
    await requestCode();
    await typeText('Sign-in code', SIGN_IN_CODE);

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  test('a wrong code shows its error under the field', async () => {
    await renderApp({ user: null });
    await requestCode();
    await typeText('Sign-in code', '000000');

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  test('a malformed address sends no request', async () => {
    const { fakeApi } = await renderApp({ user: null });
    await typeText('Email', 'mika');
    await pressButton('Send code');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('signInWithEmail')).toEqual([]);
  });

  test("starts in the device's language", async () => {
    const locale = { getLanguageTags: () => ['de-DE', 'es-MX'], getTimeZone: () => 'UTC' };
    await renderApp({ user: null, services: { locale } });

    expect(await screen.findByText('Enviar código')).toBeOnTheScreen();
  });
});

describe('provider sign-in', () => {
  const handlers = {
    getSignInOptions: () => ({ providerName: 'Acme' }),
    startProviderSignIn: () => ({ authorizationUrl: 'https://id.test/', verifier: 'verifier' }),
  };

  test('the button is absent when the server has no provider', async () => {
    const { fakeApi } = await renderApp({ user: null });
    await waitFor(() => expect(fakeApi.listRequests('getSignInOptions')).toHaveLength(1));

    expect(screen.queryByText(/Continue with/)).toBeNull();
  });

  test('an error in the callback link is shown', async () => {
    const { controls } = await renderApp({ user: null, handlers });
    await pressButton('Continue with Acme');
    await waitFor(() => expect(controls.outputs.getLast('opened')).toBe('https://id.test/'));
    act(() => controls.links.receiveUrl('roundcall://auth/idp?error=email_not_verified'));

    expect(await screen.findByText(/no verified email address/)).toBeOnTheScreen();
  });

  test('a callback link without an attempt is ignored', async () => {
    const { controls, fakeApi } = await renderApp({ user: null, handlers });
    await screen.findByText('Continue with Acme');
    await act(async () => controls.links.receiveUrl('roundcall://auth/idp?code=foreign'));

    expect(fakeApi.listRequests('signInWithProvider')).toEqual([]);
  });
});

describe('profile setup', () => {
  test('a name of one character is refused', async () => {
    await renderApp({ user: NEW_USER });
    await typeText('Display name', ' M ');
    await pressButton('Continue');

    expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
  });

  test('a game that was typed but not added is saved', async () => {
    const { fakeApi } = await renderApp({ user: NEW_USER });
    await typeText('Display name', 'Mika');
    await typeText('Main games', ' Go ');
    await pressButton('Continue');

    await waitFor(() => expect(fakeApi.state.user.games).toEqual(['Go']));
  });

  test('sign-out returns to sign-in and clears the keychain', async () => {
    const { services } = await renderApp({ user: NEW_USER });
    await pressButton('Sign out');

    expect(await screen.findByText('Send code')).toBeOnTheScreen();
    expect(await services.tokenStorage.loadTokens()).toBeNull();
  });
});
