import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

/** Creates a CodeScanner that reports each value that `scans` emits. */
export const createCodeScannerStandIn = (scans) => {
  const CodeScannerStandIn = ({ isActive, onScan, style }) => {
    useEffect(() => (isActive ? scans.subscribe(onScan) : undefined), [isActive, onScan]);
    return <View testID="code-scanner" style={[styles.camera, style]} />;
  };
  return CodeScannerStandIn;
};

const styles = StyleSheet.create({ camera: { backgroundColor: '#15171A' } });
