/**
 * react-native-web has no system font size: it reports a `fontScale` of 1 and ignores the props
 * that limit scaling. This module adds a phone's behavior to its Text, TextInput and Dimensions.
 */
import { createContext, useContext, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const MIN_FITTED_FONT_SIZE = 4;

/** The settings that a nested Text inherits. */
const TextSettingsContext = createContext({
  allowFontScaling: true,
  maxFontSizeMultiplier: Infinity,
  fontSize: 14,
});

function useTextSettings(props) {
  const inherited = useContext(TextSettingsContext);
  const style = StyleSheet.flatten(props.style) ?? {};
  return {
    allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
    // A multiplier of 0 means no limit.
    maxFontSizeMultiplier:
      (props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier) || Infinity,
    fontSize: style.fontSize ?? inherited.fontSize,
    lineHeight: style.lineHeight ?? inherited.lineHeight,
  };
}

function getScaledStyle(settings, fontScale) {
  const { allowFontScaling, maxFontSizeMultiplier, fontSize, lineHeight } = settings;
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  return { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

function shrinkToFit(element, maxFontSize) {
  for (let fontSize = maxFontSize; fontSize >= MIN_FITTED_FONT_SIZE; fontSize -= 1) {
    element.style.fontSize = `${fontSize}px`;
    if (
      element.scrollWidth <= element.clientWidth &&
      element.scrollHeight <= element.clientHeight
    ) {
      return;
    }
  }
}

function scaleComponent(Component, fontScale) {
  const renderUnscaled = Component.render;

  Component.render = function ScaledText(props, forwardedRef) {
    const elementRef = useRef(null);
    const settings = useTextSettings(props);
    const style = getScaledStyle(settings, fontScale);

    useImperativeHandle(forwardedRef, () => elementRef.current, []);
    useLayoutEffect(() => {
      if (props.adjustsFontSizeToFit) {
        shrinkToFit(elementRef.current, style.fontSize);
      }
    });

    return (
      <TextSettingsContext value={settings}>
        {renderUnscaled({ ...props, style: [props.style, style] }, elementRef)}
      </TextSettingsContext>
    );
  };
}

/** Must be called once, before the first render. */
export function simulateFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  // A resize replaces the object. This listener precedes those of the app.
  Dimensions.addEventListener('change', reportFontScale);

  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);
}
