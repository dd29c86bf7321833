import { addressOf, functionUrl } from '../addresses.js';

// The emulator never fires a schedule, but runs a scheduled function when it is posted to.

export async function runSchedule(name) {
  const response = await fetch(functionUrl(`${name}-0`), { method: 'POST' });
  if (!response.ok) throw new Error(`The scheduled function ${name} answered ${response.status}.`);
}

export async function runAllSchedules() {
  const { backends } = await (await fetch(`${addressOf('functions')}/backends`)).json();
  for (const trigger of backends.flatMap((backend) => backend.functionTriggers)) {
    if (trigger.schedule) await runSchedule(trigger.name);
  }
}
