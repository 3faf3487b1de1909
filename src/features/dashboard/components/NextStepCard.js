import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useShareEvent from '../../events/useShareEvent';
import describeNextStep from '../describeNextStep';
import ProgressCard from './ProgressCard';

const NextStepCard = ({ event, dashboard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareEvent } = useShareEvent(event);
  const { routeName, params, progress, count } = describeNextStep(event, dashboard);

  const openStep = () => (routeName ? navigation.navigate(routeName, params) : shareEvent());

  return (
    <ProgressCard
      title={t(`dashboard.steps.${dashboard.nextStep}.title`)}
      caption={t(`dashboard.steps.${dashboard.nextStep}.caption`, { ...progress, total: count })}
      progress={progress}
      isHighlighted
      onPress={openStep}
    />
  );
};

export default NextStepCard;
