import { useTranslation } from 'react-i18next';

import { useBracket } from '../BracketContext';
import { getPlaceholder } from '../matchText';
import MatchCard from './MatchCard';

/** Passes MatchCard only the values of its own match, so other matches' updates do not re-render it. */
const BracketMatch = ({ match, ...cardProps }) => {
  const { t } = useTranslation();
  const context = useBracket();

  return (
    <MatchCard
      match={match}
      competitorA={context.competitorsById.get(match.sideA)}
      competitorB={context.competitorsById.get(match.sideB)}
      placeholderA={match.sideA ? null : getPlaceholder(match, 'A', context, t)}
      placeholderB={match.sideB ? null : getPlaceholder(match, 'B', context, t)}
      ownEntryId={context.ownEntryId}
      onSelect={context.onSelectMatch}
      {...cardProps}
    />
  );
};

export default BracketMatch;
