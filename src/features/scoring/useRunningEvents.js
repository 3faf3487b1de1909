import { myEventList } from '../events/api';
import { isEventActive } from '../events/eventRules';

/** Returns the unfinished events with matches that the user organizes. */
const useRunningEvents = (maxCount) =>
  myEventList
    .useList({ relation: 'hosting' })
    .items.filter((event) => isEventActive(event) && event.isGenerated)
    .slice(0, maxCount);

export default useRunningEvents;
