import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../basics/IconButton';

const BackButton = ({ icon = 'chevron-left', label, onPress, variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={icon}
      variant={variant}
      label={label ?? t('common.actions.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
};

export default BackButton;
