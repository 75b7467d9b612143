import { UserFacingError } from '../errors';

export const createDamageError = (cause) =>
  new UserFacingError('This file is damaged or cut short. Export it again.', { cause });

export const createFormatError = () =>
  new UserFacingError('This is not a GPX, TCX, FIT or KML file.');
