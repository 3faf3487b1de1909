import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useStyles } from '../../theme';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

const INACTIVE_OFFSET = 3;
const LABEL_MIN_WIDTH = 44;
const SPRING = { duration: 350, dampingRatio: 0.55 };

const TabBarItem = ({ label, icon, isActive, onPress }) => {
  const styles = useStyles(createStyles);
  const color = isActive ? 'brandText' : 'textSecondary';
  const iconPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isActive ? 0 : INACTIVE_OFFSET, SPRING) }],
  }));

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      // The label barely scales, so iOS offers it enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <Animated.View style={iconPosition}>
        <Icon name={icon} size={24} color={color} />
      </Animated.View>
      <View style={[styles.indicator, isActive && styles.activeIndicator]} />
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    // Tabs share the width equally, except that a label wider than LABEL_MIN_WIDTH widens its tab.
    item: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: spacing.xxs,
      paddingVertical: spacing.sm,
    },
    label: { minWidth: LABEL_MIN_WIDTH, textAlign: 'center' },
    indicator: { width: 18, height: 3, borderRadius: radii.pill },
    activeIndicator: { backgroundColor: colors.brand },
  });

export default TabBarItem;
