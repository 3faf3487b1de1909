export const OPEN_ENTRY_STATUSES = ['pending', 'approved', 'waitlisted'];

/** The error that a screen shows to a viewer in place of the server's. */
export const ORGANIZERS_ONLY_ERROR = { status: 403, code: 'organizers_only' };

export const isEventOrganizer = (event) => event.role === 'owner' || event.role === 'organizer';

export const isEventActive = (event) => event.status === 'published' || event.status === 'ongoing';

export const isEventFull = (event) =>
  Boolean(event.maxParticipants) && event.approvedCount >= event.maxParticipants;

export const hasOpenEntry = (event) => OPEN_ENTRY_STATUSES.includes(event.myEntry?.status);

export const isTeamEvent = (event) => event.teamSize > 1;

export const acceptsApplications = (event) => isEventActive(event) && !event.isGenerated;
