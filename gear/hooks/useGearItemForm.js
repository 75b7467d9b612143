import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { UserFacingError } from '../../common/errors';
import useFormatters from '../../common/hooks/useFormatters';
import { getEnteredWeight, parseQuantity, parseWeight } from '../services/amounts';
import { getHeading, moveToHeading } from '../services/categories';
import { MAX_TEXT_LENGTHS } from '../services/collections';

function toFormValues(item) {
  const { digits, unit } = getEnteredWeight(item);
  const { name, description, url, price, isWorn, isConsumable } = item;
  return {
    name,
    description,
    url,
    price,
    isWorn,
    isConsumable,
    weight: digits === '0' ? '' : `${digits} ${unit}`,
    quantity: String(item.quantity),
    heading: getHeading(item),
  };
}

function parseName(text) {
  if (!text.trim()) {
    throw new UserFacingError('Give the item a name.');
  }
  return text.trim();
}

/** `validate` returns `item` with the edits, or shows each field's error and returns null. */
export default function useGearItemForm({ item }) {
  const { units } = useFormatters();
  const [initialValues] = useState(() => toFormValues(item));
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});

  const setError = (key, message) => setErrors((current) => ({ ...current, [key]: message }));

  function setValue(key, value) {
    setValues((current) => ({ ...current, [key]: value }));
    setError(key, null);
  }

  function parseField(key, parseText) {
    try {
      return parseText(values[key]);
    } catch (error) {
      setError(key, error.message);
      return null;
    }
  }

  function validate() {
    const name = parseField('name', parseName);
    const weight = parseField('weight', (text) => parseWeight(text, units.weight));
    const quantity = parseField('quantity', parseQuantity);
    if ([name, weight, quantity].includes(null)) {
      return null;
    }
    return {
      ...moveToHeading(item, values.heading),
      ...weight,
      name,
      quantity,
      isWorn: values.isWorn,
      isConsumable: values.isConsumable,
      description: values.description.trim(),
      url: values.url.trim(),
      price: values.price.trim(),
    };
  }

  return {
    values,
    setValue,
    validate,
    hasChanges: !isEqual(values, initialValues),
    getInputProps: (key) => ({
      value: values[key],
      error: errors[key],
      maxLength: MAX_TEXT_LENGTHS[key],
      onChangeText: (text) => setValue(key, text),
    }),
  };
}
