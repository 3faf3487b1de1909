import { StyleSheet } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { useStyles, useTheme } from '../../theme';
import ChartFrame from './ChartFrame';

/** The height in dp of the margin above the plot and the labels below it. */
const VERTICAL_MARGIN = 36;
const LABEL_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.68;

const BarChart = ({ bars, label, height = 150, style }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const maxValue = Math.max(...bars.map((bar) => bar.value), 1);

  const renderChart = (width) => {
    const slotWidth = width / bars.length;
    const gapWidth = slotWidth * (1 - BAR_WIDTH_RATIO);

    return (
      <GiftedBarChart
        data={bars.map((bar) => ({
          value: bar.value,
          label: bar.label,
          frontColor: bar.value === maxValue ? colors.brand : colors.chartBar,
        }))}
        width={width}
        height={height - VERTICAL_MARGIN}
        maxValue={maxValue}
        barWidth={slotWidth - gapWidth}
        spacing={gapWidth}
        initialSpacing={gapWidth / 2}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        xAxisColor={colors.border}
        xAxisLabelTextStyle={styles.axisLabel}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        hideRules
        hideYAxisText
        disableScroll
        disablePress
      />
    );
  };

  return <ChartFrame label={label} height={height} renderChart={renderChart} style={style} />;
};

const createStyles = ({ colors, typography }) =>
  StyleSheet.create({
    axisLabel: {
      ...typography.micro,
      width: LABEL_WIDTH,
      maxWidth: LABEL_WIDTH,
      alignSelf: 'center',
      color: colors.textSecondary,
    },
  });

export default BarChart;
