import Text from './Text';

const NAME_PREFIX = 'Round';
const NAME_SUFFIX = 'call';

const Wordmark = ({ variant = 'display', ...textProps }) => (
  <Text role="heading" variant={variant} {...textProps}>
    {NAME_PREFIX}
    <Text variant={variant} color="brandText">
      {NAME_SUFFIX}
    </Text>
  </Text>
);

export default Wordmark;
