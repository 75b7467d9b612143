export const MIN_ZOOM = 3;
export const MAX_ZOOM = 17;

/** Packs take over from the overview here. */
export const PACK_MIN_ZOOM = 8;

/** The overview's relief is too rough to walk by, so it has faded out by this zoom. */
export const OVERVIEW_RELIEF_END_ZOOM = 9;

/** From here, land with no pack is hatched and its download is offered. */
export const PLACEHOLDER_MIN_ZOOM = 8.5;
