import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormSwitch, ListGroup } from '../../../components';

const ODD_GAME_COUNTS = [1, 3, 5, 7, 9];
/** An even number of games can end in a draw, which only these formats allow. */
const FORMATS_WITH_DRAWS = ['league', 'swiss'];
const EVEN_GAME_COUNTS = [2, 4];

const MatchFields = ({ isLocked }) => {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const [format, bestOf, finalBestOf] = useWatch({ name: ['format', 'bestOf', 'finalBestOf'] });
  const evenGameCounts = FORMATS_WITH_DRAWS.includes(format) ? EVEN_GAME_COUNTS : [];

  const createOptions = (emptyLabel, gameCounts) => [
    { value: null, label: emptyLabel },
    ...[...new Set(gameCounts.filter(Boolean))]
      .sort((first, second) => first - second)
      .map((games) => ({ value: games, label: t('events.bestOf', { games }) })),
  ];

  return (
    <>
      <FormChoice
        control={control}
        name="bestOf"
        variant="select"
        icon="scoreboard-outline"
        label={t('editor.fields.bestOf')}
        disabled={isLocked}
        options={createOptions(t('editor.anyScore'), [
          ...ODD_GAME_COUNTS,
          ...evenGameCounts,
          bestOf,
        ])}
      />
      <FormChoice
        control={control}
        name="finalBestOf"
        variant="select"
        icon="trophy-outline"
        label={t('editor.fields.finalBestOf')}
        hint={isLocked ? t('editor.fieldErrors.locked_by_matches') : undefined}
        disabled={isLocked}
        options={createOptions(t('editor.sameAsOthers'), [...ODD_GAME_COUNTS, finalBestOf])}
      />
      <ListGroup>
        <FormSwitch
          control={control}
          name="allowsPlayerReports"
          title={t('events.rules.playerReports')}
          subtitle={t('events.rules.playerReportsHint')}
        />
      </ListGroup>
    </>
  );
};

export default MatchFields;
