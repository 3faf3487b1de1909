import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../../api/formRules';
import useAction from '../../../../api/useAction';
import { BottomSheet, Button, FormChoice } from '../../../../components';
import { useUpdateAccountMutation } from '../../../auth/api';
import useCurrentUser from '../../../auth/useCurrentUser';
import { includeOption } from '../../../events/catalog';
import useCatalog from '../../../events/useCatalog';

const REQUIRED_RULES = createFieldRules({}, { required: true });

const MissingValueFields = ({ control, missingFields: { rank, region, platform } }) => {
  const { t } = useTranslation();
  const { regionOptions, platformOptions } = useCatalog();

  return (
    <>
      {rank && (
        <FormChoice
          control={control}
          name="rank"
          rules={REQUIRED_RULES}
          label={t('entries.profileValues.rank', { gameTitle: rank.parameters.gameTitle })}
          options={rank.parameters.ranks.map((value) => ({ value, label: value }))}
        />
      )}
      {region && (
        <FormChoice
          control={control}
          name="region"
          rules={REQUIRED_RULES}
          label={t('entries.profileValues.region')}
          options={includeOption(regionOptions, region.parameters.region)}
        />
      )}
      {platform && (
        <FormChoice
          control={control}
          name="platforms"
          rules={REQUIRED_RULES}
          isMultiple
          label={t('entries.profileValues.platforms')}
          options={includeOption(platformOptions, platform.parameters.platform)}
        />
      )}
    </>
  );
};

/** Saves the values in `missingFields` (of a `profile_values_required` error) to the account. */
const ProfileValuesModal = ({ isVisible, missingFields, isApplying, onSaved, onClose }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { control, handleSubmit } = useForm({ shouldUnregister: true });
  const [updateAccount, { isLoading }] = useAction(useUpdateAccountMutation);

  const saveValues = async ({ rank, region, platforms }) => {
    const ranks = rank && { ...user.ranks, [missingFields.rank.parameters.gameTitle]: rank };
    const { error } = await updateAccount({ body: { ranks, region, platforms } });
    if (!error) {
      await onSaved();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('entries.profileValues.title')}
      subtitle={t('entries.profileValues.subtitle')}
      footer={
        <Button
          label={t('entries.profileValues.action')}
          isLoading={isLoading || isApplying}
          onPress={handleSubmit(saveValues)}
        />
      }
    >
      <MissingValueFields control={control} missingFields={missingFields} />
    </BottomSheet>
  );
};

export default ProfileValuesModal;
