import { randomUUID } from 'node:crypto';

import { defineScenarios, fillField, pressButtons, runSteps, selectTab } from '../support';

const submitEmail = (email) =>
  runSteps(fillField('auth.signIn.email', email), pressButtons('auth.signIn.sendCode'));

// The server limits the codes per address, so each variant uses another one.
const requestCode = (context) =>
  submitEmail(`mika-${randomUUID().slice(0, 4)}@example.com`)(context);

const enterCode = (code) => runSteps(requestCode, fillField('auth.code.label', code));

// React throws when it renders an object as the title.
async function causeRenderError(context) {
  const { page, t } = context;
  await page.route(
    ({ pathname }) => pathname === '/events',
    (route) => route.fulfill({ json: { items: [{ id: 'malformed', title: {} }] } }),
  );
  await selectTab('events.home.tabs.ongoing')(context);
  await page.getByText(t('common.crash.title')).waitFor();
}

defineScenarios('auth', {
  seed: async (factories) => ({
    newUser: await factories.signInUser('mika@example.com'),
    user: await factories.createUser(),
  }),
  scenarios: [
    { name: 'sign-in', path: '/', states: ['content', 'offline'] },
    { name: 'sign-in-invalid', path: '/', prepare: submitEmail('mika@example') },
    { name: 'code', path: '/', prepare: enterCode('481') },
    { name: 'code-wrong', path: '/', prepare: enterCode('000000') },
    {
      name: 'profile-setup',
      user: (data) => data.newUser,
      path: '/',
      prepare: runSteps(
        fillField('auth.profile.displayName', 'Mika'),
        pressButtons('Street Fighter 6'),
      ),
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
