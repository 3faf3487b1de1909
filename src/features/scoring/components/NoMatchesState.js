import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { describeEmptyList } from '../matchStates';

const ICONS = {
  notGenerated: 'tournament',
  ready: 'timer-sand',
  live: 'bullhorn-outline',
  disputed: 'handshake-outline',
  done: 'scoreboard-outline',
  tie: 'scale-balance',
  roundFinished: 'flag-checkered',
  completed: 'trophy',
};

/** The empty state of the Matches tab `state`, with a link to where the event continues. */
const NoMatchesState = ({ event, brackets, state, onOpenBracket }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reason, groupId } = describeEmptyList(event, brackets, state);

  const action =
    reason === 'completed'
      ? {
          actionLabel: t('dashboard.steps.view_results.title'),
          onAction: () => navigation.navigate('Results', { eventId: event.id }),
        }
      : {
          actionLabel: t(groupId ? 'bracket.summary.openStandings' : 'scoring.list.openBracket'),
          onAction: () => onOpenBracket(groupId),
        };

  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`scoring.list.empty.${reason}.title`)}
      message={t(`scoring.list.empty.${reason}.message`)}
      {...action}
    />
  );
};

export default NoMatchesState;
