import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomClearanceContext,
  Fill,
  IconButton,
  Row,
  StatusBadge,
  Text,
} from '../../../components';
import { spacing, useStyles } from '../../../theme';
import { getDisplayName } from '../../../utils/displayName';
import { listGroupRows } from '../groupRows';
import { getSectionName } from '../names';
import DragList from './DragList';
import MemberRow from './MemberRow';

/** `onMove(entryId, {groupId, index})` handles a drop; `onOpenMenu(row)` opens the "Move to" menu. */
const GroupList = ({ groups, kind, isEditable, onMove, onOpenMenu }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bottomClearance = useContext(BottomClearanceContext);
  const rows = useMemo(() => listGroupRows(groups), [groups]);

  const renderHeader = ({ group, memberCount }) => {
    const name = getSectionName(group, kind, t);

    return (
      <Row
        accessible
        role="heading"
        aria-label={t('groups.sectionDescription', { name, count: memberCount })}
        style={[styles.header, memberCount === 0 && styles.last]}
      >
        <Fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
        </Fill>
        <StatusBadge
          icon="account"
          tone={group ? 'brand' : 'warning'}
          label={String(memberCount)}
        />
      </Row>
    );
  };

  const renderMember = (row) => (
    <MemberRow
      member={row.member}
      seed={row.group && kind === 'group' ? row.index + 1 : undefined}
      isDraggable={isEditable}
      style={[styles.member, row.index === row.memberCount - 1 && styles.last]}
    >
      {isEditable && row.member.isCheckedIn && (
        <StatusBadge tone="success" label={t('groups.checkedIn')} />
      )}
      {isEditable && (
        <IconButton
          icon="swap-vertical"
          variant="plain"
          label={t('groups.move.open', { name: getDisplayName(row.member, t) })}
          onPress={() => onOpenMenu(row)}
        />
      )}
    </MemberRow>
  );

  return (
    <DragList
      items={rows}
      renderRow={(row) => (row.member ? renderMember(row) : renderHeader(row))}
      getItemType={(row) => (row.member ? 'member' : 'header')}
      isEnabled={isEditable}
      canDrag={(row) => Boolean(row.member)}
      onDrop={(dragged, target) =>
        onMove(dragged.key, { groupId: target.group?.id ?? null, index: target.index })
      }
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottomClearance + spacing.lg,
      }}
    />
  );
};

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    header: {
      flexGrow: 1,
      marginTop: spacing.md,
      paddingHorizontal: spacing.md,
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderTopLeftRadius: radii.md,
      borderTopRightRadius: radii.md,
      backgroundColor: colors.inset,
    },
    member: {
      borderWidth: sizes.border,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    last: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
  });

export default GroupList;
