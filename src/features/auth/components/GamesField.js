import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import { Chip, IconButton, Row, Stack, TextField } from '../../../components';
import { spacing } from '../../../theme';
import useCatalog from '../../events/useCatalog';
import { appendGame, listSuggestions } from '../games';

const GAMES_CONSTRAINT = constraints.AccountChanges.games;

const GamesField = ({ control }) => {
  const { t } = useTranslation();
  const { field: games, fieldState } = useController({
    control,
    name: 'games',
    rules: createFieldRules(GAMES_CONSTRAINT),
  });
  const { field: draft } = useController({ control, name: 'gameDraft' });
  const suggestions = listSuggestions(useCatalog().games, games.value, draft.value);

  const addGame = (title) => {
    games.onChange(appendGame(games.value, title));
    draft.onChange('');
  };

  return (
    <Stack gap="xs">
      <TextField
        label={t('auth.profile.games')}
        placeholder={t('auth.profile.gamesPlaceholder')}
        icon="gamepad-variant-outline"
        error={fieldState.error?.message}
        value={draft.value}
        maxLength={GAMES_CONSTRAINT.items.maxLength}
        submitBehavior="submit"
        onChangeText={draft.onChange}
        onSubmitEditing={() => addGame(draft.value)}
        trailing={
          <IconButton
            icon="plus"
            variant="plain"
            label={t('auth.profile.addGame')}
            disabled={!draft.value.trim()}
            onPress={() => addGame(draft.value)}
          />
        }
      />
      <Row wrap gap={null} style={styles.chips}>
        {games.value.map((title) => (
          <Chip
            key={title}
            label={title}
            isSelected
            onRemove={() => games.onChange(games.value.filter((game) => game !== title))}
          />
        ))}
        {suggestions.map((title) => (
          <Chip key={title} label={title} icon="plus" onPress={() => addGame(title)} />
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });

export default GamesField;
