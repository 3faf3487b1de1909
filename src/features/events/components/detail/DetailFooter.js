import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components';
import { isEventOrganizer } from '../../eventRules';

const DetailFooter = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = event.id;

  if (event.status === 'draft') {
    return (
      <Button
        icon="pencil-outline"
        label={t('events.actions.edit')}
        onPress={() => navigation.navigate('EventEditor', { eventId })}
      />
    );
  }
  return (
    <>
      {isEventOrganizer(event) && (
        <Button
          icon="view-dashboard-outline"
          label={t('events.detail.manage')}
          onPress={() => navigation.navigate('Dashboard', { eventId }, { pop: true })}
        />
      )}
    </>
  );
};

export default DetailFooter;
