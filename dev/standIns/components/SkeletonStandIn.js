import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

// Follows react-native-skeleton-placeholder, which reads the element tree
// without rendering it: only `style` counts, and each leaf becomes a shape.
const renderShapes = (children, backgroundColor, inheritedRadius) =>
  Children.map(children, (element) => {
    if (!element) {
      return null;
    }
    const { style, children: descendants } = element.props;
    if (element.type === Fragment) {
      return renderShapes(descendants, backgroundColor, inheritedRadius);
    }
    const borderRadius = StyleSheet.flatten(style)?.borderRadius ?? inheritedRadius;
    return descendants ? (
      <View style={[style, styles.container, { borderRadius }]}>
        {renderShapes(descendants, backgroundColor, borderRadius)}
      </View>
    ) : (
      <View style={[style, { backgroundColor, borderRadius }]} />
    );
  });

const SkeletonStandIn = ({ backgroundColor, borderRadius, children }) => (
  <View testID="skeleton">{renderShapes(children, backgroundColor, borderRadius)}</View>
);

const styles = StyleSheet.create({
  container: { backgroundColor: 'transparent' },
});

export default SkeletonStandIn;
