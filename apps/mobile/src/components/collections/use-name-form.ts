import { getUserMessage } from '@spinetick/core';
import { useState } from 'react';

import type { TextFieldProps } from '@/components/ui/text-field';

interface NameForm {
  fieldProps: TextFieldProps;
  submitName: () => Promise<void>;
}

/** Holds a collection name while it is typed. A rejection of `saveName` becomes the field's error. */
export function useNameForm(
  initialName: string,
  saveName: (name: string) => Promise<void>,
): NameForm {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();

  function submitName(): Promise<void> {
    return saveName(name).catch((cause: unknown) => {
      setError(getUserMessage(cause, 'The collection couldn’t be saved.'));
    });
  }

  function changeName(text: string): void {
    setName(text);
    setError(undefined);
  }

  return {
    submitName,
    fieldProps: {
      label: 'Collection name',
      placeholder: 'Silver Age keys, Attic box…',
      value: name,
      error,
      onChangeText: changeName,
      onSubmitEditing: submitName,
      enterKeyHint: 'done',
      autoFocus: true,
    },
  };
}
