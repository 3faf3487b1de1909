import { StyleSheet } from 'react-native';

import { Card, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import ResultRows from './ResultRows';

/** One of the two results of a conflict. `caption` names its author. */
const AuthoredResult = ({ caption, time, ...rowProps }) => (
  <Card style={styles.result}>
    <Stack gap="sm">
      <Text variant="captionStrong" color="textSecondary">
        {joinDetails([caption, time && formatTime(time)])}
      </Text>
      <ResultRows {...rowProps} />
    </Stack>
  </Card>
);

const styles = StyleSheet.create({ result: { padding: spacing.md } });

export default AuthoredResult;
