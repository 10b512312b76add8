import { useState } from 'react';

interface Draft<Fields> {
  values: Fields;
  setValues: (values: Fields) => void;
  /** The props that tie a `Field` to one of the values. */
  field: (name: keyof Fields & string) => {
    name: string;
    value: string;
    onChange: (value: string) => void;
  };
}

export function useDraft<Fields extends Record<keyof Fields, string>>(
  initial: Fields,
): Draft<Fields> {
  const [values, setValues] = useState(initial);
  return {
    values,
    setValues,
    field: (name) => ({
      name,
      value: values[name],
      onChange: (value) => setValues((typed) => ({ ...typed, [name]: value })),
    }),
  };
}
