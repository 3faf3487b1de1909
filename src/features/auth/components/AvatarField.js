import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Row, Stack } from '../../../components';
import usePickImages from '../../../services/usePickImages';

const AvatarField = ({ control }) => {
  const { t } = useTranslation();
  const pickImages = usePickImages();
  const { field } = useController({ control, name: 'avatar' });
  const displayName = useWatch({ control, name: 'displayName' });

  const pickAvatar = async () => {
    const [image] = await pickImages(1);
    if (image) {
      field.onChange(image);
    }
  };

  return (
    <Stack gap="xs" align="center">
      <Avatar name={displayName} avatarUrl={field.value?.uri} size={96} />
      <Row gap="lg" justify="center" wrap>
        <Button
          variant="text"
          icon="camera-outline"
          label={field.value ? t('auth.profile.changePhoto') : t('auth.profile.addPhoto')}
          onPress={pickAvatar}
        />
        {Boolean(field.value) && (
          <Button
            variant="text"
            label={t('auth.profile.removePhoto')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Stack>
  );
};

export default AvatarField;
