import { formatWeekdayAndDay } from '@fsf/lore/dates';
import { GLOSSARY } from '@fsf/lore/glossary';
import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { findDates, getItemAt, type DateActivity } from '@fsf/metaphysics';
import { FIRE_TIGER, SAMPLE_DATE } from './sample-seekers';

/** Matches the day that Find a date ranks first up to `to`, by default in the next three months. */
function matchBestDate(activity: DateActivity, to = '2027-04-06'): RegExp {
  const verdicts = findDates({
    activity,
    from: SAMPLE_DATE,
    to,
    people: [FIRE_TIGER.profile],
  });
  return new RegExp(` is ${formatWeekdayAndDay(getItemAt(verdicts, 0).date)}`);
}

function matchLiteral(text: string): RegExp {
  return new RegExp(text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
}

/** The fact that a reply to `FIRE_TIGER` on `SAMPLE_DATE` must state, for each kind of question. */
const EXPECTED_FACTS = {
  bed: /(head pointing|headboard) east/,
  desk: /(face|gaze to the) south-east/,
  badHeading: /south-west is (your least helpful|Jue Ming)/i,
  door: /door would face south-east|best direction is south-east/,
  bestDirection: /Kua 1, of the East group, and your best direction is south-east/,
  poorDirections: /avoid.* west, north-east, north-west and south-west/,
  kitchen: /stove face east/,
  bathroom: /lid down/,
  livingRoom: /(seat face|looks) south,/,
  colorToWear: /aura today is green/,
  colorForHome: /yellow, ochre or sand/,
  money: /wealth area of your home is the south-east/,
  love: /love area of your home is the south-west/,
  work: /career area of your home is the north\./,
  movingDate: matchBestDate('moving'),
  weddingDate: matchBestDate('wedding'),
  openingDate: matchBestDate('opening'),
  signingDate: matchBestDate('signing'),
  travelDate: matchBestDate('travel'),
  renovationDate: matchBestDate('renovation'),
  today: /Fire Dog day, a good one/,
  crystals: /Green Aventurine/,
  citrine: /Citrine belongs to Earth/,
  ownCard: /5, Waiting/,
  card11: /11 is Peace/,
  elements: /year element is Fire.* Earth is your weakest/,
  sign: /Fire Tiger.* Horse, Dog and Pig/,
  luckiestSector: /luckiest sector is the south-east/,
  sectorOfConcern: /(star 5|Five Yellow).* in the south\./,
  layoutFault: /Tradition advises against that/,
  quietSides: /Tai Sui is in the south, Sui Po in the north, the Three Killings in the north/,
  nextFiveYellow: /From 4 February 2027, (star 5|it is).* in the north\./,
  festival: /6 February 2027/,
  namedColor: /Blue stands for Water, which restrains your Fire but is missing/,
  walletColor: /wealth is Metal/,
  doorColor: /south belongs to Fire, so paint it red/,
  peachBlossom: /flowers due east, the “peach blossom”/,
  trades: /whose trades are/,
  rabbitPartner: /Fire Rabbit\. Together you score 50/,
  card48: /48 is The Well/,
  quarrels: /star of quarrels, sits in the west/,
  year: /Fire Horse year.* sides with your Tiger/,
  numberEight: /Eight is the luckiest number/,
  healthArea: /health area of your home is the centre/,
  qi: /breath or vitality/,
  taiSui: /Grand Duke.* in the south\./,
  bagua: /nine sectors one area of life/,
  northHeading: /North is the gentlest of your good directions/,
  eastHeading: /East is your second-best direction/,
  southHeading: /South is your third good direction/,
  westHeading: /West is the mildest of your four to avoid/,
  northEastHeading: /North-east is one of your four to avoid/,
  bedroomSector: /bedroom is best in the east/,
  studySector: /study is best in the south-east/,
  red: /Red stands for Fire, your own element/,
  blackOrWhite: /^(?=.*Black stands for Water)(?=.*White stands for Metal)/,
  colorsToAvoid: /Water, which restrains your Fire/,
  supportingColors: /green.* Wood that feeds/,
  wealthStar: /star 8.* in the east/,
  tigerPartner: /Tiger and Tiger are the same sign/,
  monkeyPartner: /Water Monkey\. Together you score 10 /,
  tomorrow: /8 January is a Fire Pig day, a good one/,
  harmonyDays: /harmony with your Tiger.* Friday 8 January/,
  clashDays: /Sunday 17 January/,
  movingDateThisMonth: matchBestDate('moving', '2027-01-31'),
  travelOnFriday: /travel, Friday 8 January is favoured/,
  amethyst: /Amethyst belongs to Fire, your own element/,
  roseQuartz: /Rose Quartz is a stone for tenderness/,
  crystalLocation: /(stone|crystal).* in (the|your) (north|south|east|west|centre|\w* ?room)/,
  crystalCare: /dry cloth/,
  ownCardTrigrams: /Water over Heaven/,
  ownCardOnLove: matchLiteral(getHexagramText(5).love),
  kua: matchLiteral(GLOSSARY.kua.text),
  kuaGroups: matchLiteral(GLOSSARY.kuaGroup.text),
  shengQi: matchLiteral(GLOSSARY.shengQi.text),
  jueMing: matchLiteral(GLOSSARY.jueMing.text),
  flyingStars: matchLiteral(GLOSSARY.flyingStars.text),
  fiveElements: matchLiteral(GLOSSARY.fiveElements.text),
  yinYang: matchLiteral(GLOSSARY.yinYang.text),
};

export type QuestionSet = Partial<Record<keyof typeof EXPECTED_FACTS, string[]>>;

export function listQuestions(questionSet: QuestionSet): { question: string; expected: RegExp }[] {
  const questionsByKind = new Map(Object.entries(questionSet));
  return Object.entries(EXPECTED_FACTS).flatMap(([kind, expected]) =>
    (questionsByKind.get(kind) ?? []).map((question) => ({ question, expected })),
  );
}
