import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner, OfflineBanner } from '../../../components';
import useIsOnline from '../../../store/useIsOnline';
import { joinDetails } from '../../../utils/text';
import { selectQueuedScores } from '../queue/scoreQueueSlice';

// On a working connection a score is sent sooner, and the banner would only shift the layout.
const SENDING_GRACE_MS = 2000;

const useIsOverdue = (hasScores) => {
  // A screen that opens with unsent scores shows the banner at once, so its content does not move.
  const [isOverdue, setIsOverdue] = useState(hasScores);

  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(hasScores), hasScores ? SENDING_GRACE_MS : 0);
    return () => clearTimeout(timer);
  }, [hasScores]);

  return hasScores && isOverdue;
};

/** A Screen's `bannerComponent` that adds the state of the score queue to the offline banner. */
const ScoreQueueBanner = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scores = useSelector(selectQueuedScores);
  const isOverdue = useIsOverdue(scores.length > 0);
  const conflictCount = scores.filter((score) => score.refusal).length;
  const failingCount = scores.filter((score) => score.isFailing).length;
  const sharedProps = { style, onAction: () => navigation.navigate('ScoreConflicts') };

  if (conflictCount > 0) {
    return (
      <Banner
        tone="error"
        message={t('scoring.queue.conflictCount', { count: conflictCount })}
        actionLabel={t('scoring.queue.review')}
        {...sharedProps}
      />
    );
  }
  if (failingCount > 0 && isOnline) {
    return (
      <Banner
        tone="error"
        message={t('scoring.queue.failingCount', { count: failingCount })}
        actionLabel={t('scoring.queue.view')}
        {...sharedProps}
      />
    );
  }
  if (isOverdue || (scores.length > 0 && !isOnline)) {
    return (
      <Banner
        icon="cloud-off-outline"
        message={joinDetails([
          !isOnline && t('common.offline'),
          t('scoring.queue.unsentCount', { count: scores.length }),
        ])}
        actionLabel={t('scoring.queue.view')}
        {...sharedProps}
      />
    );
  }
  return <OfflineBanner style={style} />;
};

export default ScoreQueueBanner;
