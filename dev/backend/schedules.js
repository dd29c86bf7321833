import { addressOf, functionUrl } from '../addresses.js';

// The emulator never fires a schedule, but runs a scheduled function when it is posted to.

export async function runSchedule(name, generation = 0) {
  // The number counts how often triggers have been switched off and on again.
  const response = await fetch(functionUrl(`${name}-${generation}`), { method: 'POST' });
  if (!response.ok) throw new Error(`The scheduled function ${name} answered ${response.status}.`);
}

export async function listFunctions() {
  const { backends } = await (await fetch(`${addressOf('functions')}/backends`)).json();
  return backends.flatMap((backend) => backend.functionTriggers);
}

export async function runAllSchedules() {
  for (const trigger of await listFunctions()) {
    if (trigger.schedule) await runSchedule(trigger.name);
  }
}
