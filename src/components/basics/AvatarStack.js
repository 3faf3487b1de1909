import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Avatar from './Avatar';

const AvatarStack = ({ people, size = 32, maxCount = 4, style }) => (
  <View style={[styles.stack, style]}>
    {people.slice(0, maxCount).map((person, index) => (
      <Avatar
        key={index}
        name={person.displayName}
        avatarUrl={person.avatarUrl}
        size={size}
        ringColor="card"
        style={index > 0 && styles.overlapping}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  overlapping: { marginLeft: -spacing.sm },
});

export default AvatarStack;
