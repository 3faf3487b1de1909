import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Button, Spinner } from '../../../components';
import { sizes, spacing } from '../../../theme';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const getRowKey = (row) => row.key;

const getRowType = (row) => (row.isOwn ? 'own' : 'other');

/** Shows `rows` from the bottom up and loads older pages of `query` near the top. */
const MessageList = ({ query, rows, renderRow }) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const lastRow = rows[rows.length - 1];
  const sendingKey = lastRow.message.status === 'sending' ? lastRow.key : null;

  useEffect(() => {
    if (sendingKey) {
      listRef.current.scrollToEnd({ animated: true });
    }
  }, [sendingKey]);

  const loadOlderMessages = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  const olderMessagesControl = query.hasNextPage ? (
    <View style={styles.olderMessages}>
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <Button variant="text" label={t('messages.chat.loadOlder')} onPress={loadOlderMessages} />
      )}
    </View>
  ) : null;

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={loadOlderMessages}
      onStartReachedThreshold={1}
      ListHeaderComponent={olderMessagesControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  olderMessages: { height: sizes.button + spacing.lg, justifyContent: 'center' },
});

export default MessageList;
