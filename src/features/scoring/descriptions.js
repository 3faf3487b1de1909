import { getDisplayName } from '../../utils/displayName';
import { joinDetails } from '../../utils/text';
import { getGroupName, getMatchLabel } from '../bracket/names';
import { getWinner } from './results';

/** Returns `{A, B}`: the competitor on each side of `match`, or null while a side is empty. */
export const getCompetitorsBySide = (match, competitors) => {
  const findCompetitor = (entryId) =>
    competitors.find((competitor) => competitor.entryId === entryId) ?? null;
  return { A: findCompetitor(match.sideA), B: findCompetitor(match.sideB) };
};

export const getSideName = (competitor, t) =>
  competitor ? getDisplayName(competitor, t) : t('scoring.undecided');

/** "Group A · Round 3" */
export const describeStage = (match, group, t) =>
  joinDetails([group && getGroupName(group, t), getMatchLabel(match, t)]);

/** "Ada vs Lu" */
export const describePairing = ({ A, B }, t) =>
  t('scoring.pairing', { nameA: getSideName(A, t), nameB: getSideName(B, t) });

/** "Ada wins 2–1", "Draw 1–1", "Lu forfeits" or "Both forfeit" */
export const describeResult = (result, competitorsBySide, t) => {
  const { scoreA, scoreB, forfeitSide } = result;
  if (forfeitSide === 'both') {
    return t('scoring.result.doubleForfeit');
  }
  if (forfeitSide) {
    return t('scoring.result.forfeit', { name: getSideName(competitorsBySide[forfeitSide], t) });
  }
  const winner = getWinner(result);
  const score = `${Math.max(scoreA, scoreB)}–${Math.min(scoreA, scoreB)}`;
  return winner === 'draw'
    ? t('scoring.result.draw', { score })
    : t('scoring.result.win', { name: getSideName(competitorsBySide[winner], t), score });
};

export const getAuthorName = (author, t) => author?.displayName ?? t('common.deletedUser');
