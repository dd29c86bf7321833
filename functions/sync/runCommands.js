import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { canRead } from '../../domain/policy.js';
import { invalid, Refusal, toReply } from '../../domain/refusal.js';
import { fieldValues, id, time } from '../../domain/tables/fields.js';
import { memberCall } from '../common/callable.js';
import { recordsOf } from '../common/store.js';
import { applyCommand } from './applyCommand.js';
import { followUp } from './followUp.js';

const input = z.object({
  commands: z
    .array(
      z.object({
        id: id('A command needs an id.'),
        name: z.string().max(40),
        input: z.unknown(),
        stamp: time(),
        was: fieldValues().optional(),
        madeAt: z.record(z.string(), time()).optional(),
      }),
    )
    .max(100, 'Send at most 100 commands at once.'),
});

async function carryOut(command, caller) {
  const { get } = recordsOf(caller.orgId);
  const touched = await applyCommand(command, caller);
  const [user, ...written] = await Promise.all([
    get('users', caller.id),
    ...touched.map(async (write) => ({ ...write, record: await get(write.table, write.id) })),
  ]);
  for (const write of written) await followUp(caller.orgId, write);
  return written
    .filter(({ table, record }) => canRead(user, table, record))
    .map(({ table, record }) => ({ table, record }));
}

async function resultOf(command, caller) {
  try {
    return { records: await carryOut(command, caller) };
  } catch (error) {
    if (error instanceof Refusal) return toReply(error.reason);
    logger.error(`The command ${command.name} failed`, error);
    return error.code === GrpcStatus.INVALID_ARGUMENT
      ? toReply(invalid('The database cannot store this change.'))
      : { error: true };
  }
}

/** Runs a device's queued commands in order. A refusal stops only its own command; a fault stops the rest. */
export const runCommands = memberCall({ input, timeoutSeconds: 120 }, async ({ commands }, { user }) => {
  const results = [];
  for (const command of commands) {
    const result = await resultOf(command, user);
    results.push({ id: command.id, ...result });
    if (result.error) break;
  }
  return { results };
});
