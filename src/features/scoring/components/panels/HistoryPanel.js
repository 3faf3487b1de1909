import { useTranslation } from 'react-i18next';

import { EmptyState, ListGroup, ListRow, QueryState, SkeletonList } from '../../../../components';
import { formatDateTime } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import { matchLog } from '../../api';
import { getAuthorName } from '../../descriptions';

const ACTION_ICONS = { entered: 'check', changed: 'pencil-outline', cleared: 'eraser' };

/** Names no competitor, because an earlier result may have been for other sides. */
const describeLogResult = ({ scoreA, scoreB, forfeitSide }, t) => {
  if (forfeitSide) {
    return t(`scoring.history.forfeits.${forfeitSide}`);
  }
  return scoreA === null ? undefined : `${scoreA}–${scoreB}`;
};

const HistoryPanel = ({ match }) => {
  const { t } = useTranslation();
  const log = matchLog.useList({ matchId: match.id }, { shouldLoadAll: true });

  const renderEntry = (entry) => (
    <ListRow
      key={entry.id}
      icon={ACTION_ICONS[entry.action]}
      title={joinDetails([
        t(`scoring.history.actions.${entry.action}`),
        describeLogResult(entry, t),
      ])}
      subtitle={joinDetails([getAuthorName(entry.author, t), formatDateTime(entry.createdAt)])}
    />
  );

  return (
    <QueryState
      query={log}
      skeleton={<SkeletonList count={2} />}
      isEmpty={() => log.items.length === 0}
      empty={<EmptyState isCompact icon="history" title={t('scoring.history.empty')} />}
    >
      {() => <ListGroup>{log.items.map(renderEntry)}</ListGroup>}
    </QueryState>
  );
};

export default HistoryPanel;
