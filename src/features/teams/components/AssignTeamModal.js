import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { ActionSheet, Text } from '../../../components';
import { getEntrantName } from '../../entries/labels';
import { useClearEntryTeamMutation, useListTeamsQuery, useSetEntryTeamMutation } from '../api';

/** Lets an organizer move `entry` into a team that has a vacancy, or out of its team. */
const AssignTeamModal = ({ event, entry, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { currentData: teamList } = useListTeamsQuery({ eventId: event.id });
  const options = { successMessage: t('teams.assign.done') };
  const [setEntryTeam] = useAction(useSetEntryTeamMutation, options);
  const [clearEntryTeam] = useAction(useClearEntryTeamMutation, options);
  const openTeams = teamList?.items.filter((team) => !team.isComplete && team.id !== entry.teamId);

  const teamActions = (openTeams ?? []).map((team) => ({
    label: team.name,
    description: t('teams.memberCount', {
      memberCount: team.members.length,
      teamSize: event.teamSize,
    }),
    icon: 'account-group-outline',
    onPress: () => setEntryTeam({ entryId: entry.id, body: { teamId: team.id } }),
  }));
  const clearAction = entry.teamId && {
    label: t('teams.assign.clear', { teamName: entry.teamName }),
    icon: 'account-minus-outline',
    isDestructive: true,
    onPress: () => clearEntryTeam({ entryId: entry.id }),
  };

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('entries.actions.assignTeam')}
      subtitle={getEntrantName(entry)}
      actions={[...teamActions, clearAction]}
    >
      {openTeams?.length === 0 && <Text color="textSecondary">{t('teams.assign.noVacancy')}</Text>}
    </ActionSheet>
  );
};

export default AssignTeamModal;
