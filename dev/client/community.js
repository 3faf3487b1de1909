/** Creates messages and reports through the real API. */
const { readFileSync } = require('node:fs');
const path = require('node:path');

const EVIDENCE_IMAGE_PATH = path.join(
  __dirname,
  '../../ios/Roundcall/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

const getDirectThread = (user, event, otherUser) =>
  user.api.get(`/events/${event.id}/threads/${otherUser.id}`);

const listRooms = async (user, event) => (await user.api.get(`/events/${event.id}/rooms`)).items;

const sendMessage = (user, thread, body) =>
  user.api.post(`/threads/${thread.id}/messages`, { body });

/** Puts `members` in one new team. The first member is its captain. */
async function joinAsTeam(event, teamName, [captain, ...teammates]) {
  await captain.api.post(`/events/${event.id}/entries`, { teamName });
  const { team } = await captain.api.get(`/events/${event.id}/participation`);
  for (const teammate of teammates) {
    await teammate.api.post(`/events/${event.id}/entries`, { joinCode: team.joinCode });
  }
}

function submitReport(user, event, { imageCount = 0, ...fields } = {}) {
  const form = new FormData();
  const values = {
    eventId: event.id,
    category: 'cheating',
    text: 'Their inputs repeated frame for frame in all three games.',
    ...fields,
  };
  Object.entries(values).forEach(([name, value]) => form.append(name, value));
  for (let index = 0; index < imageCount; index += 1) {
    form.append('images', new Blob([readFileSync(EVIDENCE_IMAGE_PATH)]), 'evidence.png');
  }
  return user.api.post('/reports', form);
}

module.exports = {
  EVIDENCE_IMAGE_PATH,
  getDirectThread,
  joinAsTeam,
  listRooms,
  sendMessage,
  submitReport,
};
