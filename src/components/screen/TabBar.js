import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import TabBarItem from './TabBarItem';

/** The `tabBar` of a bottom tab navigator. It reads the options `title` and `tabBarIconName`. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles(createStyles);

  const selectTab = (route, isActive) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          label={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.tabBarIconName}
          isActive={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
};

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderTopWidth: sizes.border,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
  });

export default TabBar;
