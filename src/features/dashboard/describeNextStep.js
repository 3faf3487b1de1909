/**
 * Returns where the dashboard's `nextStep` leads, with its `progress` or `count`.
 * The step without a `routeName` shares the event.
 */
const describeNextStep = (event, { nextStep, counters, progress, decidableCount }) => {
  const eventId = event.id;
  const createLink = (routeName, params) => ({ routeName, params: { eventId, ...params } });
  const attendance = { value: counters.checkedIn, max: counters.approved };

  const steps = {
    publish: createLink('EventEditor'),
    invite_players: { progress: { value: counters.approved, max: event.maxParticipants } },
    review_entries: { ...createLink('Participants', { filter: 'pending' }), count: decidableCount },
    form_teams: { ...createLink('Teams'), count: counters.pending },
    check_in: { ...createLink('CheckIn'), progress: attendance },
    finish_groups: {
      ...createLink('Groups'),
      progress: { value: progress.groupedEntryCount, max: counters.approved },
    },
    generate_matches: { ...createLink('Bracket'), count: counters.approved },
    settle_disputes: {
      ...createLink('Matches', { state: 'disputed' }),
      count: progress.disputedMatchCount,
    },
    enter_scores: {
      ...createLink('Matches'),
      progress: { value: progress.finishedMatchCount, max: progress.matchCount },
    },
    view_results: createLink('Results'),
    view_attendance: {
      ...createLink('Participants', { filter: 'checkedIn' }),
      progress: attendance,
    },
    host_again: { routeName: 'EventEditor', params: { sourceEventId: eventId } },
  };
  return steps[nextStep];
};

export default describeNextStep;
