import Text from './Text';

const SectionLabel = (props) => (
  <Text role="heading" variant="overline" color="textSecondary" {...props} />
);

export default SectionLabel;
