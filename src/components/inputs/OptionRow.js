import { useState } from 'react';
import ListRow from '../basics/ListRow';
import OptionSheet from '../overlays/OptionSheet';

/** A list row that displays the selected option and opens the others in a sheet. */
const OptionRow = ({ icon, title, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default OptionRow;
