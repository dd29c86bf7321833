// Every screen and sheet of a signed-in user, as [roles, address, ...buttons to press there].
// `:table` in an address stands for a record of that table, and `:own-table` for one of the user's own.

const [MANAGER, CAPTAIN, CREW] = [['manager'], ['captain'], ['crew']];
const OFFICERS = [...MANAGER, ...CAPTAIN];
const ABOARD = [...CAPTAIN, ...CREW];
const ALL = [...OFFICERS, ...CREW];

const OWN_ENTRY = '/finance?entry=:own-expenses';
const INVOICE = '/finance?entry=:invoices';
const BY_CREDITOR = '/finance?tab=to-pay&by=creditor';
// A row with an amount, rather than one of the two tiles.
const A_CREDITOR = /^(?!Unpaid|Overdue).*\d\.\d\d/;
const PERSON = '/admin?tab=people&person=:crew';

export const STOPS = {
  Fleet: [OFFICERS, '/fleet'],
  Home: [ALL, '/home'],
  'Vessel switcher': [ALL, '/home', /^Switch vessel/],
  'Vessel status': [OFFICERS, '/home', /^Status/],
  'Clock change': [OFFICERS, '/home', 'Ship’s clocks', 'Record a change'],
  'Pending changes': [ALL, '/home', /^Sync:/],
  More: [ALL, '/more'],
  Presence: [ALL, '/presence'],
  'Own presence': [ABOARD, '/presence', /tap to change/],

  Transactions: [ALL, '/finance'],
  'Month filter': [ALL, '/finance', /^Month:/],
  'Category filter': [ALL, '/finance', 'Category'],
  'New expense': [ALL, '/finance', 'Add expense'],
  'New invoice': [OFFICERS, '/finance', 'Add expense', 'Invoice'],
  'New wage': [OFFICERS, '/finance', 'Add expense', 'Wage'],
  'Expense with errors': [ALL, '/finance', 'Add expense', 'Save expense'],
  Entry: [ALL, OWN_ENTRY],
  'Edit entry': [ALL, OWN_ENTRY, 'Edit'],
  'Delete entry': [ALL, OWN_ENTRY, 'Delete entry'],
  Invoice: [OFFICERS, INVOICE],
  Payment: [OFFICERS, INVOICE, 'Add payment'],
  Recategorise: [OFFICERS, INVOICE, 'Recategorise'],
  'To pay': [ALL, '/finance?tab=to-pay'],
  'To pay by supplier': [OFFICERS, BY_CREDITOR],
  'Pay several': [OFFICERS, BY_CREDITOR, A_CREDITOR, 'Pay all'],
  Dashboard: [OFFICERS, '/finance?tab=dashboard'],
  Recap: [OFFICERS, '/finance?tab=recap'],
  Budgets: [OFFICERS, '/finance?tab=budgets'],
  Rates: [OFFICERS, '/finance?tab=rates'],
  Rate: [MANAGER, '/finance?tab=rates', /^\w+ \d+: (1 )?USD/],
  'Recently deleted': [MANAGER, '/finance?tab=deleted'],

  Overview: [OFFICERS, '/compliance'],
  Alerts: [ALL, '/compliance?tab=alerts'],
  Alert: [ALL, '/compliance?tab=alerts&alert=:alerts'],
  'New alert': [ALL, '/compliance?tab=alerts', 'Raise alert'],
  Risks: [ALL, '/compliance?tab=risks'],
  Risk: [ALL, '/compliance?tab=risks&risk=:riskAssessments'],
  'New risk': [OFFICERS, '/compliance?tab=risks', 'Add risk assessment'],
  Procedures: [ALL, '/compliance?tab=procedures'],
  Procedure: [ALL, '/compliance?tab=procedures&procedure=:procedures'],
  'New procedure': [OFFICERS, '/compliance?tab=procedures', 'Add procedure'],

  Crew: [OFFICERS, '/crew'],
  Profile: [OFFICERS, '/crew?person=:crew'],
  'Crew list': [OFFICERS, '/crew', 'Crew list'],
  'Their hours': [OFFICERS, '/hours?person=:crew'],
  'Approve month': [OFFICERS, '/hours?person=:crew', 'Approve month'],
  'Own hours': [ABOARD, '/hours'],
  Day: [ABOARD, '/hours', 'Record today'],
  Certificates: [ALL, '/certificates'],
  Certificate: [ALL, '/certificates?certificate=:certificates'],
  'Add certificate': [ALL, '/certificates', 'Add certificate'],
  'New certificate': [ALL, '/certificates', 'Add certificate', 'Fill it in by hand'],
  Calendar: [ALL, '/calendar'],
  Trip: [ALL, '/calendar?trip=:visaTrips'],
  'New trip': [ALL, '/calendar', 'Add trip'],

  Documents: [ALL, '/documents'],
  Document: [ALL, '/documents?document=:documents'],
  'Full screen': [ALL, '/documents?document=:documents', 'Full screen'],
  'Delete document': [OFFICERS, '/documents?document=:documents', 'Delete'],
  'New document': [OFFICERS, '/documents', 'Add document'],

  Vessels: [MANAGER, '/admin?tab=vessels'],
  'New vessel': [MANAGER, '/admin?tab=vessels', 'Add vessel'],
  People: [OFFICERS, '/admin?tab=people'],
  'New person': [OFFICERS, '/admin?tab=people', 'Add person'],
  Person: [OFFICERS, PERSON],
  'Edit person': [OFFICERS, PERSON, 'Edit person'],
  'New assignment': [OFFICERS, PERSON, 'Add assignment'],
  Assignment: [OFFICERS, PERSON, /Current$/],
  Invitation: [OFFICERS, PERSON, 'Invite by e-mail'],
  'Temporary password': [OFFICERS, PERSON, 'Set a temporary password'],
  Deactivate: [OFFICERS, PERSON, 'Deactivate'],
  Categories: [MANAGER, '/admin?tab=categories'],
  'New category': [MANAGER, '/admin?tab=categories', 'Add category'],
  Settings: [OFFICERS, '/admin?tab=fleet'],
  'Edit settings': [MANAGER, '/admin?tab=fleet', 'Edit settings'],
  Log: [MANAGER, '/admin?tab=log'],
  'Outside the role': [CREW, '/admin'],

  Feed: [ALL, '/feed'],
  Account: [ALL, '/account'],
  Photo: [ALL, '/account', 'Change photo'],
  'E-mail address': [ALL, '/account', 'Change e-mail address'],
  Password: [ALL, '/account', 'Change password'],
  'Personal details': [ALL, '/account', 'Edit details'],

  // Last, since choosing a vessel rescopes every other screen.
  Budget: [MANAGER, '/finance?tab=budgets', /^Halcyon/, /^Berthing/],
};
