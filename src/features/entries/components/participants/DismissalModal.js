import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { ConfirmDialog, Text, useToast } from '../../../../components';
import { isEventActive } from '../../../events/eventRules';
import { useCreateBlockMutation, useUpdateEntryMutation } from '../../api';
import { isEntryOpen } from '../../entryRules';
import { getEntrantName } from '../../labels';

const ICONS = { remove: 'account-remove-outline', block: 'cancel' };

/** Confirms a `kind` of 'remove' or 'block'. Blocking also removes an open entry. */
const DismissalModal = ({ kind, event, entry, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [createBlock, { isLoading: isBlocking }] = useAction(useCreateBlockMutation);
  const [updateEntry, { isLoading: isRemoving }] = useAction(useUpdateEntryMutation);
  const name = getEntrantName(entry);
  const removesEntry = isEntryOpen(entry) && isEventActive(event);
  const isCompeting = event.isGenerated && entry.status === 'approved';

  const dismissEntrant = async () => {
    const blockResult =
      kind === 'block' ? await createBlock({ body: { blockedUserId: entry.userId } }) : {};
    const { error } =
      removesEntry && !blockResult.error
        ? await updateEntry({ entryId: entry.id, body: { status: 'removed' } })
        : blockResult;
    if (!error) {
      onClose();
      showToast(t(`entries.dismissals.${kind}.done`, { name }));
    }
  };

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon={ICONS[kind]}
      title={t(`entries.dismissals.${kind}.title`, { name })}
      message={t(`entries.dismissals.${kind}.message`)}
      confirmLabel={t(`entries.actions.${kind}`)}
      isDestructive
      isLoading={isBlocking || isRemoving}
      onConfirm={dismissEntrant}
      onClose={onClose}
    >
      {removesEntry && (isCompeting || kind === 'block') && (
        <Text variant="label" align="center">
          {t(isCompeting ? 'entries.dismissals.competing' : 'entries.dismissals.alsoRemoved')}
        </Text>
      )}
    </ConfirmDialog>
  );
};

export default DismissalModal;
