import { replaceTerms } from '../query/buildQuery';
import { answerHillDistance } from './hillComparisons';
import { applyDefaultLists } from './hillFilters';
import { answerHillsNear } from './nearbyHills';
import { selectGreatest } from './ranking';
import { citePlanner, createAnswer, joinReplies } from './replies';
import { citeRoute, describeRouteFigures, selectRoutes } from './routeSelection';
import { describeWalk } from './walkFinder';

const MAX_MINUTES = 10 * 60;

/** The saved routes over the hills, or else the shortest loop over them that the walk finder gives. */
async function describeWalks(query, routes, sources) {
  const { hills } = query;
  const pronoun = hills.length > 1 ? 'them' : 'it';
  if (routes.length > 0) {
    return routes.map(
      (route) =>
        `Your route ${route.name} crosses ${pronoun}: ${describeRouteFigures(route, sources.formatters)}.`,
    );
  }
  const { listIds } = applyDefaultLists(query, sources);
  const { walks } = await sources.findWalks({
    hillId: hills[0].id,
    maxMinutes: MAX_MINUTES,
    listIds,
  });
  const [walk] = selectGreatest(
    walks.filter(({ hillIds }) => hills.every(({ id }) => hillIds.includes(id))),
    ({ estMinutes }) => -estMinutes,
    1,
  );
  return walk
    ? describeWalk(walk, query, sources.formatters)
    : `I have no ready-made walk over ${pronoun}. Draw one in the planner for its distance and time.`;
}

/** "What can I pair with Beinn Dorain?" and "can I do Tryfan and Glyder Fach in one walk?" */
export async function answerHillPartners(parsedQuery, sources) {
  // An area only said which hill is meant.
  const query = { ...replaceTerms(parsedQuery, { logged: false }), areas: [] };
  const routes = selectRoutes(query, sources);
  const answerNeighbours = query.hills.length > 1 ? answerHillDistance : answerHillsNear;
  const neighbours = await answerNeighbours(query, sources);
  const walks = createAnswer(await describeWalks(query, routes, sources), {
    citations: [...routes.map(citeRoute), citePlanner(query.hills[0])],
  });
  return { ...joinReplies([neighbours, walks]), focus: neighbours.focus };
}
