import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SectionLabel,
  SkeletonList,
  useSelection,
} from '../../../components';
import { spacing } from '../../../theme';
import EntryRow from '../../entries/components/EntryRow';
import ParticipantActionsModal from '../../entries/components/participants/ParticipantActionsModal';
import { getEntrantName } from '../../entries/labels';
import {
  acceptsApplications,
  hasOpenEntry,
  isEventActive,
  isEventOrganizer,
  isTeamEvent,
} from '../../events/eventRules';
import { useListTeamsQuery } from '../api';
import listTeamRows from '../listTeamRows';
import AssignTeamModal from './AssignTeamModal';
import CreateTeamModal from './CreateTeamModal';
import ManagedTeamCard from './ManagedTeamCard';
import TeamActionsModal from './TeamActionsModal';
import TeamChoiceModal from './TeamChoiceModal';

const getRowType = (row) => row.type;

const getModalProps = (selection) => ({
  isVisible: selection.isOpen,
  onClose: selection.closeSelection,
});

/** The Teams screen of a loaded `event`. */
const TeamList = ({ event }) => {
  const { t } = useTranslation();
  const query = useListTeamsQuery({ eventId: event.id });
  const teamSelection = useSelection();
  const memberSelection = useSelection();
  const assigneeSelection = useSelection();
  const [openModal, setOpenModal] = useState(null);
  const ownTeamId = event.myEntry?.teamId;
  const canFormTeams = isTeamEvent(event) && acceptsApplications(event);
  const canCreate = canFormTeams && isEventOrganizer(event);
  const canChoose = canFormTeams && hasOpenEntry(event) && !ownTeamId;

  const closeModal = () => setOpenModal(null);
  const getRows = useCallback((teamList) => listTeamRows(teamList, ownTeamId), [ownTeamId]);

  const renderRow = ({ item: { type, section, total, team, entry } }) => {
    if (type === 'label') {
      return (
        <SectionLabel style={styles.label}>
          {t(`teams.sections.${section}`, { total })}
        </SectionLabel>
      );
    }
    if (type === 'team') {
      return (
        <ManagedTeamCard
          event={event}
          team={team}
          onPressOptions={teamSelection.selectItem}
          onPressMember={memberSelection.selectItem}
        />
      );
    }
    const assignButton = isEventActive(event) && (
      <Button
        variant="secondary"
        size="small"
        label={t('teams.assign.action')}
        accessibilityLabel={t('teams.assign.actionName', { name: getEntrantName(entry) })}
        onPress={() => assigneeSelection.selectItem(entry)}
      />
    );
    return <EntryRow entry={entry} trailing={assignButton} onPress={memberSelection.selectItem} />;
  };

  return (
    <Screen
      title={t('teams.title')}
      subtitle={event.title}
      footer={
        (canCreate || canChoose) && (
          <>
            {canChoose && (
              <Button label={t('teams.choice.open')} onPress={() => setOpenModal('choice')} />
            )}
            {canCreate && (
              <Button
                variant={canChoose ? 'secondary' : 'primary'}
                icon="plus"
                label={t('teams.create.title')}
                onPress={() => setOpenModal('create')}
              />
            )}
          </>
        )
      }
    >
      <PagedList
        query={query}
        getItems={getRows}
        getItemType={getRowType}
        renderItem={renderRow}
        gap="sm"
        skeleton={<SkeletonList variant="block" height={180} />}
        empty={
          <EmptyState
            icon="account-group"
            title={t('teams.emptyTitle')}
            message={t('teams.emptyMessage')}
          />
        }
      />
      {teamSelection.item && (
        <TeamActionsModal
          event={event}
          team={teamSelection.item}
          {...getModalProps(teamSelection)}
        />
      )}
      {memberSelection.item && (
        <ParticipantActionsModal
          event={event}
          entry={memberSelection.item}
          {...getModalProps(memberSelection)}
        />
      )}
      {assigneeSelection.item && (
        <AssignTeamModal
          event={event}
          entry={assigneeSelection.item}
          {...getModalProps(assigneeSelection)}
        />
      )}
      <CreateTeamModal
        event={event}
        unassignedEntries={query.currentData?.unassignedEntries ?? []}
        isVisible={openModal === 'create'}
        onClose={closeModal}
      />
      <TeamChoiceModal
        entryId={event.myEntry?.id}
        isVisible={openModal === 'choice'}
        onClose={closeModal}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ label: { paddingTop: spacing.sm } });

export default TeamList;
