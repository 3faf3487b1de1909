import { isEventActive } from './eventRules';

const createSection = (name, events) => (events.length ? [{ id: name, name }, ...events] : []);

/**
 * Takes pages that are sorted by latest start. Returns the unfinished events, soonest first, and
 * then the finished ones. Each group follows a `{name}` heading.
 */
export const groupIntoSections = ({ pages }) => {
  const events = pages.flatMap((page) => page.items);
  const finishedEvents = events.filter((event) => !isEventActive(event));
  return [
    ...createSection('current', events.filter(isEventActive).reverse()),
    ...createSection('past', finishedEvents),
  ];
};
