import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, SectionHeader } from '../../../components';
import { formatRelativeTime } from '../../../utils/dates';
import DecisionButtons from '../../entries/components/DecisionButtons';
import ProfileEntryRow from '../../entries/components/ProfileEntryRow';
import { getEntrantName } from '../../entries/labels';
import useEntryDecisions from '../../entries/useEntryDecisions';
import { isEventActive } from '../../events/eventRules';

const PendingQueue = ({ event, dashboard: { pendingEntries, decidableCount } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = event.id;
  const { decideUnit, approveAll } = useEntryDecisions(eventId);

  if (decidableCount === 0 || !isEventActive(event)) {
    return null;
  }

  const renderRow = (entry) => {
    const age = formatRelativeTime(entry.createdAt);
    const buttons = (
      <DecisionButtons
        name={entry.teamName ?? getEntrantName(entry)}
        onDecide={(status) => decideUnit(entry, status)}
      />
    );
    return entry.teamId ? (
      <ListRow
        key={entry.id}
        icon="account-group-outline"
        title={entry.teamName}
        subtitle={age}
        label={entry.teamName}
        trailing={buttons}
        onPress={() => navigation.navigate('Teams', { eventId })}
      />
    ) : (
      <ProfileEntryRow key={entry.id} entry={entry} details={[age]} trailing={buttons} />
    );
  };

  return (
    <View>
      <SectionHeader
        title={t('dashboard.queue.title', { total: decidableCount })}
        actionLabel={t('dashboard.queue.approveAll')}
        onAction={() => approveAll()}
      />
      {pendingEntries.map(renderRow)}
      {decidableCount > pendingEntries.length && (
        <Button
          variant="text"
          label={t('common.actions.seeAll')}
          onPress={() => navigation.navigate('Participants', { eventId, filter: 'pending' })}
        />
      )}
    </View>
  );
};

export default PendingQueue;
