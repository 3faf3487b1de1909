import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import useDownload from '../../../api/useDownload';
import { ActionSheet, ConfirmDialog, IconButton } from '../../../components';
import { useDiscardBracketMutation } from '../../groups/api';
import GenerateModal from '../../groups/components/GenerateModal';
import { hasResult } from '../../scoring/results';
import { useCreateResultsExportMutation } from '../api';

/** The organizer's menu in the header of the Bracket screen. */
const BracketMenu = ({ event, bracket, canManage, onShare }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openModal, setOpenModal] = useState(null);
  const [exportResults] = useDownload(useCreateResultsExportMutation);
  const [discardBracket, { isLoading }] = useAction(useDiscardBracketMutation, {
    successMessage: t('bracket.discard.done'),
  });
  const canRegenerate = canManage && !bracket.matches.some(hasResult);
  const closeModal = () => setOpenModal(null);
  const openScreen = (routeName) => navigation.navigate(routeName, { eventId: event.id });

  const handleDiscard = async () => {
    await discardBracket({ eventId: event.id });
    closeModal();
  };

  const actions = [
    {
      icon: 'play-circle-outline',
      label: t('bracket.menu.matches'),
      onPress: () => openScreen('Matches'),
    },
    { icon: 'share-variant', label: t('common.actions.share'), onPress: onShare },
    {
      icon: 'file-delimited-outline',
      label: t('bracket.menu.export'),
      onPress: () => exportResults({ eventId: event.id }),
    },
    {
      icon: 'account-group-outline',
      label: t('bracket.menu.groups'),
      onPress: () => openScreen('Groups'),
    },
    canRegenerate && {
      icon: 'refresh',
      label: t('bracket.menu.regenerate'),
      onPress: () => setOpenModal('generate'),
    },
    canRegenerate && {
      icon: 'delete-outline',
      label: t('bracket.discard.action'),
      isDestructive: true,
      onPress: () => setOpenModal('discard'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.actions.more')}
        onPress={() => setOpenModal('menu')}
      />
      <ActionSheet
        isVisible={openModal === 'menu'}
        title={event.title}
        actions={actions}
        onClose={closeModal}
      />
      <GenerateModal event={event} isVisible={openModal === 'generate'} onClose={closeModal} />
      <ConfirmDialog
        isVisible={openModal === 'discard'}
        isDestructive
        icon="delete-outline"
        title={t('bracket.discard.title')}
        message={t('bracket.discard.message')}
        confirmLabel={t('bracket.discard.confirm')}
        isLoading={isLoading}
        onConfirm={handleDiscard}
        onClose={closeModal}
      />
    </>
  );
};

export default BracketMenu;
