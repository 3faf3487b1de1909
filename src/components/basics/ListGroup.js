import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Card from './Card';
import { Divider } from './layout';

const ListGroup = ({ children, style }) => (
  <Card isPadded={false} style={style}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        <View style={styles.row}>{child}</View>
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
});

export default ListGroup;
