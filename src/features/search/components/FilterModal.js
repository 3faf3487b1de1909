import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ChipGroup,
  DateTimeField,
  FieldFrame,
  Row,
} from '../../../components';
import useCatalog from '../../events/useCatalog';
import { countFilters, EMPTY_FILTERS } from '../filters';

/** Each change applies at once. `game` is the well-known game that the search text names. */
const FilterModal = ({ filters, game, onChange, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { regionOptions, platformOptions } = useCatalog();
  const ranks = [...new Set([...(game?.ranks ?? []), filters.minRank].filter(Boolean))];

  const renderDate = (name) => (
    <DateTimeField
      mode="date"
      isClearable
      label={t(`search.filters.${name}`)}
      placeholder={t('search.filters.anyDate')}
      value={filters[name]}
      onChange={(value) => onChange({ [name]: value })}
    />
  );

  const renderChoice = (name, label, options, dependentFilters) => (
    <FieldFrame label={label}>
      <ChipGroup
        label={label}
        options={[{ value: null, label: t('events.any') }, ...options]}
        value={filters[name]}
        onChange={(value) => onChange({ ...dependentFilters, [name]: value })}
      />
    </FieldFrame>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('search.filters.title')}
      footer={
        <Row wrap>
          {countFilters(filters) > 0 && (
            <Button
              variant="secondary"
              style={styles.clearButton}
              label={t('search.filters.clear')}
              onPress={() => onChange(EMPTY_FILTERS)}
            />
          )}

          <Button label={t('search.filters.show')} onPress={onClose} style={styles.mainButton} />
        </Row>
      }
    >
      {renderDate('firstDate')}
      {renderDate('lastDate')}
      {renderChoice('isTeam', t('editor.fields.playAs'), [
        { value: false, label: t('events.solo') },
        { value: true, label: t('events.teams') },
      ])}
      {renderChoice(
        'requiresRank',
        t('search.filters.rank'),
        [
          { value: false, label: t('search.filters.noRank') },
          { value: true, label: t('search.filters.rankRequired') },
        ],
        { minRank: null },
      )}
      {Boolean(filters.requiresRank && ranks.length) &&
        renderChoice(
          'minRank',
          t('editor.fields.minRank'),
          ranks.map((rank) => ({ value: rank, label: rank })),
        )}
      {renderChoice('platform', t('events.platform'), platformOptions)}
      {renderChoice('region', t('events.region'), regionOptions)}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ clearButton: { flexGrow: 1 }, mainButton: { flexGrow: 2 } });

export default FilterModal;
