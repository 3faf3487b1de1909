const { getDirectThread, listRooms, sendMessage, submitReport } = require('../client/community');

async function sendMessages(thread, messages) {
  for (const [sender, body] of messages) {
    await sendMessage(sender, thread, body);
  }
}

async function createConversations({ organizer, player, others }, events) {
  const directThread = await getDirectThread(player, events.openCup, organizer);
  await sendMessages(directThread, [
    [player, 'Hi! My train gets in ten minutes before the start. Is that too late to check in?'],
    [organizer, 'That’s fine. Show your ticket at the door and head to station 4.'],
    [player, 'Perfect, thank you!'],
  ]);

  const [teamRoom] = await listRooms(player, events.teamCup);
  await sendMessages(teamRoom.thread, [
    [others[0], 'Practice tomorrow at eight?'],
    [player, 'I’m in. Let’s work on kickoffs.'],
    [others[1], 'I’ll set up the lobby.'],
  ]);

  await submitReport(others[4], events.liveBracket, {
    targetUserId: others[9].id,
    category: 'rules',
    text: 'My opponent paused in the final round and did not give up the round.',
  });
}

module.exports = { createConversations };
