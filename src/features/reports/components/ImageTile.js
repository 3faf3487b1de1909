import { Image, StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';

/** A square that shows the image at `uri` under its `children`. */
const ImageTile = ({ uri, children }) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.tile}>
      {Boolean(uri) && (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
};

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    tile: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderRadius: radii.md,
      backgroundColor: colors.inset,
    },
  });

export default ImageTile;
