// Who may use a way, a gate, a car park or an area, by its OpenStreetMap tags.
import { crossesBorder } from '../source/extracts.mjs';

const PERMITTED = ['yes', 'public', 'designated', 'permissive', 'official'];
const UNSTATED = [undefined, 'unknown'];
const FORBIDDEN = ['no', 'private', 'customers', 'residents', 'military', 'permit', 'use_sidepath'];
const RIGHT_OF_WAY = /public_footpath|public_bridleway|byway|core_path/;
const CAR_BARRIER = /bollard|block|stile|kissing_gate|cycle_barrier|jersey_barrier|log|debris/;
const WALL_OPENING = /gate|stile|entrance|gap|cattle_grid/;
const PRIVATE_PARKING_KIND = /garage|carport|shed/;
// Many car parks have no access tag, and only the name says whom they are for.
const PRIVATE_PARKING_NAME = new RegExp(
  `\\b(${[
    'private|only|permit|staff|employee|resident|guest|customer|patron|member|club',
    'hotel|inn|arms|pub|restaurant|hostel|yha|bunkhouse|camping|campsite',
    'school|college|university|hospital|surgery|clinic|rescue',
    'aldi|asda|booths|lidl|morrison|sainsbury|supervalu|tesco',
  ].join('|')})s?\\b`,
  'i',
);

/** Scotland's access rights cover fields too. A region on its border takes the stricter rules. */
export const hasRightToRoam = (region) => region.country === 'Scotland' && !crossesBorder(region);

export const isClosedToWalkers = ({ foot, access }) =>
  FORBIDDEN.includes(foot) || (FORBIDDEN.includes(access) && !PERMITTED.includes(foot));

export const hasStatedFootAccess = ({ foot, designation }) =>
  PERMITTED.includes(foot) || (RIGHT_OF_WAY.test(designation) && !FORBIDDEN.includes(foot));

export function isPrivateWay(tags) {
  const isPrivateDriveway = tags.service === 'driveway' && !PERMITTED.includes(tags.access);
  return !hasStatedFootAccess(tags) && (isClosedToWalkers(tags) || isPrivateDriveway);
}

export const blocksWalkers = (tags) =>
  Boolean(tags.barrier) &&
  !hasStatedFootAccess(tags) &&
  (isClosedToWalkers(tags) || tags.locked === 'yes');

export const isWallOpening = (tags) => WALL_OPENING.test(tags.barrier) && !blocksWalkers(tags);

const getCarAccess = (tags) => tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;

export const hasStatedCarAccess = (tags) => PERMITTED.includes(getCarAccess(tags));

export const isClosedToCars = (tags) =>
  ![...PERMITTED, ...UNSTATED, 'destination'].includes(getCarAccess(tags));

export const blocksCars = (tags) =>
  Boolean(tags.barrier) &&
  !hasStatedCarAccess(tags) &&
  (isClosedToCars(tags) || tags.locked === 'yes' || CAR_BARRIER.test(tags.barrier));

export function isPublicCarPark(tags) {
  if (tags.amenity !== 'parking') {
    return false;
  }
  const seemsPrivate =
    PRIVATE_PARKING_KIND.test(tags.parking) || PRIVATE_PARKING_NAME.test(tags.name);
  return UNSTATED.includes(getCarAccess(tags)) ? !seemsPrivate : hasStatedCarAccess(tags);
}
