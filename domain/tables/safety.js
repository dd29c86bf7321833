import { z } from 'zod';
import { locked } from '../refusal.js';
import { ALERT_STATES, alertState, isCritical } from '../vessel/alerts.js';
import { LONGEST_FILE_NAME } from '../vessel/papers.js';
import { riskBand, riskScore } from '../vessel/risk.js';
import { safetyOfficersOnly, vesselsServed, shipsCompanyOnly } from './access.js';
import { choice, date, file, id, optional, text, time } from './fields.js';

export const ALERT_LEVELS = { info: 'Info', warning: 'Warning', critical: 'Critical' };

const rating = () => z.int('Choose 1 to 5').min(1).max(5);
const vesselTable = { fixed: ['vesselId'], deletable: true, reads: vesselsServed };

export const riskAssessments = {
  ...vesselTable,
  schema: z
    .object({
      vesselId: id('Choose a vessel'),
      task: text(120, 'Enter the task'),
      hazards: text(2000, 'Describe the hazards'),
      likelihood: rating(),
      severity: rating(),
      controls: optional(text(4000)),
      reviewDate: date(),
    })
    .refine((risk) => risk.controls || riskBand(riskScore(risk)) !== 'high', {
      path: ['controls'],
      error: 'Controls required for high risk',
    }),
  refusal: safetyOfficersOnly('change risk assessments'),
  title: ({ task }) => `Risk assessment · ${task}`,
};

export const procedures = {
  ...vesselTable,
  schema: z.object({
    vesselId: id('Choose a vessel'),
    title: text(120, 'Enter a title'),
    body: text(20_000, 'Write the procedure'),
    attachments: z.array(file()).max(10, 'Attach at most 10 files').default([]),
    // Beside the paths rather than with them, since version 1.0 reads those.
    attachmentNames: optional(z.array(z.object({ path: file(), name: text(LONGEST_FILE_NAME) })).max(100)),
  }),
  files: ['attachments'],
  lists: ['attachments', 'attachmentNames'],
  derive: ({ after: { attachments, attachmentNames } }) => ({
    attachmentNames: attachmentNames?.filter(({ path }) => attachments.includes(path)),
  }),
  refusal: safetyOfficersOnly('change procedures'),
  title: ({ title }) => `Procedure · ${title}`,
};

// An alert is open until the server adds `state`, with `ackBy` and `ackAt`, or `closedBy` and `closedAt`.
export const alerts = {
  schema: z.object({
    vesselId: id('Choose a vessel'),
    level: choice(ALERT_LEVELS),
    text: text(500, 'Say what is wrong'),
    raisedBy: id(),
    raisedAt: time(),
  }),
  owner: 'raisedBy',
  reads: vesselsServed,
  understands: (alert) => alertState(alert) in ALERT_STATES,
  urgent: isCritical,
  refusal: (write) =>
    write.before ? locked('An alert cannot be edited once raised.') : shipsCompanyOnly(write),
  title: (alert) => `${ALERT_LEVELS[alert.level]} alert · ${alert.text}`,
};
