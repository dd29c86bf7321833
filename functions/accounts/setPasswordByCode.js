import { passwordByCode } from '../../domain/accounts.js';
import { openCall } from '../common/callable.js';
import { redeemMemberCode } from './members.js';
import { replacePassword } from './signIns.js';

const limit = { name: 'setPasswordByCode', calls: 60, minutes: 60 };

export const setPasswordByCode = openCall(
  { input: passwordByCode, limit },
  async ({ purpose, password, ...proof }) => {
    await replacePassword(await redeemMemberCode(purpose, proof), password);
  },
);
