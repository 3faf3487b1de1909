import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, OptionSheet } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';

const CompetitorSearch = ({ competitors, onSelect }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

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
      <IconButton icon="magnify" label={t('bracket.findPlayer')} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        isSearchable
        title={t('bracket.findPlayer')}
        options={isOpen ? competitors.map(createOption) : []}
        onChange={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default CompetitorSearch;
