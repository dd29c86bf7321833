import { isViewer, PERMISSIONS, permissionsOf } from '@/domain/roles';

const ROLE_WORDS = {
  manager: 'Sees and manages the whole fleet: its money, people and papers.',
  captain:
    'Runs the vessels that they are assigned to. Sees all their spending, wages included, and manages their crew.',
  crew: 'Keeps their own hours, certificates and trips, and sees what is shared aboard.',
};

const VIEWER_WORDS = {
  manager: 'Reads and exports the whole fleet’s money, wages included.',
  captain: 'Reads and exports their vessels’ money, wages included, and sees each one’s status and position.',
};

export const PERMISSION_WORDS = {
  crewCanLogExpenses: 'Logs what they spend, and sees only their own entries.',
  keepsBooks:
    'Sees the vessel’s spending and budgets, and logs expenses and invoices. Never sees wages, and records no payments.',
  keepsSafety:
    'Changes procedures, risk assessments and the documents that they can see. Sees the crew’s certificates, and approves their hours, but not their own.',
  viewOnly:
    'For an accountant or a yacht’s owner. Changes nothing, sees no personal records, and is on no crew list.',
};

export const roleWords = (person) => (isViewer(person) ? VIEWER_WORDS : ROLE_WORDS)[person.role];

export const permissionNames = (person) =>
  permissionsOf(person)
    .map((name) => PERMISSIONS[name].label)
    .join('\n') || 'None';
