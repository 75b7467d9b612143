import { useState } from 'react';
import * as v from 'valibot';

/** Spread `inputProps` on a TextField. `validate` returns the parsed value, or shows why not and returns null. */
export default function useValidatedField({ schema, initialValue = '' }) {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState(null);

  function onChangeText(text) {
    setValue(text);
    setError(null);
  }

  function validate() {
    const result = v.safeParse(schema, value, { abortPipeEarly: true });
    setError(result.success ? null : result.issues[0].message);
    return result.success ? result.output : null;
  }

  return { value, validate, inputProps: { value, error, onChangeText } };
}
