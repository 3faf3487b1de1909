import moment from 'moment';

import { formatDateTime, formatTime } from '../../utils/dates';
import { getDisplayName } from '../../utils/displayName';
import { joinDetails } from '../../utils/text';
import { getMatchBadge } from '../scoring/badges';
import { hasForfeited } from '../scoring/results';
import { getGroupName, getMatchLabel } from './names';

export const NO_SCORE = '–';

export const formatMatchTime = (scheduledAt) =>
  moment(scheduledAt).isSame(Date.now(), 'day')
    ? formatTime(scheduledAt)
    : formatDateTime(scheduledAt);

/** Marks the name as the viewer's when `isOwn`. */
export const formatCompetitorName = (competitor, isOwn, t) => {
  const name = getDisplayName(competitor, t);
  return isOwn ? t('bracket.ownName', { name }) : name;
};

/** A short name for a round's tab; the section is displayed separately. */
export const getRoundName = ({ section, label, round, matches }, isTree, t) =>
  isTree && section === 'main' && label === 'round'
    ? t('bracket.topCount', { competitorCount: matches.length * 2 })
    : t(`bracket.roundNames.${label}`, { round });

/** Describes where the competitor of an empty `side` of `match` will come from. */
export const getPlaceholder = (match, side, { matchesById, bracket }, t) => {
  const source = match[`source${side}`];
  if (match.byeSide === side || match.byeSide === 'both') {
    return t('scoring.bye');
  }
  if (source?.kind === 'group_rank') {
    const group = bracket.groups.find(({ id }) => id === source.groupId);
    const groupName = (group && getGroupName(group, t)) ?? t('bracket.standings');
    return t('bracket.sources.group_rank', { groupName, rank: source.rank });
  }
  const number = matchesById.get(source?.matchId)?.number;
  return number ? t(`bracket.sources.${source.kind}`, { number }) : t('scoring.undecided');
};

export const getScoreText = (match, side, competitor, t) => {
  if (competitor && hasForfeited(match, side)) {
    return t(
      competitor.status === 'disqualified' ? 'bracket.disqualifiedShort' : 'bracket.forfeitShort',
    );
  }
  if (match.winner === side && match.forfeitSide) {
    return t('bracket.walkoverShort');
  }
  return competitor && !match.isBye ? String(match[`score${side}`] ?? NO_SCORE) : '';
};

/** Returns the StatusBadge props of `match`, or null. The station and time go in its caption. */
export const getStateBadge = (match, t) =>
  match.status === 'void' ? null : getMatchBadge({ ...match, station: null, scheduledAt: null }, t);

const getStateText = (match, t) => {
  if (match.status === 'void') {
    return t('scoring.notPlayed');
  }
  if (match.status !== 'scheduled' || match.report) {
    return null;
  }
  if (match.sideA && match.sideB) {
    return t('bracket.states.ready');
  }
  return match.label === 'grand_final_reset' ? t('bracket.states.ifNeeded') : null;
};

/** Returns the line above a match card, such as "Ready · 21:15" or "Station 4". */
export const getMatchCaption = (match, t) =>
  joinDetails([
    match.section === 'third_place' && getMatchLabel(match, t),
    getStateText(match, t),
    match.status === 'live' &&
      match.station &&
      t('scoring.start.stationName', { station: match.station }),
    match.status === 'scheduled' && match.scheduledAt && formatMatchTime(match.scheduledAt),
  ]);
