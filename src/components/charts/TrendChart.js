import { LineChart } from 'react-native-gifted-charts';
import { spacing, useTheme } from '../../theme';
import ChartFrame from './ChartFrame';

/** gifted-charts adds this margin in dp above the plot. */
const TOP_MARGIN = 10;

const TrendChart = ({ values, labels, label, height = 110, style }) => {
  const { colors } = useTheme();
  // A line needs two points, so a single value is drawn as a rise from zero.
  const points = values.length > 1 ? values : [0, values[0] ?? 0];

  const renderChart = (width) => (
    <LineChart
      areaChart
      data={points.map((value) => ({ value }))}
      width={width}
      height={height - TOP_MARGIN - spacing.xs}
      maxValue={Math.max(...points, 1)}
      spacing={width / (points.length - 1)}
      initialSpacing={0}
      endSpacing={0}
      thickness={2.5}
      color={colors.gold}
      startFillColor={colors.brand}
      endFillColor={colors.brand}
      startOpacity={0.35}
      endOpacity={0}
      yAxisLabelWidth={0}
      xAxisThickness={0}
      yAxisThickness={0}
      hideDataPoints
      hideRules
      hideYAxisText
      disableScroll
    />
  );

  return (
    <ChartFrame
      label={label}
      axisLabels={labels}
      height={height}
      renderChart={renderChart}
      style={style}
    />
  );
};

export default TrendChart;
