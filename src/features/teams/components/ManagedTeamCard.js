import { useTranslation } from 'react-i18next';

import { Button, IconButton, Stack } from '../../../components';
import EntryStatusBadge from '../../entries/components/EntryStatusBadge';
import useEntryDecisions from '../../entries/useEntryDecisions';
import { isEventActive, isEventOrganizer } from '../../events/eventRules';
import JoinCodePanel from './JoinCodePanel';
import TeamCard from './TeamCard';

/** A team with the controls that the current user may use on it. */
const ManagedTeamCard = ({ event, team, onPressOptions, onPressMember }) => {
  const { t } = useTranslation();
  const { decideUnit, isDeciding } = useEntryDecisions(event.id);
  const isOrganizer = isEventOrganizer(event);
  const isOwnTeam = team.id === event.myEntry?.teamId;
  const isEditable = isEventActive(event) && (isOrganizer || isOwnTeam);
  const pendingMember = team.members.find((member) => member.status === 'pending');
  const canApprove =
    isEditable && isOrganizer && pendingMember && (team.isComplete || team.status === 'approved');
  const canInvite = isEditable && !team.isComplete && team.joinCode;

  return (
    <TeamCard
      team={team}
      teamSize={event.teamSize}
      onPressMember={isOrganizer ? onPressMember : undefined}
      badge={<EntryStatusBadge entry={team} />}
      trailing={
        isEditable && (
          <IconButton
            icon="dots-horizontal"
            label={t('teams.options', { teamName: team.name })}
            onPress={() => onPressOptions(team)}
          />
        )
      }
    >
      {(canInvite || canApprove) && (
        <Stack gap="sm">
          {canInvite && <JoinCodePanel event={event} team={team} />}
          {canApprove && (
            <Button
              size="small"
              icon="check"
              label={t('entries.actions.approve')}
              accessibilityLabel={t('entries.actions.approveName', { name: team.name })}
              isLoading={isDeciding}
              onPress={() => decideUnit(pendingMember, 'approved')}
            />
          )}
        </Stack>
      )}
    </TeamCard>
  );
};

export default ManagedTeamCard;
