import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../basics/layout';
import Text from '../basics/Text';

/** Measures the available width for `renderChart(width)` and exposes the chart as one image. */
const ChartFrame = ({ label, axisLabels = [], height, renderChart, style }) => {
  const [width, setWidth] = useState(0);

  return (
    <Stack accessible role="img" aria-label={label} gap="xs" style={style}>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.plot, { height }]}
      >
        {width > 0 && renderChart(width)}
      </View>
      <Row justify="space-between">
        {axisLabels.map((axisLabel, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {axisLabel}
          </Text>
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
});

export default ChartFrame;
