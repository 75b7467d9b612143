import { getHill } from '../../hills/services/hillTable';

// Height data misses pinnacles, and the map often leaves the paths over these tops ungraded.
const SCRAMBLING_TOP_IDS = [
  '184', // Aonach Eagach West Peak
  '315', // An Garbhanach
  '697', // Sgurr na Forcan
  '967', // Am Fasarinen
  '1005', // Corrag Bhuidhe
  '1006', // Lord Berkeley's Seat
  '1018', // Corrag Bhuidhe Buttress
  '1239', // Sgurr Alasdair
  '1242', // Sgurr Thearlaich
  '1243', // Sgurr a' Ghreadaidh
  '1246', // Sgurr nan Gillean
  '1248', // Sgurr Mhic Choinnich
  '1249', // Sgurr Sgumain
  '1250', // Sgurr Dubh Mor
  '1251', // Sgurr na Banachdich Central Top
  '1252', // Sgurr Dubh an Da Bheinn
  '1254', // Am Basteir
  '1256', // Sgurr Thormaid
  '1258', // Sgurr nan Eag
  '1259', // Sgurr a' Mhadaidh
  '1976', // Crib Goch
  '1977', // Tryfan
  '2522', // Striding Edge
  '3245', // Na Rathanan
  '3292', // Sgurr a' Mhadaidh Far East Top
  '3296', // Bidein Druim nan Ramh
  '3297', // An Caisteal, Skye
  '3298', // Clach Glas
  '3664', // Aonach Eagach East Peak
  '4486', // Meall Meadhonach, Suilven
  '4542', // A' Chir
  '4543', // Torr Ceum na Caillich
  '6855', // Caisteal a' Garbh-Choire
  '7855', // Na Rathanan East Top
  '7856', // Beinn Dearg East Top, Torridon
  '7865', // Sgurr a' Mhadaidh East Top
  '7885', // Bidein Druim nan Ramh North Top
  '7888', // Sgurr nan Gillean Third Pinnacle
  '18892', // A' Chir North Top
  '19843', // Douglas Boulder
  '20007', // Na Cnamha
  '20010', // The Big Gun
  '21237', // Hag's Tooth
];

/** Whether every way to the top is a scramble. */
export const needsScramble = (hillId) => SCRAMBLING_TOP_IDS.includes(hillId);

export const listScramblingTops = () => SCRAMBLING_TOP_IDS.map(getHill);
