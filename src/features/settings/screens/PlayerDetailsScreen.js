import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  FieldFrame,
  ListGroup,
  OptionRow,
  Screen,
  SelectField,
  Text,
} from '../../../components';
import { findGame, includeOption } from '../../events/catalog';
import useCatalog from '../../events/useCatalog';
import useAccountSettings from '../useAccountSettings';

/** Edits the private values that entry conditions are checked against. */
const PlayerDetailsScreen = () => {
  const { t } = useTranslation();
  const { games, regionOptions, platformOptions } = useCatalog();
  const { account, saveChanges } = useAccountSettings();
  const unsetOption = { value: null, label: t('settings.playerDetails.notSet') };

  const saveRank = (gameTitle, rank) => {
    const ranks = Object.entries({ ...account.ranks, [gameTitle]: rank });
    saveChanges({ ranks: Object.fromEntries(ranks.filter(([, value]) => value)) });
  };

  const renderRank = ([gameTitle, rank]) => {
    const presetRanks = findGame(games, gameTitle)?.ranks ?? [];
    const rankOptions = presetRanks.map((value) => ({ value, label: value }));
    return (
      <OptionRow
        key={gameTitle}
        icon="chevron-triple-up"
        title={gameTitle}
        options={[unsetOption, ...includeOption(rankOptions, rank)]}
        value={rank}
        onChange={(value) => saveRank(gameTitle, value)}
      />
    );
  };

  return (
    <Screen isScrollable title={t('settings.playerDetails.title')}>
      <Text color="textSecondary">{t('settings.playerDetails.explanation')}</Text>
      <SelectField
        icon="earth"
        label={t('settings.playerDetails.region')}
        options={[unsetOption, ...includeOption(regionOptions, account.region)]}
        value={account.region}
        onChange={(region) => saveChanges({ region })}
      />
      <FieldFrame label={t('settings.playerDetails.platforms')}>
        <ChipGroup
          isMultiple
          label={t('settings.playerDetails.platforms')}
          options={account.platforms.reduce(includeOption, platformOptions)}
          value={account.platforms}
          onChange={(platforms) => saveChanges({ platforms })}
        />
      </FieldFrame>
      {Object.keys(account.ranks).length > 0 && (
        <FieldFrame label={t('settings.playerDetails.ranks')}>
          <ListGroup>{Object.entries(account.ranks).map(renderRank)}</ListGroup>
        </FieldFrame>
      )}
    </Screen>
  );
};

export default PlayerDetailsScreen;
