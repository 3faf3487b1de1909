import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldFrame, Row, Text } from '../../../components';
import { useStyles } from '../../../theme';

export const CODE_LENGTH = 6;

const BOX_INDEXES = [...Array(CODE_LENGTH).keys()];

/** Keeps the digits of typed or pasted text. A code pasted after other digits replaces them. */
const parseCode = (text) => {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return digits.length > CODE_LENGTH + 1
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
};

/** Six boxes under one invisible input, so that paste and autofill work as in any text field. */
const CodeField = ({ value, error, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <FieldFrame error={error}>
      <View>
        <Row aria-hidden>
          {BOX_INDEXES.map((index) => (
            <View
              key={index}
              style={[styles.box, index === activeIndex && styles.active, error && styles.invalid]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code.label')}
          aria-invalid={Boolean(error)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={(text) => onChange(parseCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
};

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 58,
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderRadius: radii.input,
      backgroundColor: colors.inset,
    },
    active: { borderWidth: 2 * sizes.border, borderColor: colors.brand },
    invalid: { borderColor: colors.error },
    // iOS delivers no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: 'transparent' },
  });

export default CodeField;
