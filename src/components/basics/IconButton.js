import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import { formatBadgeCount } from '../../utils/text';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICON_COLORS = {
  default: 'text',
  primary: 'onBrand',
  plain: 'textSecondary',
  cover: 'onCover',
};

const IconButton = ({ icon, variant = 'default', badgeCount = 0, style, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  const appearance = touchableProps.disabled && variant === 'primary' ? 'default' : variant;

  return (
    <Touchable style={[styles.button, styles[appearance], style]} {...touchableProps}>
      <Icon name={icon} size={22} color={ICON_COLORS[appearance]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionStrong"
            color="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {formatBadgeCount(badgeCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
    },
    default: { backgroundColor: colors.inset },
    primary: { backgroundColor: colors.brand },
    cover: { backgroundColor: colors.coverScrim, borderRadius: radii.pill },
    badge: {
      position: 'absolute',
      top: -spacing.xs,
      right: -spacing.xs,
      minWidth: spacing.xl,
      minHeight: spacing.xl,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
    },
  });

export default IconButton;
