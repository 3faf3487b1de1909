import Text from './Text';

const NAME_PREFIX = 'Round';
const NAME_SUFFIX = 'call';

const Wordmark = (textProps) => (
  <Text role="heading" variant="display" {...textProps}>
    {NAME_PREFIX}
    <Text variant="display" color="brandText">
      {NAME_SUFFIX}
    </Text>
  </Text>
);

export default Wordmark;
