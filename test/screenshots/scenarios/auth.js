import { randomUUID } from 'node:crypto';

import { defineScenarios } from '../support';

async function requestCode({ page, t }) {
  await page
    .getByLabel(t('auth.signIn.email'))
    .fill(`mika-${randomUUID().slice(0, 4)}@example.com`);
  await page.getByRole('button', { name: t('auth.signIn.sendCode') }).click();
}

const enterCode = (code) => async (context) => {
  await requestCode(context);
  await context.page.getByLabel(context.t('auth.code.label')).fill(code);
};

// React throws when it renders an object as the title.
async function causeRenderError({ page, t }) {
  await page.route(
    ({ pathname }) => pathname === '/events',
    (route) => route.fulfill({ json: { items: [{ id: 'malformed', title: {} }] } }),
  );
  await page.getByRole('tab', { name: t('events.home.tabs.ongoing') }).click();
  await page.getByText(t('common.crash.title')).waitFor();
}

defineScenarios('auth', {
  seed: async (factories) => ({
    newUser: await factories.signInUser('mika@example.com'),
    user: await factories.createUser(),
  }),
  scenarios: [
    { name: 'sign-in', path: '/', states: ['content', 'offline'] },
    { name: 'code', path: '/', prepare: enterCode('481') },
    { name: 'code-wrong', path: '/', prepare: enterCode('000000') },
    {
      name: 'profile-setup',
      user: (data) => data.newUser,
      path: '/',
      prepare: async ({ page, t }) => {
        await page.getByLabel(t('auth.profile.displayName')).fill('Mika');
        await page.getByRole('button', { name: 'Street Fighter 6' }).click();
      },
    },
    {
      name: 'account',
      user: (data) => data.user,
      path: '/',
      states: ['loading', 'error'],
      interceptsSession: true,
    },
    {
      name: 'crash',
      user: (data) => data.user,
      path: '/',
      prepare: causeRenderError,
      allowsErrors: true,
    },
  ],
});
