import { useState } from 'react';

import useAction from '../../../api/useAction';
import { ConfirmDialog, ListRow } from '../../../components';
import ClearedMatchList from './ClearedMatchList';

const CONFIRMATION_REQUIRED = 'confirmation_required';

/**
 * A row that runs a mutation after a confirmation. When the server names matches that the
 * mutation would clear, the dialog lists them and the next confirmation accepts that list.
 */
const ConfirmedActionRow = ({ useMutation, args, onDone, message, confirmLabel, ...rowProps }) => {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [clearing, setClearing] = useState(null);
  const [runAction, { isLoading }] = useAction(useMutation, {
    handledCodes: [CONFIRMATION_REQUIRED],
  });

  const openDialog = () => {
    setClearing(null);
    setIsDialogVisible(true);
  };

  const handleConfirm = async () => {
    const body = { ...args.body, clearMatchIds: clearing?.clearMatchIds };
    const { error } = await runAction({ ...args, body });
    if (!error) {
      setIsDialogVisible(false);
      onDone();
    } else if (error.code === CONFIRMATION_REQUIRED) {
      setClearing(error);
    }
  };

  return (
    <>
      <ListRow {...rowProps} onPress={openDialog} />
      <ConfirmDialog
        {...rowProps}
        isVisible={isDialogVisible}
        message={message}
        confirmLabel={confirmLabel}
        isLoading={isLoading}
        onConfirm={handleConfirm}
        onClose={() => setIsDialogVisible(false)}
      >
        {clearing && <ClearedMatchList clearMatches={clearing.clearMatches} />}
      </ConfirmDialog>
    </>
  );
};

export default ConfirmedActionRow;
