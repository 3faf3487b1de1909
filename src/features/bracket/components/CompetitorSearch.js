import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, OptionSheet } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';

const CompetitorSearch = ({ competitors, hasTeams, onSelect }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(hasTeams ? 'bracket.findTeam' : 'bracket.findPlayer');

  const createOption = (competitor) => {
    const name = getDisplayName(competitor, t);
    return {
      value: competitor.entryId,
      label: name,
      description: t('bracket.seed', { seed: competitor.seed }),
      leading: <Avatar name={name} avatarUrl={competitor.avatarUrl} />,
    };
  };

  return (
    <>
      <IconButton icon="magnify" label={title} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        isSearchable
        title={title}
        options={isOpen ? competitors.map(createOption) : []}
        onChange={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default CompetitorSearch;
