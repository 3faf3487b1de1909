import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import Icon from '../basics/Icon';

/** The bordered surface shared by text fields and picker fields. */
const InputBox = ({ icon, trailing, isFocused = false, isInvalid = false, children }) => {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {Boolean(icon) && <Icon name={icon} color="textSecondary" style={styles.icon} />}
      {children}
      {trailing}
    </View>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.input,
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderRadius: radii.input,
      backgroundColor: colors.inset,
    },
    focused: { borderColor: colors.brandText },
    invalid: { borderColor: colors.error },
    icon: { marginLeft: spacing.md },
  });

export default InputBox;
