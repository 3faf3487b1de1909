import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, FieldFrame } from '../../../../components';
import { joinDetails } from '../../../../utils/text';
import { describeResult, getSideName } from '../../descriptions';
import { SIDES } from '../../results';

const ForfeitPanel = ({ match, competitorsBySide, submitResult, isSaving }) => {
  const { t } = useTranslation();
  const [forfeitSide, setForfeitSide] = useState(match.forfeitSide);
  const options = [
    ...SIDES.map((side) => ({ value: side, label: getSideName(competitorsBySide[side], t) })),
    { value: 'both', label: t('scoring.forfeit.both') },
  ];

  return (
    <>
      <FieldFrame label={t('scoring.forfeit.question')} hint={t('scoring.forfeit.hint')}>
        <ChipGroup
          label={t('scoring.forfeit.question')}
          options={options}
          value={forfeitSide}
          onChange={setForfeitSide}
        />
      </FieldFrame>
      <Button
        label={joinDetails([
          t('common.actions.save'),
          forfeitSide && describeResult({ forfeitSide }, competitorsBySide, t),
        ])}
        disabled={!forfeitSide}
        isLoading={isSaving}
        onPress={() => submitResult({ forfeitSide })}
      />
    </>
  );
};

export default ForfeitPanel;
