import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

/** Resolves to the selected date, or to null when the dialog is dismissed. */
const openDialog = (mode, value, props) =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      timeZoneName: props.timeZone,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });

// Android has no combined dialog: 'datetime' is a date dialog, then a time dialog.
const selectValue = async (props) => {
  if (props.mode !== 'datetime') {
    return openDialog(props.mode, props.value, props);
  }
  const date = await openDialog('date', props.value, props);
  return date && openDialog('time', date, props);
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
