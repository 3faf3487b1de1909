import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, ListGroup, ListRow, Stepper } from '../../../components';
import { findGame } from '../../events/catalog';
import { isTeamEvent } from '../../events/eventRules';
import useCatalog from '../../events/useCatalog';
import { EVENT_CONSTRAINTS } from '../fieldRules';
import useSetValues from '../useSetValues';

const MIN_TEAM_SIZE = 2;

const TeamSizeField = ({ isLocked }) => {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const setValues = useSetValues();
  const { games } = useCatalog();
  const [teamSize, maxParticipants, gameTitle] = useWatch({
    name: ['teamSize', 'maxParticipants', 'gameTitle'],
  });
  const hasTeams = isTeamEvent({ teamSize });
  const usualTeamSize = Math.max(findGame(games, gameTitle)?.teamSize ?? 0, MIN_TEAM_SIZE);

  /** Keeps the number of competitors, so that the maximum stays a multiple of the team size. */
  const changeTeamSize = (size) => {
    const competitorCount = Math.min(
      Math.ceil(maxParticipants / teamSize),
      Math.floor(EVENT_CONSTRAINTS.maxParticipants.maximum / size),
    );
    setValues({ teamSize: size, maxParticipants: competitorCount * size || null });
  };

  return (
    <>
      <FormChoice
        control={control}
        name="teamSize"
        variant="segmented"
        label={t('editor.fields.playAs')}
        hint={isLocked ? t('editor.fieldErrors.locked_by_entries') : undefined}
        disabled={isLocked}
        options={[
          { value: 1, label: t('events.solo') },
          { value: hasTeams ? teamSize : usualTeamSize, label: t('events.teams') },
        ]}
        onChange={changeTeamSize}
      />
      {hasTeams && !isLocked && (
        <ListGroup>
          <ListRow
            title={t('editor.fields.teamSize')}
            trailing={
              <Stepper
                label={t('editor.fields.teamSize')}
                value={teamSize}
                min={MIN_TEAM_SIZE}
                max={EVENT_CONSTRAINTS.teamSize.maximum}
                onChange={changeTeamSize}
              />
            }
          />
        </ListGroup>
      )}
    </>
  );
};

export default TeamSizeField;
