import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components';
import { getGroupName } from '../names';

const isPlayoff = ({ kind }) => kind === 'playoff';

/** The playoff comes first, because after four groups it would be off screen. */
const GroupTabs = ({ groups, groupId, onSelect }) => {
  const { t } = useTranslation();
  const orderedGroups = [
    ...groups.filter(isPlayoff),
    ...groups.filter((group) => !isPlayoff(group)),
  ];
  const options = orderedGroups.map((group) => ({
    value: group.id,
    label: getGroupName(group, t) ?? t('bracket.standings'),
    icon: isPlayoff(group) ? 'trophy-outline' : undefined,
  }));

  return (
    groups.length > 1 && (
      <ChipGroup
        isScrollable
        label={t('groups.group.title')}
        options={options}
        value={groupId}
        onChange={onSelect}
      />
    )
  );
};

export default GroupTabs;
