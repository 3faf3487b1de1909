import { StyleSheet, View } from 'react-native';
import { spacing, useStyles } from '../../theme';

export const Stack = ({ gap = 'md', align, style, ...viewProps }) => (
  <View style={[{ gap: spacing[gap], alignItems: align }, style]} {...viewProps} />
);

export const Row = ({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}) => {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrapped,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
      {...viewProps}
    />
  );
};

export const Fill = ({ style, ...viewProps }) => {
  const styles = useStyles(createStyles);

  return <View style={[styles.fill, style]} {...viewProps} />;
};

export const Divider = ({ style }) => {
  const styles = useStyles(createStyles);

  return <View style={[styles.divider, style]} />;
};

const createStyles = ({ colors, sizes }) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    wrapped: { flexWrap: 'wrap' },
    fill: { flex: 1, minWidth: 0 },
    divider: { height: sizes.border, backgroundColor: colors.border },
  });
