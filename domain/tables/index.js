import { certificates, restDays, vesselCertificates, visaTrips } from './crew.js';
import { documents } from './documents.js';
import { budgets, expenses, fxRates, history } from './finance.js';
import { categories, organisations, vessels, weather } from './fleet.js';
import { accessLog, assignments, checkIns, notifications, personalDetails, users } from './people.js';
import { presence } from './presence.js';
import { alerts, procedures, riskAssessments } from './safety.js';

/**
 * Every table, declared once for forms, queue, queries and server.
 *
 * reads(user)      the scopes that the user may query
 * schema           the fields that people write; without one, only the server's own jobs write the table
 * owner            the field naming who writes it straight to Firestore; without one, a command writes it
 * refusal(write)   why this user may not make this write, from the record alone
 * check(write)     the same, for a command, where it takes other records
 * derive(write)    fields that the server adds to a command's write
 * fixed            fields that never change
 * uncontested      fields that a command changes without competing with other edits
 * idOf(record)     the id, where it follows from the fields
 * files            fields that hold file paths
 * personal         carries its person's `vesselIds`, so that their captains can query it
 * monthsKept       stored by the month of `date`; a new device fetches this many months
 * createdByServer, deletable, losesQuietly, urgent(record)
 * title(record), labels   its words for people
 */
export const TABLES = {
  users,
  organisations,
  vessels,
  categories,
  fxRates,
  expenses,
  budgets,
  history,
  assignments,
  personalDetails,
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
  checkIns,
};

export const PERSONAL_TABLES = Object.keys(TABLES).filter((table) => TABLES[table].personal);

export const tablePath = (orgId, table) =>
  table === 'users' || table === 'organisations' ? table : `organisations/${orgId}/${table}`;

export const filesOf = (table, record) =>
  (TABLES[table].files ?? []).flatMap((field) => record?.[field] ?? []);
