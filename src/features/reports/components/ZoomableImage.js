import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '../../../components';
import { useStyles } from '../../../theme';

const MAX_SCALE = 6;
const SCALE_STEP = 2;

/** Zooms by pinch or by its buttons, and pans by drag. */
const ZoomableImage = ({ uri, label }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const getClampedOffset = () => {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    const maxX = frame.get().width * overflowRatio;
    const maxY = frame.get().height * overflowRatio;
    return { x: clamp(offset.get().x, -maxX, maxX), y: clamp(offset.get().y, -maxY, maxY) };
  };
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const panGesture = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y } = getClampedOffset();
      offset.set({ x: x + changeX, y: y + changeY });
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = getClampedOffset();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  const multiplyScale = (factor) =>
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View style={styles.fill}>
          <Animated.Image
            accessible
            aria-label={label}
            accessibilityIgnoresInvertColors
            source={{ uri }}
            resizeMode="contain"
            style={[styles.fill, zoomStyle]}
          />
        </View>
      </GestureDetector>
      <Row style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('reports.evidence.zoomOut')}
          onPress={() => multiplyScale(1 / SCALE_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('reports.evidence.zoomIn')}
          onPress={() => multiplyScale(SCALE_STEP)}
        />
      </Row>
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.black },
    fill: { flex: 1 },
    buttons: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  });

export default ZoomableImage;
