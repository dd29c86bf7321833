const SCREENS = {
  alerts: '/compliance?tab=alerts&alert=',
  riskAssessments: '/compliance?tab=risks&risk=',
  procedures: '/compliance?tab=procedures&procedure=',
  certificates: '/certificates?certificate=',
  vesselCertificates: '/certificates?certificate=',
  documents: '/documents?document=',
  expenses: '/finance?entry=',
  transfers: '/cash?transfer=',
  charters: '/charter?charter=',
  restDays: '/hours?day=',
  users: '/crew?person=',
  visaTrips: '/calendar?trip=',
};

/** The path that opens a record, for tables whose records have a screen of their own. */
export const recordLink = (table, id) => SCREENS[table] && SCREENS[table] + id;

/** The records that a screen's parameters may name, as `[{ table, id, parameter }]`. */
export const recordsNamedBy = (params) =>
  Object.entries(SCREENS).flatMap(([table, start]) => {
    const [, parameter] = /(\w+)=$/.exec(start);
    return params[parameter] ? { table, id: params[parameter], parameter } : [];
  });

/** The records that a link may name, as `[{ table, id }]`. */
export const linkedRecords = (link = '') =>
  Object.entries(SCREENS).flatMap(([table, start]) =>
    link.startsWith(start) ? { table, id: link.slice(start.length) } : [],
  );
