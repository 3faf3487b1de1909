import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components';
import { getGroupName } from '../names';

const GroupTabs = ({ groups, groupId, onSelect }) => {
  const { t } = useTranslation();
  const options = groups.map((group) => ({
    value: group.id,
    label: getGroupName(group, t) ?? t('bracket.standings'),
    icon: group.kind === 'playoff' ? 'trophy-outline' : undefined,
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
