import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useIsLargeText } from '../useFontScale';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import Card from './Card';
import Text from './Text';

/** With large text a tile is as wide as its text, so the tiles' Row needs `wrap`. */
const StatTile = ({ label, value, onPress, style, ...cardProps }) => {
  const valueVariant = useIsNarrowScreen() ? 'heading' : 'display';
  const isLargeText = useIsLargeText();

  return (
    <Card
      accessible
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.fittedTile, style]}
      {...cardProps}
    >
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant={valueVariant} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignSelf: 'stretch',
    gap: spacing.xxs,
    padding: spacing.md,
  },
  fittedTile: { flexBasis: 'auto' },
  // Keeps the values of a row aligned when one label wraps.
  label: { flexGrow: 1 },
});

export default StatTile;
