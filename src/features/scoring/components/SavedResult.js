import { useTranslation } from 'react-i18next';

import useLiveBracket from '../../bracket/useLiveBracket';
import { getAuthorName, getCompetitorsBySide } from '../descriptions';
import { hasResult } from '../results';
import AuthoredResult from './AuthoredResult';

const getCaption = ({ match, author }, t) => {
  if (!author) {
    return t('scoring.conflict.saved');
  }
  const name = getAuthorName(author, t);
  return t(hasResult(match) ? 'scoring.conflict.savedBy' : 'scoring.conflict.clearedBy', { name });
};

/** The server's match in the `version_conflict` of a queued `score`. */
const SavedResult = ({ score: { eventId, groupId, competitorsBySide, refusal } }) => {
  const { t } = useTranslation();
  // The score stores only its own competitors, and the server's match can have others.
  const bracket = useLiveBracket({ eventId, groupId }).currentData;
  const competitors = [...Object.values(competitorsBySide), ...(bracket?.competitors ?? [])];

  return (
    <AuthoredResult
      caption={getCaption(refusal, t)}
      time={refusal.changedAt}
      competitorsBySide={getCompetitorsBySide(refusal.match, competitors)}
      result={refusal.match}
    />
  );
};

export default SavedResult;
