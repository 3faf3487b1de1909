import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  ConfirmDialog,
  IconButton,
  QueryState,
  Screen,
  SkeletonList,
} from '../../../components';
import { isTableFormat } from '../../bracket/rounds';
import useEventRole from '../../events/useEventRole';
import useLiveEvent from '../../events/useLiveEvent';
import GenerateModal from '../components/GenerateModal';
import GroupList from '../components/GroupList';
import GroupsStatus from '../components/GroupsStatus';
import MoveModal from '../components/MoveModal';
import NoGroupsState from '../components/NoGroupsState';
import SplitModal from '../components/SplitModal';
import { getGroupKind } from '../names';
import useGroupChanges from '../useGroupChanges';
import useLiveGroups from '../useLiveGroups';

const GroupsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const eventQuery = useLiveEvent(eventId);
  const event = eventQuery.currentData;
  const query = useLiveGroups(eventId);
  const groups = query.currentData;
  const { canManage } = useEventRole(event);
  const kind = getGroupKind(event);
  const { moveMember, removeGroups, dialogProps } = useGroupChanges(eventId, groups, kind);
  const [openModal, setOpenModal] = useState(null);
  const [menuRow, setMenuRow] = useState(null);
  const hasGroups = groups?.items.length > 0;
  const isEditable = canManage && groups?.hasResults === false;
  const refetchAll = () => [eventQuery, query].forEach(({ refetch }) => refetch());
  const closeModal = () => setOpenModal(null);
  const openSplitModal = () => setOpenModal('split');
  const openBracket = () => navigation.navigate('Bracket', { eventId }, { pop: true });

  const renderFooter = () => {
    if (groups?.isGenerated) {
      const labelKey = isTableFormat(event?.format)
        ? 'bracket.summary.openStandings'
        : 'bracket.summary.openBracket';
      return <Button label={t(labelKey)} onPress={openBracket} />;
    }
    return (
      isEditable &&
      kind === 'group' && (
        <Button
          variant={hasGroups ? 'primary' : 'secondary'}
          label={t(
            hasGroups ? `groups.generate.actions.${event.format}` : 'groups.generate.withoutGroups',
          )}
          onPress={() => setOpenModal('generate')}
        />
      )
    );
  };

  const renderGroups = () => (
    <>
      {hasGroups ? (
        <GroupList
          groups={groups}
          kind={kind}
          isEditable={isEditable}
          onMove={moveMember}
          onOpenMenu={setMenuRow}
        />
      ) : (
        <NoGroupsState
          eventId={eventId}
          groups={groups}
          kind={kind}
          isEditable={isEditable}
          onSplit={openSplitModal}
        />
      )}
      <ActionSheet
        isVisible={openModal === 'menu'}
        title={t(`groups.${kind}.title`)}
        actions={[
          { icon: 'call-split', label: t('groups.split.again'), onPress: openSplitModal },
          {
            icon: 'delete-outline',
            label: t(`groups.${kind}.remove`),
            isDestructive: true,
            onPress: removeGroups,
          },
        ]}
        onClose={closeModal}
      />
      <SplitModal
        eventId={eventId}
        groups={groups}
        kind={kind}
        isVisible={openModal === 'split'}
        onClose={closeModal}
      />
      <MoveModal
        row={menuRow}
        groups={groups}
        kind={kind}
        onMove={moveMember}
        onClose={() => setMenuRow(null)}
      />
      {kind === 'group' && (
        <GenerateModal
          event={event}
          isVisible={openModal === 'generate'}
          onClose={closeModal}
          onGenerated={openBracket}
        />
      )}
      <ConfirmDialog {...dialogProps} />
    </>
  );

  const skeleton = <SkeletonList variant="block" count={3} height={200} isPadded />;

  return (
    <Screen
      title={t(`groups.${kind}.title`)}
      subtitle={event?.title}
      actions={
        isEditable &&
        hasGroups && (
          <IconButton
            icon="dots-horizontal"
            label={t('common.actions.more')}
            onPress={() => setOpenModal('menu')}
          />
        )
      }
      toolbar={canManage && hasGroups && <GroupsStatus groups={groups} />}
      footer={renderFooter()}
    >
      <QueryState query={eventQuery} skeleton={skeleton} onRetry={refetchAll}>
        {() => (
          <QueryState query={query} skeleton={skeleton}>
            {renderGroups}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
};

export default GroupsScreen;
