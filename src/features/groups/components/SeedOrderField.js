import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedControl } from '../../../components';

const SeedOrderField = ({ seedOrders, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <FieldFrame label={t('groups.seeding')}>
      <SegmentedControl
        role="radiogroup"
        label={t('groups.seeding')}
        options={seedOrders.map((seedOrder) => ({
          value: seedOrder,
          label: t(`groups.seedOrders.${seedOrder}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
};

export default SeedOrderField;
