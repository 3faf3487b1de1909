import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { Banner } from '../../../../components';
import OrderModal from '../../../groups/components/OrderModal';
import { useResolveQualificationTieMutation } from '../../api';

/** Announces a tie that blocks the playoff, and lets an organizer order the tied competitors. */
const QualificationTie = ({ bracket, canManage }) => {
  const { t } = useTranslation();
  const { entryIds, slotCount } = bracket.progress.qualificationTie;
  const [isOpen, setIsOpen] = useState(false);
  const [resolveTie, { isLoading }] = useAction(useResolveQualificationTieMutation, {
    successMessage: t('bracket.tie.done'),
  });

  const saveOrder = async (orderedEntryIds) => {
    const body = { groupId: bracket.groupId, entryIds: orderedEntryIds };
    const { error } = await resolveTie({ eventId: bracket.eventId, body });
    setIsOpen(Boolean(error));
  };

  return (
    <>
      <Banner
        icon="scale-balance"
        message={t(canManage ? 'bracket.tie.organizerMessage' : 'bracket.tie.viewerMessage')}
        actionLabel={canManage && t('bracket.tie.action')}
        onAction={() => setIsOpen(true)}
      />
      {isOpen && (
        <OrderModal
          title={t('bracket.tie.title')}
          subtitle={t('bracket.tie.subtitle', { count: slotCount })}
          competitors={bracket.competitors.filter(({ entryId }) => entryIds.includes(entryId))}
          advanceCount={slotCount}
          isSaving={isLoading}
          onSave={saveOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default QualificationTie;
