import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useCurrentUser from '../../auth/useCurrentUser';
import { hasAccount } from '../entryRules';
import EntryRow from './EntryRow';

/** An entry that opens its user's profile. */
const ProfileEntryRow = ({ entry, details = [], ...rowProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentUser = useCurrentUser().id === entry.userId;
  const openProfile = () => navigation.navigate('UserProfile', { userId: entry.userId });

  return (
    <EntryRow
      entry={entry}
      details={[isCurrentUser && t('common.you'), ...details]}
      onPress={hasAccount(entry) ? openProfile : undefined}
      {...rowProps}
    />
  );
};

export default ProfileEntryRow;
