import { getHillList } from '../../hills/services/hillTable';
import { getActiveListIds } from '../../hills/services/nextHill';
import { routes } from '../../routes/services/collections';

export const HILL_SUGGESTIONS = [
  { icon: 'information-circle-outline', question: 'Tell me about it' },
  { icon: 'checkmark-circle-outline', question: 'When did I climb it?' },
  { icon: 'navigate-outline', question: 'What have I got left near it?' },
  { icon: 'partly-sunny-outline', question: 'What’s the forecast tomorrow?' },
  { icon: 'moon-outline', question: 'When does it get dark there?' },
  { icon: 'map-outline', question: 'Which map is it on?' },
];

/** Questions that this walker's own data can answer. */
export function listSuggestions({ database, progress }) {
  const list = getHillList(getActiveListIds({ database, progress })[0]);
  const hasAscents = progress.getBaggedHillCount() > 0;
  return [
    { icon: 'list-outline', question: `How many ${list.name} have I got left?` },
    { icon: 'flag-outline', question: 'What should I climb next?' },
    hasAscents && { icon: 'calendar-outline', question: 'How many hills did I do last month?' },
    hasAscents && { icon: 'trophy-outline', question: 'What was my best year?' },
    !hasAscents && { icon: 'triangle-outline', question: 'Is the Cobbler a Munro?' },
    !hasAscents && { icon: 'podium-outline', question: 'Top 5 highest hills in Wales' },
    database.list(routes).length > 0 && {
      icon: 'trail-sign-outline',
      question: 'Which saved route is shortest?',
    },
    { icon: 'moon-outline', question: 'How much daylight is left here?' },
  ].filter(Boolean);
}
