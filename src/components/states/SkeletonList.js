import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { radii, sizes, spacing } from '../../theme';
import Shimmer from './Shimmer';

// These functions return plain Views because the placeholder library reads the element tree.
const renderRow = (key) => (
  <View key={key} style={styles.row}>
    <View style={styles.avatar} />
    <View style={styles.lines}>
      <View style={styles.title} />
      <View style={styles.subtitle} />
    </View>
  </View>
);

const renderCard = (key) => (
  <View key={key} style={styles.row}>
    <View style={styles.cover} />
    <View style={styles.lines}>
      <View style={styles.subtitle} />
      <View style={styles.title} />
      <View style={styles.subtitle} />
      <View style={styles.bar} />
    </View>
  </View>
);

const renderField = (key) => (
  <View key={key} style={styles.field}>
    <View style={styles.subtitle} />
    <View style={styles.input} />
  </View>
);

const renderBlock = (key, height = 120) => (
  <View key={key} style={{ height, borderRadius: radii.md }} />
);

const renderTile = (key, height = 76) => (
  <View key={key} style={styles.lines}>
    {renderBlock(key, height)}
  </View>
);

const RENDERERS = {
  row: renderRow,
  card: renderCard,
  field: renderField,
  block: renderBlock,
  tile: renderTile,
};
const DEFAULT_COUNTS = { row: 7, card: 4, field: 3, block: 3, tile: 3 };

const SkeletonList = ({
  variant = 'row',
  count = DEFAULT_COUNTS[variant],
  height,
  isPadded = false,
  style,
}) => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[isPadded && styles.padded, style]}
    >
      <Shimmer>
        <View style={variant === 'tile' ? styles.tiles : styles.list}>
          {Array.from({ length: count }, (element, index) => RENDERERS[variant](index, height))}
        </View>
      </Shimmer>
    </View>
  );
};

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  list: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  avatar: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.lg },
  cover: { width: 88, height: 96, borderRadius: radii.sm },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '70%', height: 16 },
  subtitle: { width: '40%', height: 12 },
  field: { gap: spacing.sm, paddingTop: spacing.sm },
  input: { height: sizes.input, borderRadius: radii.input },
  bar: { height: 6 },
});

export default SkeletonList;
