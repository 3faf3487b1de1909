import { StyleSheet } from 'react-native';
import { useStyles } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A round button at the trailing edge or, with `isExtended`, a centered pill that shows `label`. */
const FloatingButton = ({ icon, label, onPress, isExtended = false, style }) => {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, isExtended && styles.extended, style]}
    >
      <Icon name={icon} size={isExtended ? 20 : 28} color="onBrand" />
      {isExtended && (
        <Text variant="bodyStrong" color="onBrand">
          {label}
        </Text>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      alignSelf: 'flex-end',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minWidth: sizes.floatingButton,
      minHeight: sizes.floatingButton,
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
      boxShadow: `0 4px 16px ${colors.floatingShadow}`,
    },
    extended: {
      alignSelf: 'center',
      minHeight: sizes.button,
      paddingHorizontal: spacing.xxl,
    },
  });

export default FloatingButton;
