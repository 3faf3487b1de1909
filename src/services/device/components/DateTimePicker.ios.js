import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button } from '../../../components';

const DateTimePicker = ({
  mode,
  value,
  minimumDate,
  timeZone,
  language,
  colorScheme,
  title,
  confirmLabel,
  onConfirm,
  onCancel,
}) => {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={confirmLabel} onPress={() => onConfirm(selectedDate)} />}
    >
      <NativeDateTimePicker
        mode={mode}
        display="inline"
        value={selectedDate}
        minimumDate={minimumDate}
        timeZoneName={timeZone}
        locale={language}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export default DateTimePicker;
