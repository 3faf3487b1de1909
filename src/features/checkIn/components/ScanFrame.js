import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, useTheme } from '../../../theme';

const FRAME_SIZE = 250;
const CORNER_PATH = [
  'M3 48V23A20 20 0 0 1 23 3H48',
  'M202 3H227A20 20 0 0 1 247 23V48',
  'M247 202V227A20 20 0 0 1 227 247H202',
  'M48 247H23A20 20 0 0 1 3 227V202',
].join('');

/** Corner marks in the theme colour `color`. The square shrinks on a short screen. */
const ScanFrame = ({ color }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME_SIZE} ${FRAME_SIZE}`}>
          <Path
            d={CORNER_PATH}
            fill="none"
            stroke={colors[color]}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.lg },
  frame: { flexShrink: 1, width: FRAME_SIZE, height: FRAME_SIZE },
});

export default ScanFrame;
