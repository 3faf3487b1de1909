import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';
import { getSectionName } from '../names';

const listActions = ({ key, group, index, memberCount }, groups, kind, onMove, t) => {
  const isSeeded = Boolean(group) && kind === 'group';
  const createSeedAction = (icon, label, newIndex) => ({
    icon,
    label,
    onPress: () => onMove(key, { groupId: group.id, index: newIndex }),
  });

  return [
    isSeeded && index > 0 && createSeedAction('arrow-up', t('groups.move.up'), index - 1),
    isSeeded &&
      index < memberCount - 1 &&
      createSeedAction('arrow-down', t('groups.move.down'), index + 1),
    ...groups.items
      .filter(({ id }) => id !== group?.id)
      .map((destination) => ({
        icon: 'arrow-right',
        label: t('groups.move.to', { name: getSectionName(destination, kind, t) }),
        description: t('groups.memberCount', { count: destination.members.length }),
        onPress: () => onMove(key, { groupId: destination.id }),
      })),
    group && {
      icon: 'account-minus-outline',
      label: t('groups.move.out', { name: getSectionName(group, kind, t) }),
      onPress: () => onMove(key, { groupId: null }),
    },
  ];
};

/** The accessible alternative to dragging. Open while `row` is set. */
const MoveModal = ({ row, groups, kind, onMove, onClose }) => {
  const { t } = useTranslation();

  return (
    <ActionSheet
      isVisible={Boolean(row)}
      title={row && getDisplayName(row.member, t)}
      subtitle={row && getSectionName(row.group, kind, t)}
      actions={row ? listActions(row, groups, kind, onMove, t) : []}
      onClose={onClose}
    />
  );
};

export default MoveModal;
