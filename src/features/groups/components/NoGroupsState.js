import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollBody } from '../../../components';
import { hasEnoughUnits } from '../groupRows';

const ICONS = { group: 'account-group', table: 'table-chair' };

const NoGroupsState = ({ eventId, groups, kind, isEditable, onSplit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const getStateProps = () => {
    if (groups.hasResults) {
      return { title: t('groups.singleGroupTitle'), message: t('groups.singleGroupMessage') };
    }
    if (!isEditable) {
      return { message: t('groups.viewerMessage') };
    }
    if (!hasEnoughUnits(groups)) {
      return {
        message: t('groups.noEntrantsMessage'),
        actionLabel: t('groups.noEntrantsAction'),
        onAction: () => navigation.navigate('Participants', { eventId }),
      };
    }
    return {
      message: t(`groups.${kind}.emptyMessage`),
      actionLabel: t(`groups.${kind}.split`),
      actionIcon: 'call-split',
      onAction: onSplit,
    };
  };

  return (
    <ScrollBody>
      <EmptyState icon={ICONS[kind]} title={t(`groups.${kind}.emptyTitle`)} {...getStateProps()} />
    </ScrollBody>
  );
};

export default NoGroupsState;
