import useSocketInvalidation from '../../api/useSocketInvalidation';

/** Refetches the statistics when one of the user's matches changes or a badge is earned. */
const useStatsUpdates = () => {
  useSocketInvalidation('schedule:updated', () => ['Stats']);
  useSocketInvalidation('notification:new', ({ kind }) =>
    kind === 'achievement_earned' ? ['Achievement', 'Analytics', 'Stats'] : [],
  );
};

export default useStatsUpdates;
