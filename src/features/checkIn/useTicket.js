import { useEffect, useState } from 'react';

import { useListTicketsQuery } from './api';

const CLOCK_INTERVAL_MS = 10000;

const getWindowState = (ticket, currentTime) => {
  if (currentTime < Date.parse(ticket.checkInOpensAt)) {
    return 'upcoming';
  }
  return currentTime > Date.parse(ticket.checkInClosesAt) ? 'closed' : 'open';
};

/** Returns the user's ticket for `eventId`, and whether its check-in is upcoming, open or closed. */
const useTicket = (eventId) => {
  const query = useListTicketsQuery();
  const [currentTime, setCurrentTime] = useState(Date.now);
  const ticket = query.data?.items.find(({ event }) => event.id === eventId);
  const windowState = ticket && getWindowState(ticket, currentTime);
  const canCheckInOnline =
    windowState === 'open' && !ticket.event.isOnsite && !ticket.entry.checkedIn;

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return { query, ticket, windowState, canCheckInOnline };
};

export default useTicket;
