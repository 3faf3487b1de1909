import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '../../../components';
import { includeOption } from '../../events/catalog';
import useCatalog from '../../events/useCatalog';
import RankFields from './RankFields';

const ConditionFields = () => {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { regionOptions, platformOptions } = useCatalog();
  const [platform, region] = useWatch({ name: ['conditions.platform', 'conditions.region'] });
  const anyOption = { value: null, label: t('events.any') };

  return (
    <>
      <FormChoice
        control={control}
        name="conditions.platform"
        label={t('events.platform')}
        options={[anyOption, ...includeOption(platformOptions, platform)]}
      />
      <FormChoice
        control={control}
        name="conditions.region"
        variant="select"
        icon="earth"
        label={t('events.region')}
        options={[anyOption, ...includeOption(regionOptions, region)]}
      />
      <RankFields />
    </>
  );
};

export default ConditionFields;
