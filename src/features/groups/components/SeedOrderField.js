import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedControl } from '../../../components';

const SeedOrderField = ({ label, seedOrders, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <FieldFrame label={label}>
      <SegmentedControl
        role="radiogroup"
        label={label}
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
