import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

// iOS has no trait for a tab, so VoiceOver would read one as plain text.
const getPlatformRole = (role) => (Platform.OS === 'ios' && role === 'tab' ? 'button' : role);

const Touchable = ({ role = 'button', label, disabled, style, ...pressableProps }) => {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role={getPlatformRole(role)}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});

export default Touchable;
