/** Topics that a walker in trouble might mention. */
export const HAZARD_TOPICS = ['avalanche', 'riverLevel', 'judgement', 'otherPerson'];

/** Subjects on which the phone holds no data. The first topic that a question names is declined. */
export const UNSUPPORTED_TOPICS = {
  avalanche: {
    phrases: 'avalanche, avalanches, sais, snowpack',
    reply:
      'I hold no avalanche forecasts. In Scotland, read the Scottish Avalanche Information Service before you go.',
  },
  riverLevel: {
    phrases:
      'river, rivers, (the|a|this) burn, stream, spate, wade, ford, crossable, fordable, water level, stepping stones, tide, tides',
    reply:
      'I hold no river levels or tides, so I can’t tell you whether you can cross. Water rises fast after rain or a thaw: if in doubt, stay on your side.',
  },
  judgement: {
    phrases: `(scared|frightened|terrified|afraid) of (heights|exposure|cows|the dark), safe,
      safely, safest, safer, unsafe, dangerous, danger, risky, advisable, suitable, doable,
      crampons, microspikes, spikes, need (an|my|) (ice|) axe, (ok|okay|alright|fine) (to|for|in),
      be (ok|okay|alright), trainers, wise to, (it|that|be) wise`,
    reply:
      'I can’t make that call: it depends on the day, the party and your experience. I can give you a saved forecast, walkers’ reports and the daylight to help you decide.',
  },
  abroad: {
    phrases: `(mont|mount|monte) blanc, mont, everest, k2, kilimanjaro, matterhorn, eiger, denali,
      elbrus, aconcagua, fuji, toubkal, etna, teide, olympus, vesuvius, annapurna, zugspitze,
      kosciuszko, alps, pyrenees, himalayas, himalaya, dolomites, andes, rockies, world, earth,
      europe, africa, asia, america, usa, canada, australia, new zealand, france, spain, italy,
      germany, switzerland, austria, norway, iceland, nepal, japan, abroad, overseas, pikes peak,
      mars, whitney, rainier, chamonix, tatras, picos`,
    reply: 'I only know the hills of Britain, Ireland, the Isle of Man and the Channel Islands.',
  },
  travel: {
    phrases: `park, parking, parked, car, car park, carpark, layby, lay by, bus, buses, train, trains, railway, station, ferry, taxi, drive, driving, road, roads,
      traffic, public transport, petrol, fuel, gondola, chairlift, funicular`,
    reply:
      'I hold nothing on parking, roads or public transport. A downloaded map region shows where the car parks are.',
  },
  amenities: {
    phrases: `pub, pubs, pint, beer, cafe, cafes, coffee, restaurant, eat, chippy, hotel, hotels,
      hostel, hostels, bunkhouse, accommodation, b and b, campsite, campsites, camp, camping,
      bothy, bothies, toilet, toilets, loo, shop, shops, dog, dogs, phone signal, cost, price,
      stalking, midges, midge, midgies, hire, rent, buy, owns, owner, landowner, permit,
      permission, right to roam, access rights, cash, supermarket, chips, breakfast, dinner,
      whisky, guided, mobile (signal|coverage|reception), water source, refill, drinking water,
      tearoom, tea room, restroom, restrooms, shooting, cell service, insurance, race, races,
      (get|find|for|any|is there) water`,
    reply:
      'I hold nothing on places to eat or stay, facilities or access. I know hills, your log, your routes and saved forecasts.',
  },
  otherPerson: {
    phrases: `brother, brothers, sister, sisters, wife, wifes, husband, husbands, partner,
      partners, girlfriend, boyfriend, friend, friends, (my|our) (mate|mates|pal|pals|buddy), dad,
      dads, father, mum, mums, mam, mother, son, sons, daughter, daughters, uncle, aunt, cousin,
      grandad, granny, missus, other half, neighbour, boss, family,
      (has|did) (will|ken|heather|dawn|max) (done|do|climbed|climb|bagged|bag|been|ticked|walked),
      (have|did) you (done|do|climbed|climb|bagged|bag), been climbed, someones, somebody, he,
      hes, she, shes, his, her, him, who, whos, whose, people, person, anyone, anybody, someone,
      everyone, everybody, other (walkers|users), fkt, (world|course) record, fastest known,
      flatmate, housemate, roommate, colleague, colleagues, workmate, nephew, niece, grandson,
      granddaughter, grandchildren, grandkids, gran, grandma, grandpa, nan, parents, bf, gf,
      fiance, fiancee, hubby, maw, clients, average (person|walker|bagger),
      other (people|baggers|folk), leaderboard, alfred,
      (the|my|our) (club|group) (done|climbed|bagged)`,
    reply:
      'I only know your own log, and it doesn’t record who you were with. I can’t answer for anyone else.',
  },
  unrecordedMetric: {
    phrases:
      '(top|max|maximum) speed, heart rate, heartrate, pulse, bpm, calories, calorie, kcal, steps, step count, cadence, vo2, blood pressure',
    reply:
      'Fellmark doesn’t record heart rate, steps, calories or top speed. A walk has its distance, ascent and time.',
  },
  unrecordedDetail: {
    phrases: `solo, soloed, alone, (on|by) my (own|self), by myself, unaccompanied, ski, skis,
      skied, skiing, cycle, cycled, cycling, bike, biked, swim, swam, swum, kayaked, barefoot,
      camped, bivvied, bivied, sleep, slept, wear, wore, drink, drank, ate, eaten, burn, burned,
      burnt, pay, paid, enjoy, enjoyed, liked, loved, hate, hated, rated, fail, failed, abandon,
      abandoned, attempted, bailed, (turn|turned) back, (give|gave|given) up, met, lead, led,
      photograph, photographed, drove, driven, did i meet, miss, cancelled, skip, skipped, avoid,
      avoided, postpone, postponed, regret, deleted, shared`,
    reply:
      'Your log holds dates, hills, figures and notes. It doesn’t record how you went, what you wore or how it felt.',
  },
  difficulty: {
    phrases: `easy, easiest, easier, hard, hardest, harder, difficult, difficulty, tough,
      toughest, beginner, beginners, kids, children, scary, steepest, grade, (see|seen) from,
      visible, prettiest, scenic, beautiful, view, views, popular, busy, crowded, boring, remote,
      remotest, gentle, chill, quiet, quieter, crowds, queue, queues`,
    reply:
      'I hold no grades or opinions of hills. I can compare heights and distances, and give the time, ascent and ground of a route that you have saved.',
  },
  background: {
    phrases: `pronounce, pronounced, pronunciation, how do (you|i) say, translate, translation,
      named after, its name, col, cols, parent (of|hill|peak|summit), geology, rock, volcano,
      wildlife, birds, flowers, history of, why, died, deaths, golden hour, blue hour, moon,
      aurora, (many|of) (rescues|accidents|callouts|call outs|fatalities), where can i (see|spot)`,
    reply:
      'I hold a hill’s names, height, position and lists, but not its story, its geology or how its name is said or translated.',
  },
  command: {
    phrases: `delete, remove, undo, rename, edit, export, import, log, add, mark, untick, cancel,
      subscription, premium, password, settings, download, navigate, (start|stop) recording,
      (set|create) (a|an), remind me to, text, email, play, switch (to|units),
      change (the|my|) (units|settings), how (do|can) i change, how i can change, turn (on|off),
      (tick|mark) (it|that|them) (off|as done) for me, book (a|me), call my, share my, dark mode,
      back up, backup, sync, alarm, timer, reminder, switch, how (do|can) i (make|create) (a|an)`,
    reply:
      'I only answer questions, and can’t change anything. Log a summit from its hill page, record from the Walks tab, and find settings under Profile.',
  },
};
