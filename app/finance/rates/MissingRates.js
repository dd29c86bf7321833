import { useState } from 'react';
import { describeGaps, latestGapsFirst } from '@/domain/finance/rates';
import { isManager } from '@/domain/roles';
import { Button, Notice } from '@/src/components';
import { useUser } from '@/src/hooks/records';
import { RateForm } from './RateForm';

/** Names the rates that a total lacks, and lets a manager set them all on the spot. */
export function MissingRates({ gaps }) {
  const manager = isManager(useUser());
  const [wanted, setWanted] = useState();
  const label = gaps.length === 1 ? `Set ${gaps[0].currency} rate` : `Set ${gaps.length} rates`;
  return (
    <>
      {gaps.length > 0 && (
        <Notice
          action={
            manager && <Button kind="quiet" label={label} onPress={() => setWanted(latestGapsFirst(gaps))} />
          }
        >
          {describeGaps(gaps)}. Those entries are left out of converted totals
          {manager ? '.' : ` until a manager sets ${gaps.length === 1 ? 'it' : 'them'}.`}
        </Notice>
      )}
      {wanted && <RateForm wanted={wanted} onClose={() => setWanted(undefined)} />}
    </>
  );
}
