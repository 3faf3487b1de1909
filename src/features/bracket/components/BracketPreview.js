import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, SectionHeader, Stack, Text } from '../../../components';
import { isPlayable } from '../../scoring/results';
import { useBracket } from '../BracketContext';
import { findCurrentMatch, isTableFormat, sortByNumber, sortStandings } from '../rounds';
import BracketMatch from './BracketMatch';
import StandingRow from './table/StandingRow';
import StandingsHeader from './table/StandingsHeader';

const MATCH_LIMIT = 3;
const STANDING_LIMIT = 5;

/** Live matches first, then those that are ready; when none remain, the latest results. */
const listFeaturedMatches = (matches) => {
  const playableMatches = sortByNumber(matches.filter(isPlayable));
  const liveMatches = playableMatches.filter(({ status }) => status === 'live');
  const readyMatches = playableMatches.filter(({ status }) => status !== 'live');
  return playableMatches.length > 0
    ? [...liveMatches, ...readyMatches]
    : sortByNumber(matches.filter(({ status }) => status === 'done')).reverse();
};

/** An excerpt of the bracket in context: progress, the top of the table and a few matches. */
const BracketPreview = ({ onOpen }) => {
  const { t } = useTranslation();
  const { bracket, competitorsById, ownEntryId } = useBracket();
  const matches = bracket.matches.filter(({ isBye, status }) => !isBye && status !== 'void');
  const playedCount = matches.filter(({ status }) => status === 'done').length;
  const progressText = t('bracket.summary.progress', { playedCount, count: matches.length });
  const ownMatch = findCurrentMatch(matches, ownEntryId);
  const featuredMatches = listFeaturedMatches(matches)
    .filter((match) => match !== ownMatch)
    .slice(0, MATCH_LIMIT);
  const standings = isTableFormat(bracket.format)
    ? sortStandings(bracket.standings, competitorsById).slice(0, STANDING_LIMIT)
    : [];

  const renderMatches = (title, sectionMatches) => (
    <Stack gap="xs">
      <SectionHeader title={title} />
      {sectionMatches.map((match) => (
        <BracketMatch key={match.id} match={match} showsRound />
      ))}
    </Stack>
  );

  return (
    <Stack gap="xl">
      <Stack gap="sm">
        <Text variant="label">{progressText}</Text>
        <ProgressBar value={playedCount} max={matches.length} label={progressText} />
      </Stack>
      {ownMatch && renderMatches(t('bracket.myMatch'), [ownMatch])}
      {standings.length > 0 && (
        <View>
          <StandingsHeader />
          {standings.map((standing, index) => (
            <StandingRow
              key={standing.entryId}
              standing={standing}
              isLast={index === standings.length - 1}
              onPress={onOpen}
            />
          ))}
        </View>
      )}
      {featuredMatches.length > 0 &&
        renderMatches(
          t(isPlayable(featuredMatches[0]) ? 'bracket.summary.upNext' : 'bracket.summary.latest'),
          featuredMatches,
        )}
    </Stack>
  );
};

export default BracketPreview;
