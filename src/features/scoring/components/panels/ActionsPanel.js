import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { ListGroup, ListRow } from '../../../../components';
import {
  useClearMatchResultMutation,
  useStopMatchMutation,
  useUpdateCompetitorMutation,
} from '../../api';
import { getSideName } from '../../descriptions';
import { getMatchPrecondition, hasResult } from '../../results';
import ConfirmedActionRow from '../ConfirmedActionRow';

const STATUS_ICONS = {
  active: 'account-reactivate-outline',
  disqualified: 'account-cancel-outline',
  withdrawn: 'exit-run',
};

/** Returns the statuses that an organizer can give `competitor`. Only Swiss has drops. */
const listNextStatuses = (competitor, group) => {
  if (competitor.status !== 'active') {
    return ['active'];
  }
  return group?.format === 'swiss' ? ['withdrawn', 'disqualified'] : ['disqualified'];
};

const ActionsPanel = ({ match, group, competitorsBySide, onSelectPanel, onClose }) => {
  const { t } = useTranslation();
  const [stopMatch] = useAction(useStopMatchMutation);
  const { id: matchId, eventId } = match;

  const handleStop = async () => {
    if (!(await stopMatch({ matchId })).error) {
      onClose();
    }
  };

  const renderStatusRows = (competitor) =>
    listNextStatuses(competitor, group).map((status) => {
      const values = { name: getSideName(competitor, t) };
      return (
        <ConfirmedActionRow
          key={`${competitor.entryId}:${status}`}
          icon={STATUS_ICONS[status]}
          title={t(`scoring.competitor.${status}.title`, values)}
          message={t(`scoring.competitor.${status}.message`, values)}
          confirmLabel={t(`scoring.competitor.${status}.confirm`)}
          isDestructive={status !== 'active'}
          useMutation={useUpdateCompetitorMutation}
          args={{ eventId, entryId: competitor.entryId, body: { status } }}
          onDone={onClose}
        />
      );
    });

  return (
    <ListGroup>
      {match.status === 'scheduled' && (
        <ListRow
          icon="clock-outline"
          title={t('scoring.panels.schedule')}
          onPress={() => onSelectPanel('schedule')}
        />
      )}
      {match.status === 'live' && (
        <ListRow icon="undo" title={t('scoring.start.undo')} onPress={handleStop} />
      )}
      <ListRow
        icon="history"
        title={t('scoring.panels.history')}
        onPress={() => onSelectPanel('history')}
      />
      {hasResult(match) && !match.syncStatus && (
        <ConfirmedActionRow
          icon="eraser"
          title={t('scoring.clear.title')}
          message={t('scoring.clear.message')}
          confirmLabel={t('scoring.clear.confirm')}
          isDestructive
          useMutation={useClearMatchResultMutation}
          args={{ matchId, body: getMatchPrecondition(match) }}
          onDone={onClose}
        />
      )}
      {Object.values(competitorsBySide).filter(Boolean).flatMap(renderStatusRows)}
    </ListGroup>
  );
};

export default ActionsPanel;
