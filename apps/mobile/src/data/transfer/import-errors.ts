import { UserFacingError } from '@spinetick/core';

/** The file is truncated, foreign or inconsistent. `message` names the cause for the user. */
export class InvalidExportError extends UserFacingError {}

/** The file's `formatVersion` is higher than this app can read. */
export class NewerExportError extends UserFacingError {
  constructor() {
    super('This file comes from a newer version of Spinetick. Update the app to import it.');
  }
}
