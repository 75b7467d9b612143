import * as v from 'valibot';
import { defineCollection } from '../../common/storage/defineCollection';

export const MAX_QUESTION_LENGTH = 500;

const citationSchema = v.object({
  type: v.string(),
  id: v.string(),
  label: v.string(),
  params: v.optional(v.record(v.string(), v.unknown())),
});

/**
 * Hidden from other accounts on the phone, and never synced or backed up.
 * @typedef {object} GuideMessage
 * @property {string} id
 * @property {number} createdAt
 * @property {string} question
 * @property {'answer'|'missing'|'clarify'|'decline'} kind
 * @property {string} answer
 * @property {boolean} isEmergency
 * @property {string[]} notes
 * @property {string[]} choices
 * @property {import('./answers/replies').Citation[]} citations
 */
export const guideMessages = defineCollection({
  name: 'guideMessages',
  scope: 'local',
  fields: {
    createdAt: v.number(),
    question: v.string(),
    kind: v.picklist(['answer', 'missing', 'clarify', 'decline']),
    answer: v.string(),
    isEmergency: v.boolean(),
    notes: v.array(v.string()),
    choices: v.array(v.string()),
    citations: v.array(citationSchema),
  },
});
