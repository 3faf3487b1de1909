import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import { Row } from './layout';

/** `currentStep` starts at 1. */
const StepProgress = ({ stepCount, currentStep, label, style }) => {
  const styles = useStyles(createStyles);

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      style={style}
    >
      {Array.from({ length: stepCount }, (element, index) => (
        <View key={index} style={[styles.step, index < currentStep && styles.reached]} />
      ))}
    </Row>
  );
};

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    step: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
    reached: { backgroundColor: colors.brand },
  });

export default StepProgress;
