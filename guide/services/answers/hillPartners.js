import { replaceTerms } from '../query/buildQuery';
import { answerHillDistance } from './hillComparisons';
import { answerHillsNear } from './nearbyHills';
import { citeScreen, createAnswer, joinReplies } from './replies';
import { citeRoute, describeRouteFigures, selectRoutes } from './routeSelection';

/** "What can I pair with Beinn Dorain?" and "can I do Tryfan and Glyder Fach in one walk?" */
export async function answerHillPartners(query, sources) {
  const [hill, secondHill] = query.hills;
  const routes = selectRoutes(query, sources);
  const routeLines = routes.map(
    (route) =>
      `Your route ${route.name} crosses ${secondHill ? 'them' : 'it'}: ${describeRouteFigures(route, sources.formatters)}.`,
  );
  const neighbours = secondHill
    ? await answerHillDistance(query, sources)
    : await answerHillsNear(replaceTerms(query, { logged: false }), sources);
  const planning = createAnswer(
    routes.length > 0
      ? routeLines
      : 'The walk finder and the planner give the way between them and its time.',
    {
      citations: [
        ...routes.map(citeRoute),
        { ...citeScreen('walkFinder', `Walks over ${hill.name}`), params: { hillId: hill.id } },
      ],
    },
  );
  return { ...joinReplies([neighbours, planning]), focus: neighbours.focus };
}
