import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Card from './Card';
import Text from './Text';

const StatTile = ({ label, value, caption, onPress, style, ...cardProps }) => (
  <Card accessible onPress={onPress} style={[styles.tile, style]} {...cardProps}>
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
    <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </Text>
    {Boolean(caption) && (
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    )}
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: spacing.xxs, padding: spacing.md },
});

export default StatTile;
