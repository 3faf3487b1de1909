import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, Fill, IconButton, Screen, Spinner } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import useOpenUrl from '../../../services/useOpenUrl';
import { getHttpsHost } from '../urls';

const StreamScreen = ({ route }) => {
  const { t } = useTranslation();
  const { WebView } = useServices().components;
  const insets = useSafeAreaInsets();
  const openUrl = useOpenUrl();
  const { url } = route.params ?? {};
  const host = getHttpsHost(url);
  const [status, setStatus] = useState('loading');
  const hasFailed = status === 'failed' || !host;

  // The web view reports the end of loading after an error too.
  const handleLoadEnd = () => setStatus((current) => (current === 'failed' ? current : 'loaded'));

  return (
    <Screen
      leading="close"
      title={t('events.stream.title')}
      subtitle={host}
      actions={
        host && (
          <IconButton
            icon="open-in-new"
            label={t('events.stream.openOutside')}
            onPress={() => openUrl(url)}
          />
        )
      }
    >
      {hasFailed ? (
        <EmptyState
          icon="television-off"
          title={t('events.stream.failedTitle')}
          message={t('events.stream.failedMessage')}
          actionIcon="refresh"
          actionLabel={host && t('common.actions.retry')}
          onAction={() => setStatus('loading')}
        />
      ) : (
        <Fill style={{ marginBottom: insets.bottom }}>
          <WebView
            url={url}
            onLoadEnd={handleLoadEnd}
            onError={() => setStatus('failed')}
            style={styles.webView}
          />
          {status === 'loading' && (
            <View style={[StyleSheet.absoluteFill, styles.spinner]}>
              <Spinner />
            </View>
          )}
        </Fill>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  webView: { flex: 1 },
  spinner: { justifyContent: 'center', pointerEvents: 'none' },
});

export default StreamScreen;
