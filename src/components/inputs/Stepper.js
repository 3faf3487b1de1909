import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../theme';
import IconButton from '../basics/IconButton';
import { Row } from '../basics/layout';
import { parseInteger } from './parseInteger';

/** `label` names the value for screen readers and is not displayed. */
const Stepper = ({ label, value, onChange, min = 0, max = 999, step = 1, style }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // Holds text below `min`, such as '' or the first digit of 12, while it is typed.
  const [partialText, setPartialText] = useState(null);

  const changeValue = (nextValue) => {
    setPartialText(null);
    onChange(Math.min(Math.max(nextValue, min), max));
  };

  const handleChangeText = (text) => {
    const typedValue = parseInteger(text);
    changeValue(typedValue ?? min);
    if (typedValue === null || typedValue < min) {
      setPartialText(String(typedValue ?? ''));
    }
  };

  return (
    <Row gap="xxs" style={style}>
      <IconButton
        icon="minus"
        label={t('components.decrease', { name: label })}
        disabled={value <= min}
        onPress={() => changeValue(value - step)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        value={partialText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setPartialText(null)}
        style={styles.input}
      />
      <IconButton
        icon="plus"
        label={t('components.increase', { name: label })}
        disabled={value >= max}
        onPress={() => changeValue(value + step)}
      />
    </Row>
  );
};

const createStyles = ({ colors, sizes, typography }) =>
  StyleSheet.create({
    input: {
      width: 52,
      minHeight: sizes.touchTarget,
      padding: 0,
      fontFamily: typography.display.fontFamily,
      fontSize: typography.title.fontSize,
      textAlign: 'center',
      color: colors.text,
    },
  });

export default Stepper;
