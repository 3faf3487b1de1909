import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components';
import { spacing } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import { formatPlatform, formatRegion } from '../../events/labels';
import { listDatePresets } from '../filters';

const EMPTY_RANGE = { firstDate: null, lastDate: null };

const describeRange = ({ firstDate, lastDate }, t) => {
  const [first, last] = [firstDate, lastDate].map((date) => date && formatShortDate(date));
  if (first && last) {
    return first === last ? first : `${first} – ${last}`;
  }
  return first ? t('search.chips.from', { date: first }) : t('search.chips.until', { date: last });
};

const describeRank = ({ requiresRank, minRank }, t) => {
  if (minRank) {
    return t('events.rules.minRank', { rank: minRank });
  }
  return requiresRank ? t('search.filters.rankRequired') : t('search.filters.noRank');
};

/** Shows the active filters, each removable, and shortcuts for dates while none is chosen. */
const FilterChips = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const { firstDate, lastDate, requiresRank, region, platform, isTeam } = filters;
  const hasRange = Boolean(firstDate || lastDate);
  const activeChips = [
    hasRange && { label: describeRange(filters, t), removal: EMPTY_RANGE },
    isTeam !== null && {
      label: isTeam ? t('events.teams') : t('events.solo'),
      removal: { isTeam: null },
    },
    requiresRank !== null && {
      label: describeRank(filters, t),
      removal: { requiresRank: null, minRank: null },
    },
    platform && { label: formatPlatform(platform), removal: { platform: null } },
    region && { label: formatRegion(region), removal: { region: null } },
  ].filter(Boolean);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {activeChips.map(({ label, removal }) => (
        <Chip key={label} isSelected label={label} onRemove={() => onChange(removal)} />
      ))}
      {!hasRange &&
        listDatePresets().map(({ name, range }) => (
          <Chip
            key={name}
            label={t(`search.datePresets.${name}`)}
            onPress={() => onChange(range)}
          />
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default FilterChips;
