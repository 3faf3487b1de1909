import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { Row, Stack } from '../basics/layout';
import Text from '../basics/Text';

const getLabelAlignment = (index, labelCount) => {
  if (index === 0) {
    return 'left';
  }
  return index === labelCount - 1 ? 'right' : 'center';
};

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
      <Row gap="xs">
        {axisLabels.map((axisLabel, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            align={getLabelAlignment(index, axisLabels.length)}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.axisLabel}
          >
            {axisLabel}
          </Text>
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  axisLabel: { flex: 1 },
});

export default ChartFrame;
