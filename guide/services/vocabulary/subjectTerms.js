// Each key names the terms, separated by spaces, that its phrases stand for.

export const HILL_TERMS = {
  hillNoun: 'hill, mountain, peak, summit, top, fell, ben, mount',
  'hillNoun mountainStatus': '(a|an) (proper|real|true|actual|official|) mountain',
  'hillNoun plural': 'hills, mountains, peaks, summits, tops, fells, bens, ticks',
  height: `(stand|stands) at, (make it|makes it|rise|rises) to, reaches, big, how (high|tall|big), height, heights, elevation, altitude, high, tall, size, how high up,
    how (many|much) (feet|metres) (high|tall)`,
  drop: 'drop, prominence, prominent, reascent, re ascent, relative height',
  gridRef: `(os|) grid (reference|references|square|), gridref, ngr, gr, (map|os) reference,
    (6|8|10) (figure|digit|fig) (grid|) (reference|)`,
  coordinates:
    '(gps|) (coordinates|coords|co ordinates), (lat|latitude) (and|) (long|lon|lng|longitude|), longitude, gps',
  mapSheet: `(os|osi|osni|ordnance survey|paper|) (map|maps|sheet|sheets) (number|numbers|), (os|) (landranger|explorer|discovery) (number|),
    os, mapscale`,
  feature: `(how (will|do|would|can) i|) (recognise|recognize|identify|spot) the (top|summit), how (will|do|would) i know (im|i am|when im) (at|on) the (top|summit), (whats|what is) (on|at) the very (top|summit), whats up there, toposcope, monument, (summit|) (feature|marker), marks, marked, marking, trig, trigs, trig (point|points|pillar|pillars), trigpoint, cairn, summit (cairn|shelter),
    (whats|what is|anything|what will i find) (on|at) (the|) (top|summit), a shelter, wind shelter`,
  lists: `(what|which) ticks, (qualify|qualifies|qualified) for, lists, (what|which) (hill|) list, classification, classifications, category, categories, class,
    (kind|sort|type) of hill, status, (count|counts) (towards|for anything), it count for`,
  listNoun: 'list, round, challenge',
  location:
    'locate, what (book|volume), place, places, where, wheres, whereabouts, where abouts, location, position, where (can|do|would|will) i find',
  'location region regions': 'counties, areas, regions, countries, sections, books',
  'location region each': 'by (area|region|book|section|county|country)',
  'location region': `county, area, region, country, section, range, island, council,
    part of the (country|world), (what|which) part, book`,
  otherNames: `(other|another|alternative|gaelic|welsh|irish|english|proper|real|full) (name|names), also (known|called), aka,
    in (gaelic|welsh|irish|english)`,
  about: `what (do|can) you (know|tell me) about, (you can|can you) tell me (on|re), (special|known) about, so special, (tell|tell me|tell us|know|more|tell me more|something|anything|a bit|a little|all) about, info, information, details, facts, describe,
    lowdown, tell me more, (story|craic|crack) with`,
  'count my': 'tally, score',
  namesakes:
    '(hills|mountains|fells|summits|others|other hills) (are|are there|) (called|named), (share|with) the (same|) name, namesakes',
  rank: 'where (does|do) (it|they) (come|rank), pecking order, placed, rank, ranks, ranked, ranking, (what|which) number, number',
  define: `define, definition, explain, criteria, (whats|what is|what exactly is) (a|an), what (makes|counts as|qualifies as|qualifies|defines),
    have to be, need to be, meant by`,
  'drop meaning': '(whats|what is|define|explain) (drop|prominence)',
  meaning: 'mean, means, meaning',
  'hillNoun near nearest here':
    '(what|which) (hill|mountain|fell|summit|top) (am i|are we) (standing|) on, (what|which) (hill|mountain|fell|summit) is this',
  direction: 'direction, bearing, which way is',
};

export const LOG_TERMS = {
  done: `passed, ben up, (set foot|stood) on, did i (get|make), (put|got) in, entered, run up, done, climbed, bagged, ticked, ticked off, logged, summited, summitted, visited, been, been up, been to, walked, hiked,
    went, gone, conquered, ascended, topped, scaled, managed, recorded, covered, reached, stood, gained, achieved, tackled,
    (knocked|crossed|checked|polished) off, (clocked|racked|notched|chalked|totted) (up|), under (my|me|the) belt, in the bag,
    to my name, collected, travelled, tramped, hit, claimed, added, (my|the) (log|logbook|diary), logbook, history`,
  'me done': 'am i (on|at|up to), im (on|at|up to) now, did i (log|record|add)',
  'me done highest': 'how high have i (ever|) (been|climbed|gone|got)',
  remaining: `(does|would|will) (that|this|it) leave, that leaves, (not|havent) got (round|around) to, pending, untouched, unlogged, incomplete, gaps, lacking, left, remaining, remain, remains, outstanding, unbagged, unclimbed, unticked, undone, unvisited, missing, missed,
    yet to, todo, short of, the rest, remainder, to do list`,
  complete: `cleaned up, cleared, wrapped up, complete, completed, completing, completion, compleat, compleated, compleating, compleation, finish, finished,
    finishing, finish off, compleatist, completions`,
  progress: `(furthest|farthest) along with, along with (my|the), whats the damage, (furthest|farthest) (along|on|through), (hows|how is|how are) (my|the) (round|bagging), state of play, faring, headway, how am i (placed|fixed|faring), progress, progressing, (getting|get|coming) (on|along), how (am i|are we|im) doing, where (am i|do i stand) (with|on),
    where am i (at|up to), how far (through|along|into|on), how far am i (through|along|into|on), way through`,
  'progress remaining': `how (far|many) (off|away|short), how far am i off, how (close|near) (am i|are we|to), far off,
    (nearly|almost) (done|there|finished)`,
  percent: 'percent, per cent, proportion, fraction, share',
  milestone: 'milestone, milestones, next (badge|award|achievement)',
  badges:
    'badge, badges, achievement, achievements, award, awards, trophies, medals, earned, unlocked, won, earn',
  rate: 'at the (rate|pace) (im|i am|were) going, if i keep (going|this up), rate, at (this|my|my current|the current|current|my present) (rate|pace), on (track|course), projected, projection',
  new: 'new, fresh, for the first time, first ascents, not (counting|including) repeats',
  distinct: 'different, distinct, unique, separate, individual',
  repeat:
    'repeat, repeats, repeated, reclimb, reclimbed, revisit, revisited, redo, redone, redid, duplicates, (been|gone|went) back (to|up)',
  times:
    'time before (that|), (only|other) time, times, how often, visits, (including|counting|with) repeats',
  'times plural': 'ascents, climbs',
  walk: 'big (day|walk), wander, stroll, plod, session, expedition, walk, hike, outing, trip, day out, hill day, hillwalk, hill walk, trek, day walk, ramble, activity',
  'walk walks plural': 'walks, hikes, outings, trips, hillwalks, hill walks, treks, activities',
  'days plural': 'days, days out, (hill|walking|mountain) days',
  out: '(go|went|been|gone) (out|) (walking|hiking|hillwalking|hill walking|for a walk|for a hike), out, out (walking|hiking), (out|) (on|in|up) the (hill|hills|fells|mountains), (get|got) up to',
  distance:
    'as the crow flies, (in a|) straight line, how far, distance, distances, length, far, apart, how far (apart|away), away',
  ascent: `hilly, how hilly, ascent, climbing, (height|elevation|altitude|vertical) (gain|gained), gain, vertical, vert, uphill, (much|total|of) climb,
    up and down`,
  'most ascent': '(biggest|largest|greatest|most) climb',
  duration: `est, estimated, (should|do|must) (i|we) (allow|budget|set aside), allow, time, hours, minutes, duration, take, takes, taking, timing, timings, (estimated|walking) time, estimate, eta,
    naismith, time on (feet|my feet)`,
  'duration past': 'took',
  'me done first elapsed':
    'how long have (i|we) been (bagging|doing|climbing|walking|hillwalking|at it)',
  howLong: 'how long, long',
  speed: 'pace, speed, how (fast|quick|quickly)',
  streak:
    'streak, streaks, in a row, consecutive, on the (trot|bounce), back to back, unbroken, run of',
  'longestGap logged':
    '(longest|biggest) (gap|break|spell|drought|dry spell|lay off|layoff) (between|without|away from|)',
  'streak day': 'days (running|straight)',
  'streak week': 'weeks (running|straight)',
  'streak month': 'months (running|straight)',
  records: 'record, records, personal (bests|records|record), bests',
  summary:
    'how (active|busy), rundown, run down, highlights, stats, statistics, summary, summarise, summarize, sum up, recap, overview, review, numbers, round up, roundup',
  together: `(on|) the day (i|we) (did|climbed|bagged|went up), (in|on) (the same|one|a single) (walk|round|trip|outing|route), at the same time, what else, else, (on|) the same (day|walk|trip), same day, (along|together) with, together, combine, combined with,
    link, link up, pair, add on, tag on, alongside`,
  other: 'other, others, another',
  undated:
    'undated, (no|without|without a|missing|missing a) (date|dates) (on them|), (dont|doesnt) have (a date|dates)',
  notes: 'note, notes, write, wrote, written, comments',
};

export const PLAN_TERMS = {
  suggest: `point me (at|to|towards), send me, (can|could) be (done|climbed|bagged|walked), (can|could) (i|we) (get|walk|manage|tick off|fit in), (i|we) (can|could) (do|climb|bag), should, suggest, suggestion, suggestions, recommend, recommended, recommendation, recommendations, ideas, idea, pick,
    choose, (shall|will|can|could) (i|we) (do|climb|go|bag|try|tackle), where to, inspire me, options, plan, try, fancy, want, wanna`,
  good: 'sensible, logical, obvious, good, nice, decent, fine',
  'walk multiSummit': '(close|near) together, (close|next) to each other',
  route: 'way up, route, loop, circuit, circular, horseshoe',
  'route plural': 'routes, loops, circuits, rounds, horseshoes',
  saved: 'saved, planned, plotted, save, plans, drawn',
  multiSummit: `with (lots of|a lot of|loads of|plenty of), multi, multiple, several, multisummit, a few, a couple of, a bunch of, as many, as possible, cluster, at once,
    (takes|take|taking) in, picks up, pick up, bags, ticks off, mop up, links, linking`,
  ground:
    'ground, rocky, stony, grassy, terrain, underfoot, surface, ground (type|types), going like, rough going, off path, pathless',
  'ground bog':
    'wet feet, feet wet, bog, bogs, boggy, bogginess, marshy, muddy, mud, squelchy, wet underfoot, peat',
  'ground bog most': 'boggiest, muddiest',
  'ground scree': 'scree',
  'ground heather': 'heather, heathery',
  'ground forestry': 'forest, forestry, woods, woodland, trees',
  path: 'path, paths, footpath, footpaths, track, tracks, trail, trails',
  hazards:
    'hazard, hazards, scrambling, scramble, scrambles, steep, crags, fords, river crossings, exposure, exposed',
  start: 'start, starting, started, (set|setting|head|heading) (off|out), leave, leaving, begin',
  back: '(can|could) (i|we) get (round|down|back|off), back, be down, get down, down, get round, be off, home, make it (back|down|round|off)',
  daylight:
    'daylight, light, day light, (hours|hour) of (daylight|light), daylight hours, day length, how long is the day',
  'daylight sunset': `be off the (hill|mountain|fell), sunset, sundown, sun (set|sets|setting|down), sun (go|goes|going) down, dusk, dark, darkness, nightfall,
    last light, twilight, gloaming, lose the light, light (go|goes|fade|fades)`,
  'daylight sunrise':
    'sunrise, sunup, sun (rise|rises|up), sun (come|comes) up, dawn, first light, daybreak, (get|gets) (light|bright)',
  'daylight sunset beforeDark': `enough (daylight|light|time), (before|by|until|till|til) (it gets|its|the|) (dark|sunset|dusk|nightfall|sundown),
    in (the|) (daylight|light), need a (headtorch|head torch|torch), before the (sun sets|light goes)`,
  gear: `gear, kit, pack, rucksack, backpack, daypack, sack, equipment, (gear|kit|packing|pack) (list|lists), my bag, load, carrying,
    carry, setup`,
  weight:
    'weight, weights, weigh, weighs, weighing, heavy, (base|worn|consumable|consumables) weight, baseweight, consumables',
  'weight heaviest': 'heaviest, heavier, weighs (the|) most',
  'weight lightest': 'lightest, lighter, weighs (the|) least',
  'weight each': '(heaviest|lightest|weight by|weight per|weights by) category',
  item: 'item, items, (piece|bit|bits) of (kit|gear)',
  'weight heaviest item': 'heaviest (thing|things)',
  'weight lightest item': 'lightest (thing|things)',
  'gear unpacked':
    '(left|still|need|yet|got|have) to pack, unpacked, (not|havent|havent i) (yet|) packed, packed everything',
};

export const WEATHER_TERMS = {
  weather:
    'weather, forecast, forecasts, forecasted, outlook, mwis, looking like, shaping up, dreich',
  'weather wind':
    '(max|maximum|top|peak) (wind|gust|gusts) (speed|), wind (going to|) (drop|ease|die down|pick up), how (strong|blustery), blustery, (strong|high|light) (wind|winds), wind strength, wind, winds, windy, (wind|gust) (speed|speeds|direction), windspeed, gust, gusts, gusty, gusting, gale, gales, breezy, blowy, blowing, hoolie, calm',
  'weather wind least': 'calmest, stillest, (lightest|lowest) (wind|winds), most sheltered',
  'weather wind most': 'windiest, (strongest|highest) (wind|winds|gusts)',
  'weather rain': `soft day, stop raining, rain, rains, raining, rainy, rainfall, wet, dry, stay dry, showers, drizzle, precipitation, lashing, pouring, chucking it down,
    pishing, bucketing, (chance|risk) of rain, need (waterproofs|a waterproof)`,
  'weather rain least': 'driest, dryest',
  'weather rain most': 'wettest',
  'weather temperature': `(max|maximum|minimum|minutes|top|summit) temperature, temperature, temperatures, cold, warm, hot, chilly, baltic, freezing, below (freezing|zero), degrees, windchill,
    wind chill, (feel|feels) like, feel, frost`,
  'weather temperature least': 'coldest',
  'weather temperature most': 'warmest, hottest, mildest',
  'weather cloud': `(any|some|much|get|see) sun, inversion, (chance|hope) of (a view|views|sun|sunshine), cloud, clouds, cloudy, cloud (free|cover|base), clag, claggy, clagged, mist, misty, fog, foggy, visibility, clear, sunny, sunshine,
    (get|be) (a view|views|any views)`,
  'weather cloud least': 'clearest, sunniest',
  'weather freezingLevel': '(freezing|freeze) (level|levels|height|line)',
  'weather snow': 'snowing, snowfall, (will it|going to|gonna|to) snow',
  'weather thunder':
    'thunder, lightning, thunderstorm, thunderstorms, storm, storms, stormy, blizzard, blizzards',
  age: 'how (old|recent|fresh|stale), age, updated, up to date, out of date, fetched, refreshed',
  snow: 'snow, snowy, snowline, snow (line|cover|depth), ice, icy, verglas, cornice, cornices, snaw',
  conditions: 'conditions, condition, state, (whats|what is) it like',
  reports: `report, reports, reported, reporting, (anyone|anybody|someone|people|folk|walkers) (said|say|saying|mentioned|seen|posted|reported|reporting|flagged),
    fallen trees, windblow, problems, issues, warnings, alerts, news, word, updates, lying`,
  'reports flooding': 'flood, floods, flooded, flooding',
  'reports bridgeOut': `(bridge|footbridge) (is|) (still|) (out|down|gone|broken|closed|washed away|washed out|there|ok|open|collapsed|),
    bridges (out|down|washed away|washed out), (washed out|broken|collapsed) (bridge|bridges)`,
  'reports pathClosed':
    'closed, closure, closures, blocked, shut, diversion, diversions, (path|paths) (still|) open',
};

export const GUIDE_TERMS = {
  capabilities: `are you sure, how do you know, whats your source, what (can|do) you (do|know|answer|tell me|help with|help me with), what (else|questions|things|sort of things|kind of things|) can i ask,
    (who|what) are you, how (do you|does this|does the guide) work, how can you help, examples, how do i use (this|you)`,
  help: 'help, help (me|us), (i|we) need help',
  politeHelp: `(can|could) you help (me|us|), (hope|hoping) you can help, for (the|your) help,
    help (me|us) (find|plan|remember|work out)`,
  'politeHelp suggest': 'help (me|us) (pick|choose|decide)',
  privacy: `offline, (without|no|need|need a) (signal|internet|reception|connection|wifi), (airplane|aeroplane|flight) mode,
    private, privacy, upload, uploaded, uploads, (sent|send) anywhere, (for|in) training, train (ai|an ai|a model),
    my (data|questions|messages|chats), work, works, used`,
};
