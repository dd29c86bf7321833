import { DAY, HOUR, MINUTE } from '../../domain/dates.js';
import { imoWarning } from '../../domain/imo.js';
import { USUAL_CATEGORIES } from '../../domain/usualCategories.js';
import { CHART_OF_ACCOUNTS } from './spending.js';

const VESSELS = [
  {
    name: 'Halcyon',
    type: 'motor_yacht',
    status: 'underway',
    flag: 'Cayman Islands',
    callSign: 'ZGHL4',
    silent: 12 * MINUTE,
  },
  {
    name: 'Sea Lark',
    type: 'motor_yacht',
    status: 'in_port',
    flag: 'Malta',
    callSign: '9HSL7',
    silent: 3 * HOUR,
  },
  {
    name: 'Corriente',
    type: 'motor_yacht',
    status: 'in_yard',
    flag: 'Marshall Islands',
    callSign: 'V7CR2',
    silent: 4 * DAY,
  },
  {
    name: 'Northern Tern',
    type: 'ship',
    status: 'at_anchor',
    flag: 'United Kingdom',
    callSign: 'MNTR6',
    silent: 9 * HOUR,
  },
];
const MORE_NAMES = ['Aurora', 'Kestrel', 'Meltemi', 'Petrel', 'Solano', 'Tramontane', 'Vela', 'Zephyr'];

const withCheckDigit = (six) =>
  [...'0123456789'].map((digit) => `${six}${digit}`).find((imo) => !imoWarning(imo));

export function addFleet({ add, random, size, now, orgId, fleetCode }) {
  add('organisations', {
    id: orgId,
    name: 'Azure Yacht Management',
    fleetCode,
    baseCurrency: 'EUR',
    createdAt: now - 900 * DAY,
  });
  for (const category of USUAL_CATEGORIES)
    add('categories', { ...category, ...CHART_OF_ACCOUNTS[category.id] });

  const names = [...VESSELS.map(({ name }) => name), ...MORE_NAMES];
  for (let index = 0; index < size.vessels; index += 1) {
    const { silent, ...vessel } = VESSELS[index % VESSELS.length];
    add('vessels', {
      ...vessel,
      name: names[index] ?? `Hull ${index + 1}`,
      imo: withCheckDigit(random.int(100_000, 101_999)),
      lastHeardAt: now - silent,
    });
  }
}
