// What a yacht spends on: [how often, kind, category, least, most, what it was, suppliers].
const HABITS = [
  [
    14,
    'expense',
    'crew-provisions',
    40,
    900,
    ['Harbour market', 'Weekly shop', 'Bakery', 'Fresh fish', 'Drinking water'],
  ],
  [
    8,
    'expense',
    'guest-provisions',
    120,
    3200,
    ['Wine for charter', 'Flowers', 'Butcher', 'Fruit and vegetables'],
  ],
  [6, 'expense', 'fuel', 80, 600, ['Tender fuel', 'Jet ski fuel']],
  [7, 'expense', 'deck', 25, 1100, ['Teak cleaner', 'Mooring lines', 'Fender covers', 'Polish and wax']],
  [
    6,
    'expense',
    'engineering',
    30,
    1400,
    ['Oil filters', 'Impellers', 'Watermaker membranes', 'Hose clamps'],
  ],
  [5, 'expense', 'interior', 20, 700, ['Dry cleaning', 'Glassware', 'Cleaning stores']],
  [
    5,
    'expense',
    'crew-travel-and-training',
    30,
    1300,
    ['Airport taxi', 'Flight home', 'Car hire', 'Refresher course'],
  ],
  [1, 'expense', 'other', 10, 200, ['Courier', 'Stationery']],
  [3, 'invoice', 'fuel', 7000, 34_000, ['Bunkering', 'Marine gas oil'], ['Riviera Bunkers', 'Leeward Fuels']],
  [
    5,
    'invoice',
    'berthing',
    1200,
    9500,
    ['Berth, 4 nights', 'Berth and shore power'],
    ['Port Belmar', 'Marina Cala Nova', 'Admiralty Quay'],
  ],
  [
    3,
    'invoice',
    'engineering',
    600,
    8000,
    ['Generator service', 'Stabiliser seals'],
    ['Solent Hydraulics', 'Baltic Diesel Service'],
  ],
  [
    2,
    'invoice',
    'refit-and-repairs',
    2500,
    28_000,
    ['Hull paint', 'Deck caulking'],
    ['Astilleros del Sur', 'Cantiere Ligure'],
  ],
  [2, 'invoice', 'communications', 900, 2600, ['Airtime'], ['Meridian Satcom']],
  [1, 'invoice', 'safety-and-surveys', 700, 5200, ['Liferaft service', 'Annual survey'], ['Seasafe Marine']],
  [1, 'invoice', 'insurance', 4000, 9000, ['Hull and machinery instalment'], ['Anchorage Underwriting']],
  [
    3,
    'fee',
    'port-and-agency-fees',
    150,
    1900,
    ['Clearance', 'Pilotage', 'Waste disposal'],
    ['Blue Flag Agency', 'Harbour authority'],
  ],
  [2, 'fee', 'management', 3500, 4500, ['Management fee'], ['Azure Yacht Management']],
  [1, 'refund', 'deck', 30, 450, ['Returned parts', 'Deposit returned']],
];

export const SPENDING = HABITS.flatMap(([weight, kind, categoryId, least, most, notes, suppliers]) =>
  Array(weight).fill({ kind, categoryId, least, most, notes, suppliers }),
);

export const MONTHLY_WAGES = {
  Captain: 11_500,
  'Chief engineer': 8200,
  'Chief officer': 6400,
  Chef: 6000,
  'Chief steward': 5600,
};
export const JUNIOR_WAGE = 3200;

/** Each vessel's mix of currencies, after where she cruises. */
export const PURSES = [
  ['EUR', 'EUR', 'EUR', 'USD', 'USD', 'GBP'],
  ['EUR'],
  ['EUR', 'EUR', 'EUR', 'EUR', 'GBP'],
  ['GBP', 'GBP', 'GBP', 'USD', 'EUR'],
];

/** What each vessel also pays in, ashore. */
export const LOCAL_MONEY = [
  ['XCD', 'XCD', 'BBD'],
  ['TRY', 'TRY', 'CHF'],
  ['MAD', 'AED'],
  ['NOK', 'IDR', 'JPY'],
];

/** About what each currency is worth in euros. */
export const RATES = {
  EUR: 1,
  USD: 0.92,
  GBP: 1.18,
  AED: 0.25,
  BBD: 0.46,
  CHF: 1.06,
  IDR: 0.000058,
  JPY: 0.0061,
  MAD: 0.093,
  NOK: 0.086,
  TRY: 0.027,
  XCD: 0.34,
};

const DEPARTMENTS = {
  Voyage: ['fuel', 'berthing', 'port-and-agency-fees'],
  Crew: ['crew-wages', 'crew-provisions', 'crew-travel-and-training'],
  Technical: ['deck', 'engineering', 'refit-and-repairs', 'safety-and-surveys'],
  Hotel: ['guest-provisions', 'interior'],
  Administration: ['communications', 'insurance', 'management', 'other'],
};

export const CHART_OF_ACCOUNTS = Object.fromEntries(
  Object.entries(DEPARTMENTS).flatMap(([department, ids], group) =>
    ids.map((id, index) => [id, { department, code: String(5110 + group * 100 + index * 10) }]),
  ),
);
