import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, SkeletonList, Stack } from '../../../components';
import { useListTeamsQuery } from '../api';
import TeamCard from './TeamCard';

const PAGE_SIZE = 16;

const ApprovedTeamList = ({ event, empty }) => {
  const { t } = useTranslation();
  const query = useListTeamsQuery({ eventId: event.id });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const teams = query.currentData?.items.filter((team) => team.status === 'approved') ?? [];

  const renderTeams = () => (
    <Stack>
      {teams.slice(0, visibleCount).map((team) => (
        <TeamCard key={team.id} team={team} teamSize={event.teamSize} />
      ))}
      {teams.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('entries.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Stack>
  );

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList variant="block" count={2} />}
      isEmpty={() => teams.length === 0}
      empty={empty}
    >
      {renderTeams}
    </QueryState>
  );
};

export default ApprovedTeamList;
