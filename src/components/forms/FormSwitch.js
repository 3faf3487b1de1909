import { useController } from 'react-hook-form';
import FieldFrame from '../inputs/FieldFrame';
import SwitchRow from '../inputs/SwitchRow';

const FormSwitch = ({ control, name, rules, ...rowProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <FieldFrame error={fieldState.error?.message}>
      <SwitchRow value={field.value} onValueChange={field.onChange} {...rowProps} />
    </FieldFrame>
  );
};

export default FormSwitch;
