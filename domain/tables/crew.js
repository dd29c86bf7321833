import { z } from 'zod';
import { futureDateRefusal } from '../crew/pastDates.js';
import { addDays, formatDate, latestDate } from '../dates.js';
import { invalid, locked, NOT_YOUR_VESSEL } from '../refusal.js';
import { isOfficer, listedOn, looksAfterSafety, maySendRecord } from '../roles.js';
import { officersOnly, ownAndCrewsIf, vesselsRun } from './access.js';
import { date, file, id, optional, text } from './fields.js';

export const APPROVED_DAY = locked('Approved by captain; ask to reopen');
export const FUTURE_DAY = invalid('Days in the future cannot be edited.');
export const LONGEST_REMINDER = 365;

const personalTable = {
  owner: 'userId',
  personal: true,
  reads: ownAndCrewsIf(looksAfterSafety),
  atCreation: (_, user) => ({ vesselIds: listedOn(user) }),
};

// The server adds `approvedBy`, `approverName` and `approvedAt`.
export const restDays = {
  ...personalTable,
  schema: z.object({ userId: id(), vesselId: id(), date: date(), cells: z.string().regex(/^[01]{48}$/) }),
  idOf: (day) => `${day.userId}_${day.date}`,
  atCreation(day, user) {
    const isConcerned = (vesselId) =>
      vesselId === day.vesselId ||
      user.vesselIds.includes(vesselId) ||
      addDays(day.date, -1) <= user.formerVessels?.[vesselId]?.to;
    return { vesselIds: listedOn(user).filter(isConcerned) };
  },
  fixed: ['date'],
  deletable: true,
  monthsKept: 3,
  refusal({ user, before, after, now }) {
    if (before?.approvedBy) return APPROVED_DAY;
    if (after.date > latestDate(now)) return FUTURE_DAY;
    return !maySendRecord(user, after, now) && NOT_YOUR_VESSEL;
  },
  title: (day) => `Hours of rest · ${formatDate(day.date, 'D MMM')}`,
};

const REMIND_RANGE = `Enter 1 to ${LONGEST_REMINDER} days`;

const certificateTable = (holder) => ({
  schema: z
    .object({
      ...holder,
      type: text(120, 'Enter the type of certificate'),
      number: optional(text(60)),
      issuedOn: date('Choose the date of issue'),
      expiresOn: optional(date()),
      remindDays: z.coerce
        .number(REMIND_RANGE)
        .int(REMIND_RANGE)
        .min(1, REMIND_RANGE)
        .max(LONGEST_REMINDER, REMIND_RANGE)
        .default(30),
      filePath: optional(file()),
    })
    .refine(({ issuedOn, expiresOn }) => !expiresOn || expiresOn >= issuedOn, {
      path: ['expiresOn'],
      error: 'Expiry must be on or after the date of issue',
    }),
  together: [['issuedOn', 'expiresOn']],
  files: ['filePath'],
  deletable: true,
  title: ({ type }) => `Certificate · ${type}`,
});

const issuedInFuture = (write) => futureDateRefusal('issuedOn', write);

export const certificates = {
  ...personalTable,
  ...certificateTable({ userId: id() }),
  refusal: issuedInFuture,
};

export const vesselCertificates = {
  ...certificateTable({ vesselId: id('Choose a vessel') }),
  fixed: ['vesselId'],
  reads: vesselsRun,
  refusal: (write) => officersOnly('change a vessel’s certificates')(write) || issuedInFuture(write),
};

export const visaTrips = {
  ...personalTable,
  reads: ownAndCrewsIf(isOfficer),
  schema: z
    .object({
      userId: id(),
      country: text(60, 'Enter a country'),
      visaType: text(60, 'Enter the type of visa'),
      entryDate: date(),
      exitDate: date(),
      note: optional(text(500)),
    })
    .refine(({ entryDate, exitDate }) => exitDate >= entryDate, {
      path: ['exitDate'],
      error: 'Exit must be on or after entry',
    }),
  together: [['entryDate', 'exitDate']],
  deletable: true,
  title: ({ country }) => `Visa trip · ${country}`,
};
