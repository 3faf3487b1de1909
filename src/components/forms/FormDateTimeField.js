import { useController } from 'react-hook-form';
import DateTimeField from '../inputs/DateTimeField';

const FormDateTimeField = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormDateTimeField;
