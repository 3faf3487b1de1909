import { StyleSheet } from 'react-native';

import { Logo, QueryState, Screen, Spinner, Stack } from '../../../components';
import { useGetAccountQuery } from '../api';

/** Shown when the keychain has tokens but no account is stored, as after a reinstall on iOS. */
const AccountLoadingScreen = () => {
  const splash = (
    <Stack align="center" style={styles.splash}>
      <Logo size={80} />
      <Spinner />
    </Stack>
  );

  return (
    <Screen header={null}>
      <QueryState query={useGetAccountQuery()} skeleton={splash}>
        {() => splash}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({ splash: { flex: 1, justifyContent: 'center' } });

export default AccountLoadingScreen;
