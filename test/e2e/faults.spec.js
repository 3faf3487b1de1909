/** What users see during a server fault. server/tests/faults/ covers the server's side. */
import { expect, sharedDataTest as test } from './support';
import { createTournament, getMatchRows, PLAYER_NAMES, scoreMatch } from './support/scoring';

const RECOVERY_TIMEOUT = { timeout: 60_000 };
const JOIN_ACKNOWLEDGEMENT = '{"ok":true}';

// These options also give the file a stack of its own, whose worker process it may kill.
test.use({ stackOptions: { hasWorker: false, hasIdentityProvider: false } });

const getApiWorkerId = (stack) =>
  Number([...stack.getLog().matchAll(/Booting worker with pid: (\d+)/g)].at(-1)[1]);

/** Answers requests to `url` as the server does during an outage. */
const simulateOutage = (page, url, code) =>
  page.route(url, (route) => route.fulfill({ status: 503, json: { code, message: code } }));

async function openTournament({ factories, openApp, beforeLoad }) {
  const tournament = await createTournament(factories, { guests: PLAYER_NAMES.slice(0, 4) });
  const page = await openApp(tournament.organizer, tournament.path, { beforeLoad });
  await expect(getMatchRows(page)).toHaveCount(2);
  return { tournament, page };
}

/** Returns how many results the server has applied to each match. */
async function countAppliedResults({ organizer, fetchMatches }) {
  const matches = await fetchMatches();
  const logs = await Promise.all(matches.map(({ id }) => organizer.api.get(`/matches/${id}/log`)));
  return logs.map(({ items }) => items.length);
}

test('a score whose server process is killed is sent again by itself', async ({
  factories,
  openApp,
  stack,
}) => {
  const { tournament, page } = await openTournament({ factories, openApp });
  const workerId = getApiWorkerId(stack);
  const scoreRequest = page.waitForRequest((request) => request.method() === 'PUT');

  // A stopped process cannot answer, so the score is still in flight when it is killed.
  process.kill(workerId, 'SIGSTOP');
  try {
    await scoreMatch(page);
    await scoreRequest;
  } finally {
    process.kill(workerId, 'SIGKILL');
  }

  // Unlike `expect.poll`, `toPass` retries when the test's own connection is reset by the kill.
  await expect(async () => {
    expect(await countAppliedResults(tournament)).toEqual([1, 0, 0]);
  }).toPass(RECOVERY_TIMEOUT);
  await expect(page.getByText(/not sent yet/)).toHaveCount(0);
});

test('live updates resume after the server process is killed', async ({
  factories,
  openApp,
  stack,
}) => {
  const framesBySocket = [];
  const recordFrames = (socket) => {
    const frames = [];
    framesBySocket.push(frames);
    socket.on('framereceived', ({ payload }) => frames.push(payload));
  };
  const countSocketsWith = (text) =>
    framesBySocket.filter((frames) => frames.join().includes(text)).length;
  const beforeLoad = (page) => page.on('websocket', recordFrames);
  const { tournament, page } = await openTournament({ factories, openApp, beforeLoad });
  await expect.poll(() => countSocketsWith(JOIN_ACKNOWLEDGEMENT)).toBe(1);

  process.kill(getApiWorkerId(stack), 'SIGKILL');
  await expect.poll(() => countSocketsWith(JOIN_ACKNOWLEDGEMENT), RECOVERY_TIMEOUT).toBe(2);
  await factories.saveScore(tournament.organizer, (await tournament.fetchMatches())[0], 2, 0);

  await expect.poll(() => countSocketsWith('match:updated')).toBe(1);
  await expect(getMatchRows(page)).toHaveCount(1);
});

test('scores entered during a database outage are sent when it ends', async ({
  factories,
  openApp,
}) => {
  const { tournament, page } = await openTournament({ factories, openApp });
  await simulateOutage(page, /\/(matches|events)\//, 'service_unavailable');

  for (let index = 0; index < 3; index += 1) {
    await scoreMatch(page);
  }
  await expect(page.getByRole('status').getByText('3 scores not sent yet')).toBeVisible();
  await page.unrouteAll();

  await expect.poll(() => countAppliedResults(tournament), RECOVERY_TIMEOUT).toEqual([1, 1, 1]);
  await expect(page.getByText(/not sent yet/)).toHaveCount(0);
});

test('sign-in explains a mail outage and works after it', async ({ openApp }) => {
  const page = await openApp(null);
  const sendCodeButton = page.getByRole('button', { name: 'Send code' });
  await simulateOutage(page, '**/auth/email', 'mail_unavailable');

  await page.getByLabel('Email').fill('mika@example.com');
  await sendCodeButton.click();
  await expect(page.getByText("We can't send email right now.")).toBeVisible();
  await page.unrouteAll();
  await sendCodeButton.click();

  await expect(page.getByLabel('Sign-in code')).toBeVisible();
});
