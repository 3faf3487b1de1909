import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../../../components';
import { spacing } from '../../../../theme';
import { useBracket } from '../../BracketContext';
import RoundList from './RoundList';
import StandingsList from './StandingsList';

/** A league or Swiss group. A focused match opens the rounds; a focused competitor, the table. */
const TableView = ({ focusedMatchId, focusedEntryId, canManage, onRefresh }) => {
  const { t } = useTranslation();
  const { bracket } = useBracket();
  const [tab, setTab] = useState(focusedMatchId && !focusedEntryId ? 'rounds' : 'table');

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'table', label: t('bracket.table') },
          { value: 'rounds', label: t('bracket.rounds') },
        ]}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'table' ? (
        <StandingsList
          focusedEntryId={focusedEntryId}
          canManage={canManage}
          onRefresh={onRefresh}
        />
      ) : (
        // A newly paired Swiss round changes the key, which selects that round.
        <RoundList
          key={bracket.matches.length}
          focusedMatchId={focusedMatchId}
          onRefresh={onRefresh}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});

export default TableView;
