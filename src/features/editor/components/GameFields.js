import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, FormChoice, FormSwitch, FormTextField, ListGroup } from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import { findGame, listSampleGames } from '../../events/catalog';
import EventCover from '../../events/components/EventCover';
import useCatalog from '../../events/useCatalog';
import { FIELD_RULES } from '../fieldRules';
import useSetValues from '../useSetValues';

const COVER_SIZE = 40;
const SUGGESTION_COUNT = 5;

const GameFields = () => {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const setValues = useSetValues();
  const { games } = useCatalog();
  const user = useCurrentUser();
  const [gameTitle, customGame] = useWatch({ name: ['gameTitle', 'customGame'] });
  const catalogTitles = games.map((game) => game.title);
  const sampleTitles = listSampleGames(games).map((game) => game.title);
  const suggestedTitles = [...new Set([...user.games, ...sampleTitles])].slice(0, SUGGESTION_COUNT);

  const gameOptions = [...new Set([...catalogTitles, gameTitle].filter(Boolean))]
    .sort()
    .map((title) => ({
      value: title,
      label: title,
      leading: <EventCover event={findGame(games, title) ?? {}} size={COVER_SIZE} />,
    }));

  // Another game has other ranks.
  const selectGame = (title) =>
    title !== gameTitle &&
    setValues({
      gameTitle: title,
      customGame: !findGame(games, title),
      'conditions.ranks': [],
      'conditions.minRank': null,
    });

  return (
    <>
      {customGame ? (
        <FormTextField
          control={control}
          name="gameTitle"
          rules={FIELD_RULES.gameTitle}
          label={t('editor.fields.customGameName')}
          icon="gamepad-variant-outline"
          autoCapitalize="words"
        />
      ) : (
        <>
          <FormChoice
            control={control}
            name="gameTitle"
            variant="select"
            isSearchable
            label={t('editor.fields.game')}
            placeholder={t('editor.placeholders.game')}
            icon="gamepad-variant-outline"
            options={gameOptions}
            onChange={selectGame}
          />
          <ChipGroup
            label={t('editor.fields.suggestedGames')}
            options={suggestedTitles.map((title) => ({ value: title, label: title }))}
            value={gameTitle}
            onChange={selectGame}
          />
        </>
      )}
      <ListGroup>
        <FormSwitch
          control={control}
          name="customGame"
          title={t('editor.fields.customGame')}
          subtitle={t('editor.hints.customGame')}
        />
      </ListGroup>
    </>
  );
};

export default GameFields;
