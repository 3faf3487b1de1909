import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListGroup,
  QueryState,
  SkeletonList,
  Stack,
} from '../../../components';
import { isTeamEvent } from '../../events/eventRules';
import ApprovedTeamList from '../../teams/components/ApprovedTeamList';
import { entryList } from '../api';
import EntryStatusBadge from './EntryStatusBadge';
import ProfileEntryRow from './ProfileEntryRow';

const PlayerList = ({ eventId, empty }) => {
  const { t } = useTranslation();
  const list = entryList.useList({ eventId, status: 'approved' });

  const renderPlayers = () => (
    <Stack>
      <ListGroup>
        {list.items.map((entry) => (
          <ProfileEntryRow
            key={entry.id}
            entry={entry}
            isInListGroup
            trailing={entry.checkedIn && <EntryStatusBadge entry={entry} />}
          />
        ))}
      </ListGroup>
      {list.hasNextPage && (
        <Button
          variant="secondary"
          label={t('entries.showMore')}
          isLoading={list.isFetchingNextPage}
          onPress={() => list.fetchNextPage()}
        />
      )}
    </Stack>
  );

  return (
    <QueryState
      query={list}
      skeleton={<SkeletonList count={4} />}
      isEmpty={() => list.items.length === 0}
      empty={empty}
    >
      {renderPlayers}
    </QueryState>
  );
};

/** The approved players or teams, for a parent that scrolls and has a gutter. */
const EntrantList = ({ event }) => {
  const { t } = useTranslation();
  const empty = (
    <EmptyState
      isCompact
      icon="account-group-outline"
      title={t('entries.entrants.emptyTitle')}
      message={t('entries.entrants.emptyMessage')}
    />
  );

  return isTeamEvent(event) ? (
    <ApprovedTeamList event={event} empty={empty} />
  ) : (
    <PlayerList eventId={event.id} empty={empty} />
  );
};

export default EntrantList;
