import { useCallback, useState } from 'react';

/** The subject of a sheet. `item` outlives `isOpen`, so the sheet keeps its text as it closes. */
export const useSelection = () => {
  const [{ item, isOpen }, setSelection] = useState({ item: null, isOpen: false });
  const selectItem = useCallback((value) => setSelection({ item: value, isOpen: true }), []);
  const closeSelection = () => setSelection((selection) => ({ ...selection, isOpen: false }));

  return { item, isOpen, selectItem, closeSelection };
};
