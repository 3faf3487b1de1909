import { StyleSheet } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { MAX_BAR_FONT_SCALE, useTheme } from '../../theme';
import Text from '../basics/Text';
import ChartFrame from './ChartFrame';

const HEIGHT = 150;
/** The height in dp of the margin above the plot and the labels below it. */
const VERTICAL_MARGIN = 36;
const LABEL_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.68;

const BarChart = ({ bars, label, style }) => {
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map((bar) => bar.value), 1);

  const renderAxisLabel = (bar) => (
    <Text
      variant="micro"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.axisLabel}
    >
      {bar.label}
    </Text>
  );

  const renderChart = (width) => {
    const slotWidth = width / bars.length;
    const gapWidth = slotWidth * (1 - BAR_WIDTH_RATIO);

    return (
      <GiftedBarChart
        data={bars.map((bar) => ({
          value: bar.value,
          labelComponent: () => renderAxisLabel(bar),
          frontColor: bar.value === maxValue ? colors.brand : colors.chartBar,
        }))}
        width={width}
        height={HEIGHT - VERTICAL_MARGIN}
        maxValue={maxValue}
        barWidth={slotWidth - gapWidth}
        spacing={gapWidth}
        initialSpacing={gapWidth / 2}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        xAxisColor={colors.border}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        hideRules
        hideYAxisText
        disableScroll
        disablePress
      />
    );
  };

  return <ChartFrame label={label} height={HEIGHT} renderChart={renderChart} style={style} />;
};

const styles = StyleSheet.create({
  axisLabel: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, alignSelf: 'center' },
});

export default BarChart;
