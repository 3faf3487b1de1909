import { Card, Fill, Icon, ProgressBar, Row, Stack, Text } from '../../../components';

/** `progress` is `{value, max}`, or undefined for a card without a bar. */
const ProgressCard = ({ title, caption, progress, ...cardProps }) => (
  <Card label={`${title}. ${caption}`} {...cardProps}>
    <Row>
      <Fill>
        <Stack gap="sm">
          <Row wrap justify="space-between" gap="xxs">
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </Row>
          {progress && <ProgressBar label={caption} {...progress} />}
        </Stack>
      </Fill>
      <Icon name="chevron-right" color="textSecondary" />
    </Row>
  </Card>
);

export default ProgressCard;
