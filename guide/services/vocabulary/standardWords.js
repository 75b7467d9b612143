import { splitOnSpaces } from './phrases';

// Abbreviations, dialect, and misspellings that are too short or too like a real word to correct.
const VARIANTS = `
  highest:highet,highset week:wk weeks:wks weekend:wkend,wknd,wkd,weeknd,wknds year:yr years:yrs
  month:mth,mnth months:mths hour:hr hours:hrs,h minutes:mins,min,minute
  tomorrow:tmrw,tmr,tomoz,tomoro,tmoro,2moro,2morrow,morra,amarach,tomorrows,yfory,fory,tmw,tomo,2moz,tomorow
  today:2day,tday,todays,heddiw,inniu yesterday:yday,yest,yesterdays tonight:tonite monday:mon
  tuesday:tue,tues wednesday:wed,weds thursday:thu,thur,thurs friday:fri saturday:sat january:jan
  february:feb march:mar april:apr june:jun july:jul august:aug september:sep,sept october:oct
  november:nov december:dec christmas:xmas,crimbo km:kms,kilometres,kilometers,kilometre,kilometer,k
  miles:mi,mile metres:m,meters,metre,meter,mtrs feet:ft,foot kg:kgs,kilos,kilograms,kilo
  lb:lbs,pounds percent:pct,percentage,pc what:wat,wot,whit,wht,wut,wha,whut whats:wats,wots,whits
  which:wich,witch,whch where:whaur,wher,whr wheres:whaurs when:wen,whn how:hoo,hw
  many:mony,manny,mny,meny much:mch have:ave,hiv,huv,hae,hav,hv,av
  havent:havnae,havenae,hivnae,huvnae,havnt,hvnt,aint didnt:didnae dont:dinnae
  cant:cannae,cannot,canny isnt:isnae was:wis,wiz i:ah ive:ahve,iv im:ahm my:ma,mah
  you:u,ye,ya,yous,youve,youd your:ur,yer are:r to:tae do:dae done:dun,dne from:fae,frae,frm,fra
  of:o with:wi,w,wiv,wae out:oot about:aboot,abt,bout down:doon more:mair most:maist,mst one:yin,wan
  ones:yins now:noo,rn and:n,nd for:fer,fur the:da,th,de please:pls,plz,pleese
  thanks:thx,ty,thanx,thnx,fanks height:hight,hite,ht,hgt,heigth,uchder high:heich long:lang
  weather:wx,wether,meteo,tywydd,aimsir distance:dist elevation:elev,alt average:avg
  temperature:temp,temps reference:ref,refs number:num versus:vs,v mountain:mtn,mt mountains:mtns
  visibility:vis,viz previous:prev next:nxt last:lst favourite:favorite,fave,fav through:thru
  off:aff going:gaun,goin first:1st north:northern south:southern east:eastern west:western
  glen:gleann ben:beinn them:em,thum anything:owt,anythin,onything,anyfing
  something:summat,smth,sumthin,somethin,sth top:tap halfway:haufway half:hauf round:roon,rnd,roond
  around:aroon,aroond without:withoot,wout doing:daein,deein blowing:blawin gimme:gies,geez,giz
  before:afore,b4,befor over:ower cold:cauld old:auld night:nicht,nite light:licht,lite home:hame
  any:ony,eny,ani would:wid,wud,wld could:cud,cld should:shud,shld,shd wasnt:wisnae,wasnae
  doesnt:disnae,doesnae because:cos,coz,cuz,bc,cause though:tho that:dat this:dis
  gonna:gonnae,gunna,gona myself:masel,meself people:ppl between:btwn forecast:fcast,fcst
  prominence:prom total:ttl remaining:rem really:rly,rlly probably:prbly headtorch:headlamp
  route:rte,rout munros:muns information:infos wind:wnd near:neer,nr head:hed g:grams,grammes,gram
  oz:ounces,ounce earned:earnt bagged:baged,bagd enough:enuf,enuff
`;
const CARDINALS = `two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`;
const ORDINALS = `second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety hundred';

function listVariants(entry) {
  const [standardWord, variants] = entry.split(':');
  return variants.split(',').map((variant) => [variant, standardWord]);
}

let standardWordsByVariant;

function getStandardWords() {
  standardWordsByVariant ??= new Map([
    ...splitOnSpaces(VARIANTS).flatMap(listVariants),
    ...splitOnSpaces(CARDINALS).map((name, index) => [name, `${index + 2}`]),
    ...splitOnSpaces(ORDINALS).map((name, index) => [name, `${index + 2}th`]),
    ...splitOnSpaces(TENS).flatMap((name, index) => [
      [name, `${(index + 2) * 10}`],
      [`${name.replace(/y$/, 'ie')}th`, `${(index + 2) * 10}th`],
    ]),
  ]);
  return standardWordsByVariant;
}

export const listVariantWords = () => [...getStandardWords().keys()];

/** One word for one word, so that a hill's name can still be read from the typed words. */
export const toStandardWord = (word) =>
  getStandardWords().get(word) ?? word.replace(/^(\d+)(st|nd|rd)$/, '$1th');
