import { useState } from 'react';
import { describeGap } from '@/domain/finance/rates';
import { isManager } from '@/domain/roles';
import { Button, Notice } from '@/src/components';
import { useUser } from '@/src/hooks/records';
import { RateForm } from './RateForm';

const MOST_NAMED = 2;

/** Names the rates that a total lacks, latest first, and lets a manager set them on the spot. */
export function MissingRates({ gaps }) {
  const manager = isManager(useUser());
  const [setting, setSetting] = useState();
  const latest = [...gaps].sort((a, b) => b.month.localeCompare(a.month)).slice(0, MOST_NAMED);
  return (
    <>
      {latest.map((gap) => (
        <Notice
          key={describeGap(gap)}
          action={
            manager && (
              <Button kind="quiet" label={`Set ${gap.currency} rate`} onPress={() => setSetting(gap)} />
            )
          }
        >
          {describeGap(gap)}. Those entries are left out of converted totals
          {manager ? '.' : ' until a manager sets it.'}
        </Notice>
      ))}
      {gaps.length > MOST_NAMED && (
        <Notice>{gaps.length} rates are missing in all. The Rates tab lists them.</Notice>
      )}
      {setting && <RateForm {...setting} onClose={() => setSetting(undefined)} />}
    </>
  );
}
