import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { Button } from '../../../components';
import { useCheckInOnlineMutation } from '../api';

const SelfCheckInButton = ({ entryId }) => {
  const { t } = useTranslation();
  const [checkInOnline, { isLoading }] = useAction(useCheckInOnlineMutation, {
    successMessage: t('checkIn.ticket.done'),
  });

  return (
    <Button
      label={t('entries.actions.checkIn')}
      isLoading={isLoading}
      onPress={() => checkInOnline({ entryId })}
    />
  );
};

export default SelfCheckInButton;
