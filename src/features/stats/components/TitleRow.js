import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { ListGroup, OptionRow } from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import { useSelectTitleMutation } from '../api';

/** Selects the title on the user's profile. It renders nothing until a title is earned. */
const TitleRow = ({ badges }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [selectTitle] = useAction(useSelectTitleMutation);
  const titleOptions = badges
    .filter((badge) => badge.grantsTitle && badge.earnedAt)
    .map(({ code }) => ({ value: code, label: t(`stats.badges.${code}`) }));

  return (
    titleOptions.length > 0 && (
      <ListGroup>
        <OptionRow
          icon="crown-outline"
          title={t('stats.achievements.titleLabel')}
          options={[{ value: null, label: t('stats.achievements.noTitle') }, ...titleOptions]}
          value={user.titleCode}
          onChange={(titleCode) => selectTitle({ body: { titleCode } })}
        />
      </ListGroup>
    )
  );
};

export default TitleRow;
