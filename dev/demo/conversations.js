async function sendMessages(thread, messages) {
  for (const [sender, body] of messages) {
    await sender.api.post(`/threads/${thread.id}/messages`, { body });
  }
}

async function fileReport(reporter, fields) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  await reporter.api.post('/reports', form);
}

async function createConversations({ organizer, player, others }, events) {
  const directThread = await player.api.get(`/events/${events.openCup.id}/threads/${organizer.id}`);
  await sendMessages(directThread, [
    [player, 'Hi! My train gets in ten minutes before the start. Is that too late to check in?'],
    [organizer, 'That’s fine. Show your ticket at the door and head to station 4.'],
    [player, 'Perfect, thank you!'],
  ]);

  const rooms = await player.api.get(`/events/${events.teamCup.id}/rooms`);
  await sendMessages(rooms.items[0].thread, [
    [others[0], 'Practice tomorrow at eight?'],
    [player, 'I’m in. Let’s work on kickoffs.'],
    [others[1], 'I’ll set up the lobby.'],
  ]);

  await fileReport(others[4], {
    eventId: events.liveBracket.id,
    targetUserId: others[9].id,
    category: 'rules',
    text: 'My opponent paused in the final round and did not give up the round.',
  });
}

module.exports = { createConversations };
