import { RATE_MISSING } from '@/domain/finance/rates';

export const ACCOUNT_ICONS = { cash: 'cash-outline', card: 'card-outline', bank: 'business-outline' };

export const cashBookLink = (account) => `/cash?account=${account.id}`;

/** What has to be said beside a balance, as `{ note, noteTone }`, and its `tone`. */
export function remarkOn({ account, balance }, complete) {
  const isBelowNothing = account.kind === 'cash' && balance.cents < 0;
  const words = [
    !complete && 'not complete yet',
    complete && isBelowNothing && 'below nothing',
    balance.gaps.length > 0 && RATE_MISSING,
    balance.estimates > 0 && 'includes an estimate',
  ]
    .filter(Boolean)
    .join(', ');
  const tone = isBelowNothing ? 'danger' : undefined;
  return words ? { tone, note: words[0].toUpperCase() + words.slice(1), noteTone: tone ?? 'caution' } : {};
}
