import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import useAction from '../../../api/useAction';
import {
  Banner,
  Button,
  ConfirmDialog,
  QueryState,
  Screen,
  SkeletonList,
  Text,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import useSignOut from '../../auth/useSignOut';
import { eraseQueue } from '../../scoring/queue/queueActions';
import { selectQueuedScores } from '../../scoring/queue/scoreQueueSlice';
import { useDeleteAccountMutation, useGetDeletionPreviewQuery } from '../api';
import DeletionEffects from '../components/DeletionEffects';

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const query = useGetDeletionPreviewQuery();
  const dispatch = useDispatch();
  const { crashReports } = useServices();
  const userId = useSelector(selectCurrentUserId);
  const signOut = useSignOut();
  const queuedCount = useSelector(selectQueuedScores).length;
  const [isAsking, setIsAsking] = useState(false);
  const [deleteAccount, { isLoading }] = useAction(useDeleteAccountMutation, {
    successMessage: t('settings.deletion.done'),
  });

  const confirmDeletion = async () => {
    const { error } = await deleteAccount();
    setIsAsking(false);
    if (!error) {
      await dispatch(eraseQueue(userId)).catch(crashReports.reportError);
      await signOut();
    }
  };

  return (
    <Screen
      isScrollable
      title={t('settings.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('settings.deletion.action')}
          disabled={!query.data}
          onPress={() => setIsAsking(true)}
        />
      }
    >
      <Text color="textSecondary">{t('settings.deletion.introduction')}</Text>
      {queuedCount > 0 && (
        <Banner
          icon="cloud-off-outline"
          message={t('settings.deletion.queuedScores', { count: queuedCount })}
        />
      )}
      <QueryState query={query} skeleton={<SkeletonList count={3} />}>
        {(preview) => <DeletionEffects preview={preview} />}
      </QueryState>
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        icon="delete-outline"
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('common.actions.delete')}
        isLoading={isLoading}
        onConfirm={confirmDeletion}
        onClose={() => setIsAsking(false)}
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
