import { useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';

// Stream sites refuse to load in an iframe, so this only names the page.
const WebViewStandIn = ({ url, onLoadEnd, style }) => {
  const onLoadEndRef = useRef(onLoadEnd);
  useEffect(() => {
    onLoadEndRef.current?.();
  }, [url]);

  return (
    <View testID="web-view" style={[styles.page, style]}>
      <Text allowFontScaling={false} style={styles.url}>
        {url}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: '#15171A',
  },
  url: { color: '#FFFFFF', fontFamily: 'Outfit-Medium', textAlign: 'center' },
});

export default WebViewStandIn;
