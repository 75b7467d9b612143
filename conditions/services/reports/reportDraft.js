import * as v from 'valibot';
import { isAbusiveText } from './abusiveText';
import { CATEGORY_LABELS, MAX_NOTE_LENGTH } from './collections';

const MAX_PHOTO_BYTES = 1_000_000;

const isInBritainOrIreland = ({ lat, lon }) => lat >= 49 && lat <= 61 && lon >= -14 && lon <= 2;

// firestore.rules enforces the same limits.
const draftSchema = v.object({
  photo: v.pipe(
    v.custom((bytes) => bytes?.length > 0, 'Add a photo, so that others can judge for themselves.'),
    v.maxLength(MAX_PHOTO_BYTES, 'That photo is too large. Try another.'),
  ),
  category: v.picklist(Object.keys(CATEGORY_LABELS), 'Choose what you found.'),
  note: v.pipe(
    v.string(),
    v.maxLength(
      MAX_NOTE_LENGTH,
      ({ input }) => `Use at most ${MAX_NOTE_LENGTH} characters. You have ${input.length}.`,
    ),
    v.check((note) => !isAbusiveText(note), 'Reword your note without language that may offend.'),
  ),
  point: v.pipe(
    v.object({ lat: v.number(), lon: v.number() }, 'Put the pin where you found it.'),
    v.check(isInBritainOrIreland, 'Move the pin to somewhere in Britain or Ireland.'),
  ),
});

/** A message for each invalid field of `{ photo, category, note, point }`. */
export function getDraftErrors(draft) {
  const { issues = [] } = v.safeParse(draftSchema, draft, { abortPipeEarly: true });
  return Object.fromEntries(issues.map((issue) => [issue.path[0].key, issue.message]));
}
