import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, TextField } from '../../../components';

/** Edits an array of strings. The server drops the rows that are left blank. */
const TextListField = ({ name, constraint, getLabel, addLabel, ...inputProps }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [addedIndex, setAddedIndex] = useState(null);
  const texts = field.value;

  const addRow = () => {
    setAddedIndex(texts.length);
    field.onChange([...texts, '']);
  };

  const changeRow = (rowIndex, newText) =>
    field.onChange(texts.map((text, index) => (index === rowIndex ? newText : text)));

  const removeRow = (rowIndex) => field.onChange(texts.filter((text, index) => index !== rowIndex));

  return (
    <>
      {texts.map((text, index) => (
        <TextField
          key={index}
          label={getLabel(index)}
          value={text}
          maxLength={constraint.items.maxLength}
          autoFocus={index === addedIndex}
          error={fieldState.error?.[index]?.message}
          onChangeText={(newText) => changeRow(index, newText)}
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              label={t('components.removeItem', { name: getLabel(index) })}
              onPress={() => removeRow(index)}
            />
          }
          {...inputProps}
        />
      ))}
      {texts.length < constraint.maxItems && (
        <Button variant="secondary" size="small" icon="plus" label={addLabel} onPress={addRow} />
      )}
    </>
  );
};

export default TextListField;
