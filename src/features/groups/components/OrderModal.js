import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, DiscardDialog, Icon, IconButton, Row } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';
import { moveItem } from '../groupRows';
import DragList from './DragList';
import MemberRow from './MemberRow';

/**
 * A sheet, open while mounted, that orders `competitors` by dragging or with arrow buttons.
 * `onSave` receives their entry IDs, best first. The first `advanceCount` rows are marked.
 */
const OrderModal = ({
  title,
  subtitle,
  competitors,
  advanceCount = 0,
  isSaving,
  onSave,
  onClose,
}) => {
  const { t } = useTranslation();
  const [members, setMembers] = useState(competitors);
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isChanged = members.some(({ entryId }, index) => entryId !== competitors[index]?.entryId);
  const rows = members.map((member, index) => ({ key: member.entryId, member, index }));
  const moveRow = (fromIndex, toIndex) => setMembers(moveItem(members, fromIndex, toIndex));

  const renderRow = ({ member, index }) => {
    const name = getDisplayName(member, t);

    return (
      <MemberRow member={member} seed={index + 1} isDraggable>
        {index < advanceCount && <Icon name="check-circle" color="success" />}
        <Row gap="xs">
          <IconButton
            icon="arrow-up"
            label={t('groups.order.moveUp', { name })}
            disabled={index === 0}
            onPress={() => moveRow(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('groups.order.moveDown', { name })}
            disabled={index === members.length - 1}
            onPress={() => moveRow(index, index + 1)}
          />
        </Row>
      </MemberRow>
    );
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      isScrollable={false}
      title={title}
      subtitle={subtitle}
      onClose={() => (isChanged ? setIsConfirmingDiscard(true) : setIsVisible(false))}
      onHidden={onClose}
      footer={
        <Button
          label={t('groups.order.save')}
          isLoading={isSaving}
          onPress={() => onSave(members.map(({ entryId }) => entryId))}
        />
      }
    >
      <DragList
        items={rows}
        renderRow={renderRow}
        onDrop={(dragged, target) => moveRow(dragged.index, target.index)}
      />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onConfirm={() => setIsVisible(false)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
};

export default OrderModal;
