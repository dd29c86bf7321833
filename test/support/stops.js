// Every screen and sheet of a signed-in user, as [kinds of user, address, ...buttons to press there].
// `:table` in an address stands for a record of that table, and `:own-table` for one of the user's own.
import { FINANCE_PAGES } from '../../domain/finance/pages.js';

const [MANAGER, CAPTAIN, CREW] = [['manager'], ['captain'], ['crew']];
const [BOOKS, SAFETY, OWNER] = [['bookkeeper'], ['safetyOfficer'], ['yachtOwner']];
const VIEWERS = ['accountant', ...OWNER];
const OFFICERS = [...MANAGER, ...CAPTAIN];
const ABOARD = [...BOOKS, ...SAFETY, ...CAPTAIN, ...CREW];
const WORKING = [...MANAGER, ...ABOARD];
export const SPENDERS = [...BOOKS, ...OFFICERS, ...CREW];
const SEE_SPENDING = [...VIEWERS, ...BOOKS, ...OFFICERS];
const KEEP_SAFETY = [...SAFETY, ...OFFICERS];
export const EVERYONE = [...VIEWERS, ...WORKING];

const USERS = {
  manager: { role: 'manager' },
  captain: { role: 'captain' },
  bookkeeper: { role: 'crew', keepsBooks: true },
  accountant: { role: 'manager', viewOnly: true },
  yachtOwner: { role: 'captain', viewOnly: true },
};

const FLOAT = '/cash?account=:floats';
const CARD = '/reconcile?account=:cards';
const CHARTER = '/charter?charter=:runningCharters';
const OWN_ENTRY = '/finance?entry=:own-expenses';
const INVOICE = '/finance?entry=:invoices';
const BY_CREDITOR = '/finance?tab=to-pay&by=creditor';
// A row with an amount, rather than one of the two tiles.
const A_CREDITOR = /^(?!Unpaid|Overdue).*\d\.\d\d/;
const PERSON = '/admin?tab=people&person=:crew';

export const STOPS = {
  Fleet: [[...OWNER, ...OFFICERS], '/fleet'],
  Home: [[...OWNER, ...WORKING], '/home'],
  'Vessel switcher': [[...OWNER, ...WORKING], '/home', /^Switch vessel/],
  'Vessel status': [OFFICERS, '/home', /^Status/],
  'Clock change': [OFFICERS, '/home', 'Ship’s clocks', 'Record a change'],
  'Pending changes': [WORKING, '/home', /^Sync:/],
  More: [WORKING, '/more'],
  Presence: [WORKING, '/presence'],
  'Own presence': [ABOARD, '/presence', /tap to change/],

  ...Object.fromEntries(
    FINANCE_PAGES.map(({ value, label, openTo }) => [
      label,
      [SEE_SPENDING.filter((kind) => openTo?.(USERS[kind]) ?? true), `/finance?tab=${value}`],
    ]),
  ),
  Transactions: [[...VIEWERS, ...SPENDERS], '/finance'],
  'Month filter': [[...VIEWERS, ...SPENDERS], '/finance', /^Month:/],
  Dates: [[...VIEWERS, ...SPENDERS], '/finance', /^Month:/, 'Choose dates…'],
  'Category filter': [[...VIEWERS, ...SPENDERS], '/finance', 'Category'],
  'New expense': [SPENDERS, '/finance', 'Add expense'],
  Currency: [SPENDERS, '/finance', 'Add expense', 'Other…'],
  Split: [SPENDERS, '/finance', 'Add expense', 'More details', 'Split between categories'],
  'New invoice': [[...BOOKS, ...OFFICERS], '/finance', 'Add expense', 'Invoice'],
  'New wage': [OFFICERS, '/finance', 'Add expense', 'Wage'],
  'Expense with errors': [SPENDERS, '/finance', 'Add expense', 'Save expense'],
  Receipts: [SPENDERS, '/receipts'],
  Entry: [SPENDERS, OWN_ENTRY],
  'Edit entry': [SPENDERS, OWN_ENTRY, 'Edit'],
  'Delete entry': [SPENDERS, OWN_ENTRY, 'Delete entry'],
  Invoice: [SEE_SPENDING, INVOICE],
  Payment: [OFFICERS, INVOICE, 'Add payment'],
  Correction: [OFFICERS, '/finance?entry=:othersEntries', 'Correct or move'],
  Recategorise: [OFFICERS, INVOICE, 'Recategorise'],
  'To pay': [[...VIEWERS, ...SPENDERS], '/finance?tab=to-pay'],
  'To pay by supplier': [SEE_SPENDING, BY_CREDITOR],
  'Pay several': [OFFICERS, BY_CREDITOR, A_CREDITOR, 'Pay all'],
  'New account': [OFFICERS, '/finance?tab=cash', 'Add account'],
  'Move money': [OFFICERS, FLOAT, 'Move money'],
  Exchange: [OFFICERS, FLOAT, 'Move money', /^Exchange/],
  'Cash book': [[...VIEWERS, ...OFFICERS, ...CREW], FLOAT],
  Count: [[...OFFICERS, ...CREW], FLOAT, 'Count', 'Tally by notes'],
  Transfer: [[...VIEWERS, ...OFFICERS], '/cash?transfer=:transfers'],
  'New charter': [OFFICERS, '/finance?tab=charters', 'Add charter'],
  Charter: [SEE_SPENDING, CHARTER],
  Settle: [OFFICERS, CHARTER, 'Settle…'],
  'Settled charter': [SEE_SPENDING, '/charter?charter=:settlements'],
  Query: [[...VIEWERS, ...OFFICERS], '/finance?entry=:othersEntries', 'Query'],
  'Owner’s report': [[...VIEWERS, ...OFFICERS], '/finance?tab=close', /^Owner’s report/],
  Rate: [MANAGER, '/finance?tab=rates', /^\w+ \d+.* USD/],
  'Import a statement': [MANAGER, '/finance?tab=import&what=statement', 'Choose an account'],
  Reconcile: [['accountant', ...MANAGER], CARD],
  'Statement line': [MANAGER, CARD, /^POISSONNERIE/],

  Overview: [KEEP_SAFETY, '/compliance'],
  Alerts: [WORKING, '/compliance?tab=alerts'],
  Alert: [WORKING, '/compliance?tab=alerts&alert=:alerts'],
  'New alert': [WORKING, '/compliance?tab=alerts', 'Raise alert'],
  Risks: [WORKING, '/compliance?tab=risks'],
  Risk: [WORKING, '/compliance?tab=risks&risk=:riskAssessments'],
  'New risk': [KEEP_SAFETY, '/compliance?tab=risks', 'Add risk assessment'],
  Procedures: [WORKING, '/compliance?tab=procedures'],
  Procedure: [WORKING, '/compliance?tab=procedures&procedure=:procedures'],
  'New procedure': [KEEP_SAFETY, '/compliance?tab=procedures', 'Add procedure'],

  Crew: [KEEP_SAFETY, '/crew'],
  Profile: [KEEP_SAFETY, '/crew?person=:crew'],
  'Crew list': [OFFICERS, '/crew', 'Crew list'],
  'Their hours': [KEEP_SAFETY, '/hours?person=:crew'],
  'Approve month': [KEEP_SAFETY, '/hours?person=:crew', 'Approve month'],
  'Own hours': [ABOARD, '/hours'],
  Day: [ABOARD, '/hours', 'Record today'],
  Certificates: [WORKING, '/certificates'],
  Certificate: [WORKING, '/certificates?certificate=:certificates'],
  Renew: [ABOARD, '/certificates?certificate=:own-certificates', 'Renew'],
  'Add certificate': [WORKING, '/certificates', 'Add certificate'],
  'New certificate': [WORKING, '/certificates', 'Add certificate', 'Fill it in by hand'],
  Calendar: [WORKING, '/calendar'],
  Trip: [WORKING, '/calendar?trip=:visaTrips'],
  'New trip': [WORKING, '/calendar', 'Add trip'],

  Documents: [WORKING, '/documents'],
  'Keep on this device': [WORKING, '/documents', 'Keep on this device'],
  Document: [WORKING, '/documents?document=:documents'],
  'Full screen': [WORKING, '/documents?document=:documents', 'Full screen'],
  'Delete document': [KEEP_SAFETY, '/documents?document=:documents', 'Delete'],
  'New document': [KEEP_SAFETY, '/documents', 'Add document'],

  Vessels: [MANAGER, '/admin?tab=vessels'],
  'New vessel': [MANAGER, '/admin?tab=vessels', 'Add vessel'],
  'Edit vessel': [MANAGER, '/admin?tab=vessels', /^Halcyon/],
  People: [OFFICERS, '/admin?tab=people'],
  'New person': [OFFICERS, '/admin?tab=people', 'Add person'],
  Person: [OFFICERS, PERSON],
  'Edit person': [OFFICERS, PERSON, 'Edit person'],
  'New assignment': [OFFICERS, PERSON, 'Add assignment'],
  Assignment: [OFFICERS, PERSON, /Current$/],
  Move: [MANAGER, PERSON, /Current$/, 'Move to…'],
  'End now': [OFFICERS, PERSON, /Current$/, 'End now'],
  Invitation: [OFFICERS, PERSON, 'Invite by e-mail'],
  'Temporary password': [OFFICERS, PERSON, 'Set a temporary password'],
  Deactivate: [OFFICERS, PERSON, 'Deactivate'],
  Categories: [MANAGER, '/admin?tab=categories'],
  'New category': [MANAGER, '/admin?tab=categories', 'Add category'],
  Settings: [OFFICERS, '/admin?tab=fleet'],
  'Edit settings': [MANAGER, '/admin?tab=fleet', 'Edit settings'],
  Log: [MANAGER, '/admin?tab=log'],
  'Outside the role': [[...VIEWERS, ...BOOKS, ...SAFETY, ...CREW], '/admin'],

  Feed: [EVERYONE, '/feed'],
  Account: [EVERYONE, '/account'],
  Photo: [EVERYONE, '/account', 'Change photo'],
  'E-mail address': [EVERYONE, '/account', 'Change e-mail address'],
  Password: [EVERYONE, '/account', 'Change password'],
  'Personal details': [WORKING, '/account', 'Edit details'],

  // Last, since choosing a vessel rescopes every other screen.
  Budget: [MANAGER, '/finance?tab=budgets', /^Switch vessel/, /^Halcyon.*(In port|Underway)/, /^Berthing/],
  'Fill a row': [MANAGER, '/finance?tab=plan', /^Fill Berthing/],
  'Paste budgets': [MANAGER, '/finance?tab=plan', 'Paste from a spreadsheet'],
};
