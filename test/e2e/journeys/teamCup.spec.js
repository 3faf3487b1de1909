import { expect, test } from '../support';
import { getButton, pressButton, pressRadio, toggleSwitch } from '../support/controls';
import { publishWithWizard } from '../support/editor';
import { getCounter, openTeamChoice } from '../support/entries';
import {
  getEventCard,
  openDashboardStep,
  openTab,
  waitForSheetToClose,
} from '../support/navigation';
import { getMatchRows, scoreMatch } from '../support/scoring';

const TITLE = 'Spike Cup';
const TEAM_NAME = 'Night Owls';

const listMemberNames = (teamName) => [1, 2, 3, 4, 5].map((number) => `${teamName}-${number}`);

/** Lets the better seed win, so that no group ends in a tie. */
function getScoresBySeed(match, { competitors }) {
  const getSeed = (entryId) => competitors.find((row) => row.entryId === entryId).seed;
  return getSeed(match.sideA) < getSeed(match.sideB) ? [2, 0] : [0, 2];
}

test('a cup of 16 teams of 5 goes from groups to its playoff', async ({ factories, openApp }) => {
  test.slow();
  const organizer = await factories.createUser({ displayName: 'Olga' });
  const organizerPage = await openApp(organizer);

  const event = await test.step('the organizer publishes a league for 16 teams', () =>
    publishWithWizard(organizerPage, organizer, {
      title: TITLE,
      game: 'Valorant',
      fillEntry: async () => {
        await pressRadio(organizerPage, 'League');
        await pressRadio(organizerPage, 'Teams');
        await expect(organizerPage.getByText('16 teams of 5')).toBeVisible();
      },
    }));
  const captainPage = await openApp(await factories.createUser({ displayName: 'Mika' }));

  await test.step('a captain forms a team, and the organizer approves it', async () => {
    await getEventCard(captainPage, TITLE).click();
    await openTeamChoice(captainPage);
    await captainPage.getByLabel('Team name').fill(TEAM_NAME);
    await pressButton(captainPage, 'Create team');
    const joinCode = await captainPage.getByText(/^\w{4}-\w{4}$/).innerText();
    for (const displayName of ['Ada', 'Bo', 'Cy', 'Di']) {
      await factories.applyToEvent(await factories.createUser({ displayName }), event, {
        joinCode,
      });
    }
    await pressButton(organizerPage, 'Dashboard');
    await pressButton(organizerPage, `Approve ${TEAM_NAME}`);
    await expect(getCounter(organizerPage, 'Approved', 5)).toBeVisible();
  });

  await test.step('the organizer enters 15 teams of guests', async () => {
    await pressButton(organizerPage, 'Teams');
    await pressButton(organizerPage, 'New team');
    await organizerPage.getByLabel('Team name').fill('Team 2');
    await organizerPage.getByLabel('Guest names').fill(listMemberNames('Team 2').join('\n'));
    await pressButton(organizerPage, 'Create team');
    await waitForSheetToClose(organizerPage);
    for (let number = 3; number <= 16; number += 1) {
      const name = `Team ${number}`;
      const body = { name, guestNames: listMemberNames(name) };
      await organizer.api.post(`/events/${event.id}/teams`, body);
    }
    await pressButton(organizerPage, 'Back');
    await expect(getCounter(organizerPage, 'Approved', 80)).toBeVisible();
  });

  await test.step('the organizer generates four groups with a playoff', async () => {
    await openDashboardStep(organizerPage, 'Next: generate the matches');
    await pressButton(organizerPage, 'Set up groups first');
    await pressButton(organizerPage, 'Split into groups');
    await pressButton(organizerPage, 'Create 4 groups');
    await pressButton(organizerPage, 'Generate league');
    await toggleSwitch(organizerPage, 'Playoff');
    await pressButton(organizerPage, 'Generate');
    await expect(organizerPage.getByRole('radio', { name: 'Playoff' })).toBeVisible();
  });

  await test.step("a group result reaches the captain's standings", async () => {
    await pressButton(captainPage, 'Back');
    await openTab(captainPage, 'Standings');
    await pressButton(captainPage, 'Open standings');
    await pressButton(organizerPage, 'Back');
    await openDashboardStep(organizerPage, 'Next: enter scores');
    await scoreMatch(organizerPage, { name: new RegExp(`^${TEAM_NAME} vs`) });
    await expect(getMatchRows(captainPage, `Rank 1, ${TEAM_NAME} (you), 3 points`)).toBeVisible();
  });

  const { groups } = await factories.getBracket(organizer, event);

  await test.step('the top two of each group reach the playoff', async () => {
    for (const { id: groupId } of groups.slice(0, -1)) {
      await factories.playMatches(organizer, event, { groupId, getScores: getScoresBySeed });
    }
    await expect(getMatchRows(organizerPage, /Playoff · Quarter-final/)).toHaveCount(4);
    await pressButton(captainPage, 'My match');
    await expect(getMatchRows(captainPage, `Quarter-final: ${TEAM_NAME} (you)`)).toBeVisible();
  });

  await test.step('the organizer scores the playoff in its tree', async () => {
    await pressButton(organizerPage, 'Open bracket');
    await scoreMatch(organizerPage, { name: `Quarter-final: ${TEAM_NAME}` });
    await expect(getMatchRows(captainPage, `Semi-final: ${TEAM_NAME} (you)`)).toBeAttached();
    await factories.playMatches(organizer, event, { groupId: groups.at(-1).id });
  });

  await test.step('the captain sees the team as champion', async () => {
    await expect(getButton(organizerPage, `Champion, ${TEAM_NAME}`)).toBeVisible();
    await pressButton(captainPage, `Champion, ${TEAM_NAME}`);
    await expect(captainPage.getByLabel(`Place 1, ${TEAM_NAME} (you)`)).toBeVisible();
  });
});
