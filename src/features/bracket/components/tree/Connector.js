import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useStyles } from '../../../../theme';

export const CONNECTOR_WIDTH = 24;
const LINE_WIDTH = 2;

/** An elbow line across the gap between two columns, from `startY` on the left to `endY` on the right. */
export const Connector = memo(({ startY, endY, isHighlighted }) => {
  const styles = useStyles(createStyles);
  const lineStyle = [styles.line, isHighlighted && styles.highlighted];
  const top = Math.min(startY, endY);

  return (
    <>
      <View style={[lineStyle, styles.start, { top: startY }]} />
      <View
        style={[lineStyle, styles.vertical, { top, height: Math.abs(endY - startY) + LINE_WIDTH }]}
      />
      <View style={[lineStyle, styles.end, { top: endY }]} />
    </>
  );
});

/** A line across the gutter at the `edge` 'left' or 'right', toward a round that is off screen. */
export const EdgeConnector = memo(({ edge, top, isHighlighted }) => {
  const styles = useStyles(createStyles);

  return <View style={[styles.line, isHighlighted && styles.highlighted, styles[edge], { top }]} />;
});

const createStyles = ({ colors }) =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      width: CONNECTOR_WIDTH / 2,
      height: LINE_WIDTH,
      marginTop: -LINE_WIDTH / 2,
      backgroundColor: colors.connector,
    },
    highlighted: { zIndex: 1, backgroundColor: colors.brand },
    start: { left: 0 },
    vertical: { left: (CONNECTOR_WIDTH - LINE_WIDTH) / 2, width: LINE_WIDTH },
    end: { right: 0 },
    left: { left: 0, width: spacing.gutter },
    right: { right: 0, width: spacing.gutter },
  });
