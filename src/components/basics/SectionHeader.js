import Button from './Button';
import { Fill, Row } from './layout';
import Text from './Text';

const SectionHeader = ({ title, actionLabel, onAction, style }) => (
  <Row style={style}>
    <Fill>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
    </Fill>
    {Boolean(actionLabel) && <Button variant="text" label={actionLabel} onPress={onAction} />}
  </Row>
);

export default SectionHeader;
