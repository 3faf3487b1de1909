import { useTranslation } from 'react-i18next';

import { getDisplayName } from '../../utils/displayName';
import useShareEvent from '../events/useShareEvent';

const SHARED_PLACING_LIMIT = 3;

/** Returns a function that shares the event's link with its top placings, once it has any. */
const useShareResults = (event, placings) => {
  const { t } = useTranslation();
  const { shareEvent } = useShareEvent(event);

  return () => {
    const lines = placings
      .filter(({ placing }) => placing <= SHARED_PLACING_LIMIT)
      .map(({ placing, competitor }) => `${placing}. ${getDisplayName(competitor, t)}`);
    const heading = t(lines.length > 0 ? 'bracket.share.results' : 'bracket.share.live', {
      title: event.title,
    });
    return shareEvent([heading, ...lines].join('\n'));
  };
};

export default useShareResults;
