import type { KeyboardEvent } from 'react';

/** react-native-web handles the space bar on buttons, but not on checkboxes, radios or tabs. */
export function getSpaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || event.currentTarget instanceof HTMLButtonElement) return;
      event.preventDefault();
      onPress();
    },
  };
}
