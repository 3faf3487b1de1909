import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { Avatar, Button, EmptyState, ListRow, PagedList, Screen, Text } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { blockList, useDeleteBlockMutation } from '../api';

const BlockRow = ({ block: { blockedUser, createdAt } }) => {
  const { t } = useTranslation();
  const name = blockedUser.displayName;
  const [deleteBlock, { isLoading }] = useAction(useDeleteBlockMutation, {
    successMessage: t('entries.blocks.done', { name }),
  });

  return (
    <ListRow
      title={name}
      subtitle={t('entries.blocks.since', { date: formatShortDate(createdAt) })}
      leading={<Avatar name={name} avatarUrl={blockedUser.avatarUrl} />}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('entries.blocks.action')}
          accessibilityLabel={t('entries.blocks.actionName', { name })}
          isLoading={isLoading}
          onPress={() => deleteBlock({ blockedUserId: blockedUser.id })}
        />
      }
    />
  );
};

const getBlockedUserId = (block) => block.blockedUserId;

const renderRow = ({ item }) => <BlockRow block={item} />;

const BlockedUsersScreen = () => {
  const { t } = useTranslation();
  const list = blockList.useList({});

  return (
    <Screen title={t('entries.blocks.title')}>
      <PagedList
        query={list}
        keyExtractor={getBlockedUserId}
        renderItem={renderRow}
        gap="xxs"
        header={
          list.items.length > 0 && (
            <Text variant="bodySmall" color="textSecondary">
              {t('entries.blocks.explanation')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="shield-check"
            title={t('entries.blocks.emptyTitle')}
            message={t('entries.blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default BlockedUsersScreen;
