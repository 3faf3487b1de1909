import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Fill, IconButton, IconTile, Row, Text } from '../../../../components';
import { MAX_BAR_FONT_SCALE } from '../../../../theme';
import SelfCheckInButton from '../../../checkIn/components/SelfCheckInButton';
import useTicket from '../../../checkIn/useTicket';
import { acceptsApplications, isEventActive, isTeamEvent } from '../../../events/eventRules';
import TeamChoiceModal from '../../../teams/components/TeamChoiceModal';
import { useGetParticipationQuery } from '../../api';
import { isEntryOpen } from '../../entryRules';
import { describeStatus } from '../../labels';
import OwnEntryModal from './OwnEntryModal';

const getDetailName = (event, { team, waitlistPosition, isReserve }) => {
  const { status, teamId, checkedIn } = event.myEntry;
  if (!isEntryOpen(event.myEntry)) {
    return 'dismissed';
  }
  if (!isEventActive(event)) {
    return event.status;
  }
  if (isTeamEvent(event) && !teamId) {
    return 'noTeam';
  }
  if (team && !team.isComplete) {
    return 'incompleteTeam';
  }
  if (waitlistPosition) {
    return 'waitlistPosition';
  }
  if (isReserve) {
    return 'reserve';
  }
  return checkedIn ? 'checkedIn' : status;
};

const OwnEntryPanel = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openModal, setOpenModal] = useState(null);
  const { id: eventId, myEntry: entry } = event;
  const { currentData: participation = {} } = useGetParticipationQuery({ eventId });
  const { ticket, canCheckInOnline } = useTicket(eventId);
  const { label, tone, icon } = describeStatus(entry);
  const isCurrent = isEntryOpen(entry) && isEventActive(event);
  const hasTicket = isCurrent && entry.status === 'approved';
  const needsTeam = isCurrent && isTeamEvent(event) && !entry.teamId && acceptsApplications(event);
  const needsTeammates = isCurrent && !hasTicket && participation.team?.isComplete === false;
  const detail = t(`entries.own.details.${getDetailName(event, participation)}`, {
    position: participation.waitlistPosition,
    teamName: participation.team?.name,
    memberCount: participation.team?.members.length,
    teamSize: event.teamSize,
  });

  const closeModal = () => setOpenModal(null);
  const openTeams = () => navigation.navigate('Teams', { eventId });

  return (
    <>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Fill role="status">
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {detail}
          </Text>
        </Fill>
        {isEntryOpen(entry) && (
          <IconButton
            icon="dots-horizontal"
            label={t('entries.own.options')}
            onPress={() => setOpenModal('options')}
          />
        )}
      </Row>
      {needsTeam && (
        <Button
          icon="account-group-outline"
          label={t('teams.choice.open')}
          onPress={() => setOpenModal('team')}
        />
      )}
      {needsTeammates && (
        <Button
          icon="account-plus-outline"
          label={t('teams.inviteTeammates')}
          onPress={openTeams}
        />
      )}
      {hasTicket && (
        <Row>
          <Fill>
            <Button
              variant={canCheckInOnline ? 'secondary' : 'primary'}
              icon={canCheckInOnline ? undefined : 'qrcode'}
              label={t('checkIn.ticket.title')}
              onPress={() => navigation.navigate('Ticket', { eventId })}
            />
          </Fill>
          {canCheckInOnline && (
            <Fill>
              <SelfCheckInButton entryId={ticket.entry.id} />
            </Fill>
          )}
        </Row>
      )}
      <OwnEntryModal event={event} isVisible={openModal === 'options'} onClose={closeModal} />
      <TeamChoiceModal
        entryId={entry.id}
        isVisible={openModal === 'team'}
        onClose={closeModal}
        onDone={openTeams}
      />
    </>
  );
};

export default OwnEntryPanel;
