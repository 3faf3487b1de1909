import { useFormContext } from 'react-hook-form';

/** Returns a function that sets several fields of the form, as the user's own changes. */
const useSetValues = () => {
  const { setValue } = useFormContext();
  return (values) =>
    Object.entries(values).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
};

export default useSetValues;
