import { useController } from 'react-hook-form';
import ChipGroup from '../inputs/ChipGroup';
import ChoiceCards from '../inputs/ChoiceCards';
import FieldFrame from '../inputs/FieldFrame';
import SegmentedControl from '../inputs/SegmentedControl';
import SelectField from '../inputs/SelectField';

const INLINE_CONTROLS = {
  chips: ChipGroup,
  segmented: SegmentedControl,
  cards: ChoiceCards,
};

const FormChoice = ({ control, name, rules, variant = 'chips', label, hint, ...choiceProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  const error = fieldState.error?.message;
  const controlProps = { label, value: field.value, onChange: field.onChange, ...choiceProps };

  if (variant === 'select') {
    return <SelectField error={error} hint={hint} {...controlProps} />;
  }
  const InlineControl = INLINE_CONTROLS[variant];
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <InlineControl role="radiogroup" {...controlProps} />
    </FieldFrame>
  );
};

export default FormChoice;
