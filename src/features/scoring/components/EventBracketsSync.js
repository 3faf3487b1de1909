import useLiveBracket from '../../bracket/useLiveBracket';

const GroupBracketSync = ({ eventId, groupId, options }) => {
  useLiveBracket({ eventId, groupId }, options);
  return null;
};

/** Keeps the bracket of every group of an event cached and current. `options` go to each query. */
const EventBracketsSync = ({ eventId, options }) => {
  const groups = useLiveBracket({ eventId }, options).currentData?.groups ?? [];

  return groups
    .slice(1)
    .map(({ id }) => (
      <GroupBracketSync key={id} eventId={eventId} groupId={id} options={options} />
    ));
};

export default EventBracketsSync;
