import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConfirmDialog, ListRow } from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import useSignOut from '../../auth/useSignOut';
import { selectQueuedScores } from '../../scoring/queue/scoreQueueSlice';

const SignOutRow = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const queuedCount = useSelector(selectQueuedScores).length;
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <ListRow
        icon="logout"
        title={t('settings.signOut.action')}
        subtitle={user.email}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isVisible={isAsking}
        icon="logout"
        title={t('settings.signOut.title')}
        message={
          queuedCount > 0
            ? t('settings.signOut.queuedScores', { count: queuedCount })
            : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};

export default SignOutRow;
