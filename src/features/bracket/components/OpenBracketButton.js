import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { isTableFormat } from '../rounds';

/** A link to the Bracket screen, named after what that screen displays for `format`. */
const OpenBracketButton = ({ format, ...buttonProps }) => {
  const { t } = useTranslation();

  return isTableFormat(format) ? (
    <Button icon="table" label={t('bracket.summary.openStandings')} {...buttonProps} />
  ) : (
    <Button icon="tournament" label={t('bracket.summary.openBracket')} {...buttonProps} />
  );
};

export default OpenBracketButton;
