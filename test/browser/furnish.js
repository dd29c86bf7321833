import { textPdf } from '../../dev/sample/pdf.js';
import { recordLink } from '../../domain/links.js';
import { cellsOf } from '../../domain/rest.js';

export const LONG = 'Wolfeschlegelsteinhausenbergerdorff-Montgomery <b>y Borbón';

/** One record of each kind, all with the same `id` and a very long name, belonging to this person and their vessel. */
export async function furnish(fleet, { id: userId, vesselIds }, id) {
  const [vesselId, date] = [vesselIds[0], fleet.today];
  const filePath = await fleet.putFile('documents', id, textPdf('Plan', []), 'pdf');
  const records = {
    expenses: fleet.expense({ vesselId, note: LONG, createdBy: userId }),
    alerts: { vesselId, level: 'warning', text: LONG, raisedBy: userId, raisedAt: Date.now() },
    riskAssessments: { vesselId, task: LONG, hazards: LONG, likelihood: 2, severity: 2, reviewDate: date },
    procedures: { vesselId, title: LONG, body: LONG, attachments: [] },
    documents: { vesselId, title: LONG, folder: 'Plans', filePath, visibility: 'all', allowedUserIds: [] },
    certificates: { userId, vesselIds, type: LONG, number: '1', issuedOn: date, remindDays: 30 },
    visaTrips: { userId, vesselIds, country: LONG, visaType: 'C1/D', entryDate: date, exitDate: date },
  };
  await Promise.all([
    ...Object.entries(records).map(([table, fields]) => fleet.put(table, { id, ...fields })),
    fleet.put('restDays', { userId, vesselIds, vesselId, date, cells: cellsOf([1, 23]) }),
  ]);
  return Object.keys(records).map((table) => recordLink(table, id));
}

/** A float that the deckhand holds, a card with a line from its bank, a transfer, and two charters, one of them settled. */
export async function furnishBooks(fleet) {
  const { halcyon, manager, captain, crew, today: date } = fleet;
  const put = (table, fields) => fleet.put(table, { vesselId: halcyon.id, ...fields });
  const money = { cents: 80_000, currency: 'EUR' };
  const account = { name: LONG, currency: 'EUR', openingCents: 0, openedOn: date };
  const charter = { guest: LONG, startDate: date, endDate: date, currency: 'EUR' };
  const ends = { fromAccountId: 'card', toAccountId: 'float', sent: money, received: money };
  const holding = { heldAccounts: { float: halcyon.id }, heldUntil: { float: '2099-12-31' } };
  Object.assign(crew, holding);
  await Promise.all([
    put('moneyAccounts', { ...account, id: 'float', kind: 'cash', holderId: crew.id }),
    put('moneyAccounts', { ...account, id: 'card', kind: 'card' }),
    fleet.change('users', crew.id, holding),
    fleet.put('imports', {
      importId: 'bank',
      fileName: LONG,
      table: 'statementLines',
      at: Date.now(),
      by: manager.id,
      byName: LONG,
      count: 1,
      items: [],
      statement: { accountId: 'card', from: date, to: date },
    }),
    put('transfers', {
      ...ends,
      kind: 'withdrawal',
      date,
      movedAt: Date.now(),
      note: LONG,
      createdBy: captain.id,
    }),
    put('statementLines', {
      ...money,
      cents: -7215,
      accountId: 'card',
      date,
      description: `POISSONNERIE ${LONG}`,
    }),
    put('charters', charter),
    put('charters', { ...charter, id: 'past', settledOn: date, settledByName: LONG }),
    put('settlements', { id: 'past', date, lines: [], money: [] }),
  ]);
}
