import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import Touchable from './Touchable';

const Card = ({ onPress, label, isHighlighted = false, isPadded = true, style, ...viewProps }) => {
  const styles = useStyles(createStyles);
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    isHighlighted && styles.highlighted,
    style,
  ];

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderRadius: radii.md,
      backgroundColor: colors.card,
    },
    padded: { padding: spacing.lg },
    highlighted: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  });

export default Card;
