import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useDownload from '../../../../api/useDownload';
import { ActionSheet, IconButton } from '../../../../components';
import { isTeamEvent } from '../../../events/eventRules';
import { useCreateEntriesExportMutation } from '../../api';

const ParticipantsMenu = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const [exportEntries] = useDownload(useCreateEntriesExportMutation);
  const eventId = event.id;

  const actions = [
    isTeamEvent(event) && {
      label: t('teams.title'),
      icon: 'account-group-outline',
      onPress: () => navigation.navigate('Teams', { eventId }),
    },
    {
      label: t('entries.participants.export'),
      icon: 'tray-arrow-down',
      onPress: () => exportEntries({ eventId }),
    },
    {
      label: t('entries.blocks.title'),
      icon: 'cancel',
      onPress: () => navigation.navigate('BlockedUsers'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.actions.more')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('entries.participants.title')}
        actions={actions}
      />
    </>
  );
};

export default ParticipantsMenu;
