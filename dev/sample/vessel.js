import { addDays, DAY, HOUR, MINUTE } from '../../domain/dates.js';
import { filePath } from '../../domain/files.js';
import { isCaptain, isCrew, isViewer } from '../../domain/roles.js';
import { textPdf } from './pdf.js';

// Off Antigua, in Antibes and in Palma. Every fourth vessel shares no position.
const PLACES = [
  [
    { lastLat: 17.04, lastLon: -61.465 },
    { tempC: 27, windKn: 18, windDir: 70, waveM: 1.8 },
  ],
  [
    { lastLat: 43.587, lastLon: 7.13 },
    { tempC: 12, windKn: 9, windDir: 315, waveM: 0.3 },
  ],
  [
    { lastLat: 39.563, lastLon: 2.638 },
    { tempC: 14, windKn: 6, windDir: 225 },
  ],
  [],
];

const DOCUMENTS = [
  ['Ship’s papers', 'Hull and machinery policy', 'list'],
  ['Ship’s papers', 'Management agreement', 'managers'],
  ['Plans', 'Fire and safety plan', 'all'],
  ['Manuals', 'Crew handbook', 'all'],
  ['Manuals', 'Watermaker manual', 'all'],
];

const RISKS = [
  [
    'Working aloft on the mast',
    'Fall from height; radar emissions',
    3,
    5,
    'Permit to work. Harness and second line. Radars isolated.',
  ],
  ['Bunkering', 'Fuel spill; fire', 2, 4, 'Scuppers plugged. Spill kit at the manifold. Radio watch.'],
  ['Washing down', 'Slips on wet teak', 2, 2],
];

const PROCEDURES = {
  'Man overboard': [
    'Shout, throw the lifebuoy and keep pointing.',
    'Press MOB on the plotter and sound the alarm.',
    'Turn towards the casualty’s side.',
    'Launch the rescue tender.',
  ],
  'Night rounds': [
    'Check the bilges and the engine room each hour.',
    'Check lines, fenders or the anchor bearing.',
    'Call the captain if the wind passes 25 knots.',
  ],
};

const ALERTS = [
  ['warning', 'Port generator is running hot; load moved to starboard.', 2 * HOUR],
  ['info', 'Fire drill on Saturday at 10:00.', 30 * HOUR, 'acknowledged'],
];
const MENDED = [
  'Passerelle handrail is loose.',
  'Stern light is out.',
  'Shore power trips under load.',
  'Forward bilge alarm sounds at random.',
];

function addPdf({ addFile, random }, table, id, title, lines) {
  const path = filePath(table, id, random.id(), 'pdf');
  addFile(path, textPdf(title, lines));
  return path;
}

function addPapers(sample, { id: vesselId, name }, company) {
  const { add, random, today, now } = sample;
  const common = () => ({ id: random.id(), vesselId, updatedAt: now - random.int(5, 300) * DAY });
  for (const [folder, title, visibility] of DOCUMENTS) {
    const paper = add('documents', {
      ...common(),
      folder,
      title,
      visibility,
      allowedUserIds: company
        .filter(isCrew)
        .slice(0, Number(visibility === 'list'))
        .map(({ id }) => id),
    });
    paper.filePath = addPdf(sample, 'documents', paper.id, title, [name]);
  }
  for (const [task, hazards, likelihood, severity, controls] of RISKS) {
    add('riskAssessments', {
      ...common(),
      task,
      hazards,
      likelihood,
      severity,
      controls,
      reviewDate: addDays(today, random.int(20, 300)),
    });
  }
  for (const [title, steps] of Object.entries(PROCEDURES)) {
    const procedure = add('procedures', {
      ...common(),
      title,
      body: steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    });
    procedure.attachments = [addPdf(sample, 'procedures', procedure.id, `${title}: checklist`, [name])];
  }
}

export function addVesselRecords(sample) {
  const { add, records, random, now } = sample;
  records.vessels.forEach((vessel, index) => {
    const vesselId = vessel.id;
    const company = records.users.filter((user) => user.vesselIds.includes(vesselId) && !isViewer(user));
    const captain = company.find(isCaptain);
    const [position, weather] = PLACES[index % PLACES.length];
    if (position) {
      Object.assign(vessel, position, { positionAt: vessel.lastHeardAt });
      add('weather', { id: vesselId, vesselId, ...weather, fetchedAt: now - 20 * MINUTE });
    }

    for (const person of company) {
      const elsewhere = records.presence.some(({ userId }) => userId === person.id);
      const away = { 3: 'leave', 5: vessel.status === 'underway' ? 'aboard' : 'ashore' };
      const usual = away[company.indexOf(person) % 6] ?? 'aboard';
      add('presence', {
        userId: person.id,
        vesselId,
        state: elsewhere ? 'ashore' : usual,
        changedAt: now - random.int(70, 4000) * MINUTE,
      });
    }
    const mended = ['warning', MENDED[index % MENDED.length], 9 * DAY + index * 31 * HOUR, 'closed'];
    for (const [level, text, age, state] of index ? [mended] : [...ALERTS, mended]) {
      add('alerts', {
        vesselId,
        level,
        text,
        state,
        raisedBy: company.at(-1).id,
        raisedAt: now - age,
        ...(state && { ackBy: captain.id, ackAt: now - age + 6 * MINUTE }),
        ...(state === 'closed' && { closedBy: captain.id, closedAt: now - age + 5 * HOUR }),
      });
    }
    addPapers(sample, vessel, company);
  });
}
