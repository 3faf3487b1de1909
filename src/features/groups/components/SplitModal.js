import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { Banner, BottomSheet, Button, ListGroup } from '../../../components';
import { useSplitGroupsMutation } from '../api';
import { listUnits } from '../groupRows';
import CheckedInOnlyRow from './CheckedInOnlyRow';
import SeedOrderField from './SeedOrderField';
import StepperRow from './StepperRow';

const DEFAULT_GROUP_SIZE = 4;
const MIN_GROUP_SIZE = 2;

const describeSizes = (unitCount, groupCount, t) => {
  const minSize = Math.floor(unitCount / groupCount);
  const maxSize = Math.ceil(unitCount / groupCount);
  return t(minSize === maxSize ? 'groups.split.equalSizes' : 'groups.split.sizes', {
    minSize,
    maxSize,
  });
};

const SplitModal = ({ eventId, groups, kind, isVisible, onClose }) => {
  const { t } = useTranslation();
  const [splitGroups, { isLoading }] = useAction(useSplitGroupsMutation);
  const [chosenCount, setChosenCount] = useState(null);
  const [seedOrder, setSeedOrder] = useState('registration');
  const [isCheckedInOnly, setIsCheckedInOnly] = useState(false);
  const units = listUnits(groups);
  const unitCount = units.filter(({ isCheckedIn }) => isCheckedIn || !isCheckedInOnly).length;
  const maxCount = Math.max(Math.floor(unitCount / MIN_GROUP_SIZE), 1);
  const defaultCount =
    groups.items.length || Math.max(Math.ceil(unitCount / DEFAULT_GROUP_SIZE), 2);
  const groupCount = Math.min(chosenCount ?? defaultCount, maxCount);

  const handleSplit = async () => {
    const { error } = await splitGroups({
      eventId,
      body: { groupCount, seedOrder, isCheckedInOnly },
    });
    if (!error) {
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`groups.${kind}.split`)}
      onClose={onClose}
      footer={
        <Button
          label={t(`groups.${kind}.create`, { count: groupCount })}
          isLoading={isLoading}
          onPress={handleSplit}
        />
      }
    >
      {groups.items.length > 0 && (
        <Banner
          message={t(groups.isGenerated ? 'groups.discard.message' : 'groups.split.replaces')}
        />
      )}
      <SeedOrderField
        label={t(kind === 'table' ? 'groups.seating' : 'groups.seeding')}
        seedOrders={['registration', 'random']}
        value={seedOrder}
        onChange={setSeedOrder}
      />
      <ListGroup>
        <StepperRow
          title={t(`groups.${kind}.title`)}
          subtitle={describeSizes(unitCount, groupCount, t)}
          value={groupCount}
          min={1}
          max={maxCount}
          onChange={setChosenCount}
        />
        <CheckedInOnlyRow
          units={units}
          value={isCheckedInOnly}
          onValueChange={setIsCheckedInOnly}
        />
      </ListGroup>
    </BottomSheet>
  );
};

export default SplitModal;
