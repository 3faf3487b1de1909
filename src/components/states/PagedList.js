import { useCallback, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import Button from '../basics/Button';
import { BottomClearanceContext } from '../screen/BottomClearanceContext';
import ScrollBody from '../screen/ScrollBody';
import { useRefreshControl } from '../screen/useRefreshControl';
import { getVisibleData } from './getVisibleData';
import QueryState from './QueryState';
import SkeletonList from './SkeletonList';
import Spinner from './Spinner';

const getPageItems = (data) => (data.pages ? data.pages.flatMap((page) => page.items) : data.items);

const getItemId = (item) => item.id;

const NextPageStatus = ({ query }) => {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return <Spinner />;
  }
  return (
    Boolean(query.isFetchNextPageError) && (
      <Button
        variant="text"
        icon="refresh"
        label={t('common.actions.retry')}
        onPress={() => query.fetchNextPage()}
      />
    )
  );
};

/** A list for the result of an infinite query (`data.pages`) or a plain one (`data.items`). */
const PagedList = ({
  query,
  getItems = getPageItems,
  skeleton = <SkeletonList />,
  empty,
  header,
  gap = 'md',
  keepsPreviousData = false,
  onRefresh = query.refetch,
  ...listProps
}) => {
  const bottomClearance = useContext(BottomClearanceContext);
  const refreshControl = useRefreshControl(onRefresh);
  const data = getVisibleData(query, keepsPreviousData);
  const items = useMemo(() => (data ? getItems(data) : []), [data, getItems]);
  const renderSeparator = useCallback(() => <View style={{ height: spacing[gap] }} />, [gap]);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  if (items.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh} contentStyle={styles.placeholder}>
        {header}
        <QueryState query={query} skeleton={skeleton} keepsPreviousData={keepsPreviousData}>
          {() => empty}
        </QueryState>
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      ItemSeparatorComponent={renderSeparator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomClearance + spacing.xxl }}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  placeholder: { gap: spacing.md },
});

export default PagedList;
