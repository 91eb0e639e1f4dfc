import { MAX_COLLECTION_NAME_LENGTH } from '../schemas/collection';

/** Returns the key on which collection names are unique. It ignores case and repeated spaces. */
export function getCollectionNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns `name`, followed by the lowest number that keeps it out of `takenNameKeys`. */
export function createUniqueName(name: string, takenNameKeys: ReadonlySet<string>): string {
  let uniqueName = name;
  for (let number = 2; takenNameKeys.has(getCollectionNameKey(uniqueName)); number += 1) {
    const suffix = ` ${number}`;
    uniqueName = name.slice(0, MAX_COLLECTION_NAME_LENGTH - suffix.length).trimEnd() + suffix;
  }
  return uniqueName;
}
