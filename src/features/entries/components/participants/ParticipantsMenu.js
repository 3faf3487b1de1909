import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { ActionSheet, IconButton } from '../../../../components';
import { isTeamEvent } from '../../../events/eventRules';
import useOpenUrl from '../../../events/useOpenUrl';
import { useCreateEntriesExportMutation } from '../../api';

const ParticipantsMenu = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const [isVisible, setIsVisible] = useState(false);
  const [createExport] = useAction(useCreateEntriesExportMutation);
  const eventId = event.id;

  const exportEntries = async () => {
    const { data } = await createExport({ eventId });
    if (data) {
      await openUrl(data.url);
    }
  };

  const actions = [
    isTeamEvent(event) && {
      label: t('teams.title'),
      icon: 'account-group-outline',
      onPress: () => navigation.navigate('Teams', { eventId }),
    },
    { label: t('entries.participants.export'), icon: 'tray-arrow-down', onPress: exportEntries },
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
