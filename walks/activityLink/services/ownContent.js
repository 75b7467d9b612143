/** True if the walker has added something to the walk that the activity service does not hold. */
export const hasOwnContent = (walk, walkAscents) =>
  walk.notes !== '' ||
  walk.photoBlobIds.length > 0 ||
  walkAscents.some((ascent) => ascent.notes !== '');

/** The walk's name, or '' if that is the one that the service gave it. */
export const getOwnName = (walk, activityImport) =>
  walk.name === activityImport.name ? '' : walk.name;
