import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, SwitchRow } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';
import { isTableFormat } from '../../bracket/rounds';
import { sortBySeeds } from '../generationOptions';
import { listUnits } from '../groupRows';
import CheckedInOnlyRow from './CheckedInOnlyRow';
import OrderModal from './OrderModal';
import SeedOrderField from './SeedOrderField';
import StepperRow from './StepperRow';

const SEED_ORDERS = ['registration', 'random', 'manual'];
const PREVIEW_SEED_COUNT = 3;

/** `options` is the result of `getGenerationOptions`; `onChange` receives the changed choices. */
const GenerationFields = ({ format, groups, choices, options, onChange }) => {
  const { t } = useTranslation();
  const [isOrdering, setIsOrdering] = useState(false);
  const { body, hasGroups } = options;
  const units = sortBySeeds(listUnits(groups), choices.seedEntryIds);
  const topSeeds = units
    .slice(0, PREVIEW_SEED_COUNT)
    .map((unit, index) => `${index + 1}. ${getDisplayName(unit, t)}`)
    .join('  ');

  const renderSwitch = (name) => (
    <SwitchRow
      title={t(`groups.generate.${name}.title`)}
      subtitle={t(`groups.generate.${name}.subtitle`)}
      value={choices[name]}
      onValueChange={(value) => onChange({ [name]: value })}
    />
  );

  const saveSeeds = (seedEntryIds) => {
    onChange({ seedEntryIds });
    setIsOrdering(false);
  };

  return (
    <>
      {hasGroups ? (
        <Banner tone="neutral" message={t('groups.generate.groupSeeding')} />
      ) : (
        <SeedOrderField
          label={t('groups.seeding')}
          seedOrders={SEED_ORDERS}
          value={choices.seedOrder}
          onChange={(seedOrder) => onChange({ seedOrder })}
        />
      )}
      <ListGroup>
        {body.seedOrder === 'manual' && (
          <ListRow
            title={t('groups.order.title')}
            subtitle={topSeeds}
            onPress={() => setIsOrdering(true)}
          />
        )}
        <CheckedInOnlyRow
          units={units}
          value={body.isCheckedInOnly}
          onValueChange={(isCheckedInOnly) => onChange({ isCheckedInOnly })}
        />
        {format === 'swiss' && (
          <StepperRow
            title={t('bracket.rounds')}
            value={body.roundCount}
            min={1}
            max={options.maxRoundCount}
            onChange={(roundCount) => onChange({ roundCount })}
          />
        )}
        {isTableFormat(format) && renderSwitch('hasPlayoff')}
        {body.advanceCount > 0 && (
          <StepperRow
            title={t(hasGroups ? 'groups.generate.advancePerGroup' : 'groups.generate.playoffSize')}
            value={body.advanceCount}
            min={options.minAdvanceCount}
            max={options.maxAdvanceCount}
            onChange={(advanceCount) => onChange({ advanceCount })}
          />
        )}
        {options.canHaveThirdPlace && renderSwitch('hasThirdPlaceMatch')}
        {format === 'double_elim' && renderSwitch('hasGrandFinalReset')}
      </ListGroup>
      {isOrdering && (
        <OrderModal
          title={t('groups.order.title')}
          subtitle={t('groups.order.subtitle')}
          competitors={units}
          onSave={saveSeeds}
          onClose={() => setIsOrdering(false)}
        />
      )}
    </>
  );
};

export default GenerationFields;
