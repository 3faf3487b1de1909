import { useState } from 'react';
import OptionSheet from '../overlays/OptionSheet';
import PickerField from './PickerField';

const SelectField = ({ label, options, value, onChange, onOpen, isSearchable, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = () => {
    onOpen?.();
    setIsOpen(true);
  };

  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={openSheet}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        isSearchable={isSearchable}
      />
    </>
  );
};

export default SelectField;
