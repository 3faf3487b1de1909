import { useState } from 'react';
import { Keyboard } from 'react-native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { formatDate, formatDateTime } from '../../utils/dates';
import PickerField from './PickerField';

const FORMATTERS = { date: formatDate, datetime: formatDateTime };

const getInitialDate = (value, minimumDate) =>
  value
    ? new Date(value)
    : moment(minimumDate ?? Date.now())
        .add(1, 'hour')
        .startOf('hour')
        .toDate();

/** `value` is an ISO 8601 instant or null, displayed as wall-clock time in `timeZone`. */
const DateTimeField = ({
  label,
  value,
  onChange,
  mode = 'datetime',
  timeZone,
  minimumDate,
  isClearable = false,
  ...fieldProps
}) => {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { DateTimePicker } = useServices().components;
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? FORMATTERS[mode](value, timeZone) : undefined;

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleConfirm = (date) => {
    setIsOpen(false);
    onChange(date.toISOString());
  };

  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'calendar-clock-outline'}
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={getInitialDate(value, minimumDate)}
          minimumDate={minimumDate ? new Date(minimumDate) : undefined}
          timeZone={timeZone}
          language={i18n.language}
          colorScheme={isDark ? 'dark' : 'light'}
          title={label}
          confirmLabel={t('common.actions.done')}
          cancelLabel={t('common.actions.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateTimeField;
