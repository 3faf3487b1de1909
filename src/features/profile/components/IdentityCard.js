import { useTranslation } from 'react-i18next';

import { Avatar, Card, Fill, Row, Stack, StatusBadge, Text } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';

const AVATAR_SIZE = 64;

/** `user.games` is null when the user hides them from the viewer. */
const IdentityCard = ({ user, action }) => {
  const { t } = useTranslation();
  const name = getDisplayName(user, t);

  return (
    <Card>
      <Stack>
        <Row gap="md">
          <Avatar
            name={user.isDeleted ? undefined : name}
            avatarUrl={user.avatarUrl}
            size={AVATAR_SIZE}
          />
          <Fill>
            <Stack gap="xs">
              <Text variant="heading">{name}</Text>
              {user.titleCode && (
                <Row>
                  <StatusBadge
                    tone="brand"
                    icon="crown"
                    label={t(`stats.badges.${user.titleCode}`)}
                  />
                </Row>
              )}
            </Stack>
          </Fill>
          {action}
        </Row>
        {user.games?.length > 0 && (
          <Row gap="xs" wrap>
            {user.games.map((game) => (
              <StatusBadge key={game} tone="neutral" icon="gamepad-variant" label={game} />
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
};

export default IdentityCard;
