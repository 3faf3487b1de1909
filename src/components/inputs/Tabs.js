import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

const Tabs = ({ options, value, onChange, label, style }) => {
  const styles = useStyles(createStyles);

  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.tab}
        >
          <Text
            variant="label"
            color={option.value === value ? 'text' : 'textSecondary'}
            align="center"
          >
            {option.label}
          </Text>
          {option.value === value && <View style={styles.indicator} />}
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    tabs: {
      flexDirection: 'row',
      borderBottomWidth: sizes.border,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget + spacing.xxs,
      paddingHorizontal: spacing.xs,
    },
    indicator: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      left: 0,
      height: 3,
      backgroundColor: colors.brand,
    },
  });

export default Tabs;
