import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  ConfirmDialog,
  IconButton,
  Screen,
  SkeletonList,
} from '../../../components';
import EventQueryState from '../../bracket/components/EventQueryState';
import OpenBracketButton from '../../bracket/components/OpenBracketButton';
import useEventRole from '../../events/useEventRole';
import useLiveEvent from '../../events/useLiveEvent';
import GenerateModal from '../components/GenerateModal';
import GroupList from '../components/GroupList';
import GroupsStatus from '../components/GroupsStatus';
import MoveModal from '../components/MoveModal';
import NoGroupsState from '../components/NoGroupsState';
import SplitModal from '../components/SplitModal';
import { hasEnoughUnits } from '../groupRows';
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
  const closeModal = () => setOpenModal(null);
  const openSplitModal = () => setOpenModal('split');
  const openBracket = () => navigation.navigate('Bracket', { eventId }, { pop: true });

  const renderFooter = () => {
    if (groups?.isGenerated) {
      return <OpenBracketButton format={event?.format} onPress={openBracket} />;
    }
    return (
      isEditable &&
      hasEnoughUnits(groups) &&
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
      <EventQueryState eventQuery={eventQuery} query={query} skeleton={<SkeletonList isPadded />}>
        {renderGroups}
      </EventQueryState>
    </Screen>
  );
};

export default GroupsScreen;
