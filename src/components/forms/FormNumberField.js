import { useController } from 'react-hook-form';
import { parseInteger } from '../inputs/parseInteger';
import TextField from '../inputs/TextField';

/** The form value is a non-negative integer, or null while the field is empty. */
const FormNumberField = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <TextField
      ref={field.ref}
      inputMode="numeric"
      maxLength={9}
      value={String(field.value ?? '')}
      onChangeText={(text) => field.onChange(parseInteger(text))}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormNumberField;
