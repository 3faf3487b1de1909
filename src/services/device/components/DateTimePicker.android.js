import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

/** Resolves to the selected date, or to null when the dialog is dismissed or fails to open. */
const openDialog = (mode, value, props) =>
  new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: props.minimumDate,
      timeZoneName: props.timeZone,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });

// Android has no combined dialog: 'datetime' is a date dialog, then a time dialog.
const selectValue = async (props) => {
  const date = await openDialog('date', props.value, props);
  return date && props.mode === 'datetime' ? openDialog('time', date, props) : date;
};

const DateTimePicker = (props) => {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  useEffect(() => {
    selectValue(propsRef.current).then((date) =>
      date ? propsRef.current.onConfirm(date) : propsRef.current.onCancel(),
    );
  }, []);
  return null;
};

export default DateTimePicker;
