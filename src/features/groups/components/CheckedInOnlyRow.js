import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components';

const CheckedInOnlyRow = ({ units, value, onValueChange }) => {
  const { t } = useTranslation();
  const checkedInCount = units.filter(({ isCheckedIn }) => isCheckedIn).length;

  return (
    <SwitchRow
      title={t('groups.checkedInOnly')}
      subtitle={t('groups.checkedInCount', { checkedInCount, totalCount: units.length })}
      value={value}
      onValueChange={onValueChange}
    />
  );
};

export default CheckedInOnlyRow;
