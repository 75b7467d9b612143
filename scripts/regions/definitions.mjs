import { UserFacingError } from '../../common/errors';
import { REGION_DEFINITIONS } from '../../map/services/regionDefinitions';

export function getRegionDefinition(regionId) {
  const region = REGION_DEFINITIONS.find(({ id }) => id === regionId);
  if (!region) {
    const knownIds = REGION_DEFINITIONS.map(({ id }) => id).join(', ');
    throw new UserFacingError(`Unknown region "${regionId}". Expected one of: ${knownIds}.`);
  }
  return region;
}
