/** Returns props that make the space bar run `onPress`. Phones do that for every control already. */
export function getSpaceKeyProps(_onPress: () => void): object {
  return {};
}
