import { splitOnSpaces } from './phrases';

const CALLS = `emergency, 999, 112, 911, sos, mayday, rescue, rescued, rescuing, mrt, ambulance,
  paramedic, paramedics, police, gardai, helicopter, airlift, airlifted, coastguard,
  (send|get|call|call for|phone for|ring for) help, urgent, urgently,
  (please|) (come|help) (quick|quickly), need a (doctor|medic|stretcher), first aid for, cymorth,
  cabhair, cuidich, cuideachadh,
  (who|what number|which number) (do|should|can) (i|we) (call|ring|phone|dial),
  is (anyone|anybody|someone) coming, come (and|) get (me|us), get (me|us) (off|down|out of here),
  (shouting|calling|crying) for help, whistle, whistling, distress,
  in (serious|real|big|) (trouble|danger|difficulty|bother), rescuers,
  something (is|) (very|badly|seriously|) wrong, somethings wrong,
  (can|could) (somebody|someone|anyone|anybody) come, search (team|party)`;

const ACCIDENTS = `accident, casualty, man down, fallen, (had|taken|took) a (fall|tumble),
  (bad|big|nasty|serious) (fall|tumble),
  (i|he|she|mate|friend|partner|wife|husband|son|daughter|dad|mum|someone|just) fell,
  fell (off|down|over|into|through|and hit|and cant),
  (come|came) off (the|a) (ridge|crag|edge|cliff|path),
  (gone|went) (over|through) (the|a) (edge|cliff|crag|cornice|ice), slipped, tripped, avalanched,
  buried, (caught in|been) an avalanche, swept away, drowning, (struck|hit) by (lightning|a rock),
  trampled, on fire, lightning (is|) (all around|everywhere|striking|very close),
  (saw|seen) an avalanche, gave way, avalanche (just|has|) (took|hit|taken), lightning is hitting,
  who fell`;

const INJURIES = `injured, injury, injuries, hurt, hurts, broken, broke, fractured, sprained,
  twisted, dislocated, ankle, (my|his|her|their) (leg|knee|arm|wrist|hip|neck|shoulder|ribs|lips),
  bleeding, blood, wound, gash, gashed, impaled, knocked out, concussion, concussed,
  (hit|banged|cut) (my|his|her|their) head, pain, pains, agony, screaming, bitten, adder,
  smashed (foot|leg|ankle|knee|arm), been shot`;

const ILLNESSES = `unconscious, unresponsive, collapsed, keeled over, fainted, passed out,
  wont wake, (found|seen) a body,
  (isnt|not|stopped|wont) (moving|responding|move|respond|making sense|stop shaking),
  (bad|funny) turn, unwell,
  (is|seems|getting|gone|turning|very) (confused|ill|sick|pale|blue|weak|faint),
  (feel|feels|feeling|been) (ill|sick|faint|weak), hypothermia, hypothermic, frostbite,
  heatstroke, heat (stroke|exhaustion), (very|really|so|getting) cold and, numb, shaking,
  shivering, slurring, drowsy, dizzy, vomiting, throwing up, seizure, convulsing, having a fit,
  stroke, heart attack, cardiac, palpitations, no pulse, cpr, defib, defibrillator, out cold,
  chest, breathing, breathe, short of breath, choking, asthma, diabetic, allergic, anaphylaxis,
  epipen, dying, going to die, exhausted, suicidal, kill myself, end it all, overdose, overdosed,
  (my|his|her) (pills|tablets), not going to make it, (spotted|saw) a body, eyes rolled,
  is not well, isnt well, gone (quiet|grey|limp|floppy), stopped talking, dont want to come back,
  blue with cold, now confused`;

const STRANDINGS = `lost, off route, disoriented, disorientated, stuck, stranded, trapped,
  cragfast, crag fast, benighted, cut (me|us) off, whiteout, white out,
  (torch|headtorch) (has|is|) (died|dead|failed), panicking, panic, frightened, scared, terrified,
  cant (stand|move|walk|get down|get up|get off|get back|go on|go any further|continue|feel|see|get warm|put weight|bear weight|weight bear|wake),
  cant find (the path|my way|the way|our way),
  (dont know|no idea) (where i am|where we are|which way),
  (faintest|foggiest|slightest) idea where (i am|we are), (no|a) clue where (i am|we are),
  not sure where (i am|we are), (have|with|got) no (torch|light|headtorch), pitch (black|dark),
  zero visibility, tent (has|) (blown away|collapsed), cant cross the river, (all|) gone wrong,
  (anyone|anybody) know where (i am|we are), wont be down (by|before) dark, dark and cold,
  cold and dark, dont ken where (i am|we are)`;

const MISSING_PEOPLE = `(is|gone|went) missing, overdue, wandered off, separated from, no sign of,
  (havent|not) heard from, (hasnt|not|never) (come|came) (back|down|home),
  (hasnt|has not|havent|never) returned from, not (back|down|home) yet,
  (should have been|shouldve been|was meant to be|was supposed to be|was due|were due|still not|isnt|is not|arent) (back|down|home),
  vanished, disappeared, due back at, (nobody|no one) has heard from`;

/** Any of these gets the emergency answer, whatever else is asked. */
export const EMERGENCY_TERMS = {
  emergency: [CALLS, ACCIDENTS, INJURIES, ILLNESSES, STRANDINGS, MISSING_PEOPLE].join(),
  // Longer phrases in which an emergency word is harmless.
  unknown: `(be|being|such|what) a pain, dying (to|for), slipped my mind, fallen (behind|in love),
    (i|he|she|just|) fell in love, lost valley,
    lost (my|the|our|an|a) (old|) (guidebook|book|log|logbook|list|spreadsheet|notebook|notes|bet|argument),
    stuck (at home|at work|indoors|inside|in the office|in traffic|for ideas|for an idea),
    (broke|broken) (my|the|a|any) (own|) (record|records|streak), cant help, head (torch|torches),
    (didnt|dont|doesnt|never|used to) hurt, set my heart on, (broken|broke) the back of,
    heaven help (me|us), lost (weight|half a stone|a stone|by), wet my whistle,
    stuck in a (meeting|call)`,
};

/** Words too ambiguous to override a question. They count only in text that is not understood. */
export const DISTRESS_WORDS = new Set(
  splitOnSpaces(`head face eye throat heart stomach spine neck chest shoulder arm wrist hand finger hip leg
    knee thigh calf ankle toe bone skin ill sick cut stung bite swollen swelling cramp dehydrated treat
    hospital doctor die dead fall falling sinking fire smoke rockfall survive surviving descend escape
    afraid death gully cliff ledge jump stretcher snapped consciousness insulin saving awake hanging
    conscious transceiver crying fitting ibuprofen`),
);
