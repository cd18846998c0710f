import { COUNTIES, type County } from '../counties';

type Area = [names: string[], holds: (county: County) => boolean];

const named = (names: RegExp) => (county: County) => names.test(county.name);
const ofRegion = (regions: RegExp) => (county: County) => regions.test(county.region);
const welshBetween = (south: number, north: number) => (county: County) =>
  county.region === 'Wales' && county.lat >= south && county.lat < north;

/** "South West" is also written "southwest", "SW" and "South West England". */
const namesOf = (region: string): string[] =>
  /^(?:North|South) /.test(region)
    ? [region, region.replace(' ', ''), region.replace(/[^A-Z]/g, '')].flatMap((name) => [name, `${name} England`])
    : [region];

/** The official regions, and the other names that people give to a group of counties. */
export const areas = (): Area[] => [
  ...[...new Set(COUNTIES.map(({ region }) => region))].map((region): Area => [
    namesOf(region),
    (county) => county.region === region,
  ]),
  [['England'], ofRegion(/^(?!Wales|Scotland|Northern)/)],
  [['Midlands'], ofRegion(/Midlands/)],
  [['NI', 'N.I.', 'N Ireland', 'Ulster'], ofRegion(/Ireland/)],
  [['West Country', 'Westcountry'], ofRegion(/South West/)],
  [['East Anglia'], named(/^(?:Norfolk|Suffolk|Cambridgeshire|Essex)$/)],
  [['Home Counties'], named(/^(?:(?:Berk|Buckingham|Hertford)shire|Essex|Kent|Surrey|\w+ Sussex)$/)],
  [['Cotswolds'], named(/^(?:Gloucester|Oxford|Wilt|Warwick|Worcester)shire$/)],
  [['North Wales', 'N Wales'], welshBetween(52.5, 90)],
  [['Mid Wales'], welshBetween(52, 52.5)],
  [['South Wales', 'S Wales'], welshBetween(0, 52)],
  [['West Wales'], named(/^(?:Carmarthenshire|Ceredigion|Pembrokeshire)$/)],
];
