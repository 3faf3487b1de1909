import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';
import { useCenteredSelection } from './useCenteredSelection';

/** The tabs share the width, and scroll when their labels need more. */
const Tabs = ({ options, value, onChange, label, style }) => {
  const styles = useStyles(createStyles);
  const { scrollProps, selectedRef } = useCenteredSelection(value);

  return (
    <ScrollView
      {...scrollProps}
      alwaysBounceHorizontal={false}
      style={[styles.scroll, style]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            ref={option.value === value ? selectedRef : undefined}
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
    </ScrollView>
  );
};

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    scroll: { flexGrow: 0, flexShrink: 0 },
    content: { flexGrow: 1 },
    tabs: {
      flexGrow: 1,
      flexDirection: 'row',
      borderBottomWidth: sizes.border,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
    },
    tab: {
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget + spacing.xxs,
      paddingHorizontal: spacing.sm,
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
