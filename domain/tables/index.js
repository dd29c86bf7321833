import { counts, moneyAccounts, transfers } from './cash.js';
import { charters, settlements } from './charters.js';
import { closes, comments, lastHeard, remarks } from './closing.js';
import { certificates, restDays, vesselCertificates, visaTrips } from './crew.js';
import { documents } from './documents.js';
import { expenses, history } from './finance.js';
import { categories, organisations, vessels, weather } from './fleet.js';
import { imports, statementLines } from './imports.js';
import { accessLog, assignments, notifications, personalDetails, rosters, users } from './people.js';
import { budgets, fxRates } from './planning.js';
import { presence } from './presence.js';
import { pulses } from './pulses.js';
import { alerts, procedures, riskAssessments } from './safety.js';

/**
 * Every table, declared once for forms, queue, queries and server.
 *
 * reads(user)      the scopes that the user may query
 * schema           the fields that people write; without one, only the server's own jobs write the table
 * owner            the field naming who writes it straight to Firestore; without one, a command writes it
 * refusal(write)   why this user may not make this write, from the record and the organisation alone
 * overtaken(write) what has happened to the stored record, if that is a truer reason than any other to refuse a write
 * check(write)     the same, for a command, where it takes other records
 * derive(write)    fields that the server adds to a command's write
 * alsoWrites(write)  writes to other records that go with it
 * atCreation(record, user)  fields outside the schema that its owner's device adds to a new record
 * fixed            fields that never change
 * together         sets of fields that mean something only together, and so win or lose a conflict as one
 * lists            fields that change item by item
 * withdrawal(edit) the fields of an edit that may take access away, and so must not wait for its files
 * idOf(record)     the id, where it follows from the fields
 * files            fields that hold file paths
 * personal         carries `vesselIds`: the vessels whose captains can query it
 * monthsKept       stored by the month of `date`; a new device fetches this many months
 * keptWhile(record, { now, organisation })  and also these records, however old
 * understands(record)  false for a record that only a later version can show
 * createdByServer, deletable, restorable, losesQuietly, openToViewers, urgent(record)
 * title(record), labels   its words for people
 */
export const TABLES = {
  users,
  organisations,
  vessels,
  categories,
  fxRates,
  moneyAccounts,
  charters,
  expenses,
  transfers,
  counts,
  settlements,
  comments,
  closes,
  remarks,
  lastHeard,
  imports,
  statementLines,
  budgets,
  history,
  assignments,
  personalDetails,
  rosters,
  accessLog,
  restDays,
  certificates,
  vesselCertificates,
  visaTrips,
  documents,
  riskAssessments,
  procedures,
  alerts,
  presence,
  notifications,
  weather,
  pulses,
};

/** The table that each of these fields points into. */
export const REFERENCES = {
  accountId: 'moneyAccounts',
  fromAccountId: 'moneyAccounts',
  toAccountId: 'moneyAccounts',
  categoryId: 'categories',
  charterId: 'charters',
  expenseId: 'expenses',
  crewUserId: 'users',
  userId: 'users',
  vesselId: 'vessels',
};

/** The records that some fields point at, as `[{ field, table, id }]`. */
export const referencesIn = (fields) => [
  ...Object.entries(REFERENCES).flatMap(([field, table]) =>
    fields[field] ? { field, table, id: fields[field] } : [],
  ),
  ...(fields.split?.categoryIds ?? []).flatMap((categoryId) => referencesIn({ categoryId })),
];

export const PERSONAL_TABLES = Object.keys(TABLES).filter((table) => TABLES[table].personal);

export const tablePath = (orgId, table) =>
  table === 'users' || table === 'organisations' ? table : `organisations/${orgId}/${table}`;

export const filesOf = (table, record) =>
  (TABLES[table].files ?? []).flatMap((field) => record?.[field] ?? []);
