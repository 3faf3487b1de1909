import BottomSheet from './BottomSheet';
import OptionList from './OptionList';

const OptionSheet = ({
  options,
  value,
  onChange,
  onClose,
  isSearchable = false,
  ...sheetProps
}) => {
  const handleSelect = (optionValue) => {
    onClose();
    onChange(optionValue);
  };

  return (
    <BottomSheet onClose={onClose} isScrollable={!isSearchable} {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        onSelect={handleSelect}
        isSearchable={isSearchable}
      />
    </BottomSheet>
  );
};

export default OptionSheet;
