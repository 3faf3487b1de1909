import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AvatarStack,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  SkeletonList,
  Stack,
} from '../../../components';
import { formatCompetitorName } from '../../bracket/matchText';
import useEventRole from '../../events/useEventRole';
import { getSectionName } from '../names';
import useLiveGroups from '../useLiveGroups';

const TABLE_LIMIT = 4;

/** A meetup's first tables, starting with the user's own. */
const TableSummary = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, canManage } = useEventRole(event);
  const query = useLiveGroups(event.id);
  const openGroups = () => navigation.navigate('Groups', { eventId: event.id });
  const isOwn = ({ userIds }) => userIds.includes(userId);

  const renderTables = ({ items }) => {
    const ownTables = items.filter(({ members }) => members.some(isOwn));
    const tables = [...new Set([...ownTables, ...items])].slice(0, TABLE_LIMIT);

    return (
      <Stack>
        <ListGroup>
          {tables.map((table) => (
            <ListRow
              key={table.id}
              icon="table-chair"
              tone={ownTables.includes(table) ? 'brand' : 'neutral'}
              title={getSectionName(table, 'table', t)}
              subtitle={table.members
                .map((member) => formatCompetitorName(member, isOwn(member), t))
                .join(', ')}
              trailing={<AvatarStack people={table.members} size={28} maxCount={3} />}
            />
          ))}
        </ListGroup>
        <Button variant="secondary" label={t('bracket.empty.meetupAction')} onPress={openGroups} />
      </Stack>
    );
  };

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList count={3} />}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState
          isCompact
          icon="table-chair"
          title={t('groups.table.emptyTitle')}
          message={t(canManage ? 'groups.table.emptyMessage' : 'groups.viewerMessage')}
          actionLabel={canManage && t('groups.table.split')}
          onAction={openGroups}
        />
      }
    >
      {renderTables}
    </QueryState>
  );
};

export default TableSummary;
