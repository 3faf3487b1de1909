import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components';
import ApplyBar from '../../../entries/components/ApplyBar';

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
  return <ApplyBar event={event} />;
};

export default DetailFooter;
