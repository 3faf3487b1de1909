import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormChoice, TextField } from '../../../components';
import { findGame, includeOption } from '../../events/catalog';
import useCatalog from '../../events/useCatalog';
import useSetValues from '../useSetValues';

const RANK_SEPARATOR_PATTERN = /\r?\n|[,、]/;

const RankFields = () => {
  const { t } = useTranslation();
  const { control, formState } = useFormContext();
  const setValues = useSetValues();
  const { games } = useCatalog();
  const [gameTitle, ownRanks, minRank] = useWatch({
    name: ['gameTitle', 'conditions.ranks', 'conditions.minRank'],
  });
  const [isEditing, setIsEditing] = useState(false);
  // With no list of its own, an event takes the preset of its game.
  const ranks = ownRanks.length ? ownRanks : (findGame(games, gameTitle)?.ranks ?? []);
  const rankNames = [...new Set(ranks.map((rank) => rank.trim()).filter(Boolean))];
  const rankOptions = rankNames.map((rank) => ({ value: rank, label: rank }));
  const listErrors = [formState.errors.conditions?.ranks].flat();
  const listError = listErrors.find(Boolean)?.message;

  return (
    <>
      {(rankNames.length > 0 || Boolean(minRank)) && (
        <FormChoice
          control={control}
          name="conditions.minRank"
          variant="select"
          icon="medal-outline"
          label={t('editor.fields.minRank')}
          options={[
            { value: null, label: t('events.any') },
            ...includeOption(rankOptions, minRank),
          ]}
        />
      )}
      {isEditing || listError ? (
        <TextField
          multiline
          label={t('editor.fields.ranks')}
          hint={t('editor.hints.ranks')}
          error={listError}
          defaultValue={ranks.join('\n')}
          onChangeText={(text) =>
            setValues({ 'conditions.ranks': text.split(RANK_SEPARATOR_PATTERN) })
          }
        />
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon={rankNames.length ? 'pencil-outline' : 'plus'}
          label={rankNames.length ? t('editor.editRanks') : t('editor.addRanks')}
          onPress={() => setIsEditing(true)}
        />
      )}
    </>
  );
};

export default RankFields;
