import { useState } from 'react';
import { formatMonth } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { distinctGaps } from '@/domain/finance/rates';
import { Button, Column, confirm, Icon, ListRow, Notice, showToast, Text } from '@/src/components';
import { useClosed, useClosingActions } from '@/src/hooks/closing';
import { useRates } from '@/src/hooks/finance';
import { useOpenLink } from '@/src/hooks/navigation';
import { useOnline } from '@/src/hooks/sync';
import { useVesselScope } from '@/src/hooks/vessels';
import { MissingRates } from '../rates/MissingRates';
import { useObstacles } from './useObstacles';

/** For a manager: what stands in the way of closing a vessel's month, and the button that closes it. */
export function OpenMonth({ vessel, month }) {
  const online = useOnline();
  const { rateFor } = useRates();
  const openLink = useOpenLink();
  const { select } = useVesselScope();
  const { close } = useClosingActions();
  const closed = useClosed(vessel.id);
  const { obstacles, earlier, ...known } = useObstacles(vessel.id, month);
  // The server also sees the months that are too old to be on this device.
  const [found, setFound] = useState([]);
  const [lastClosed, setLastClosed] = useState();
  const gaps = distinctGaps([...known.gaps, ...found.filter((gap) => !rateFor(gap.month, gap.currency))]);
  const name = formatMonth(month);

  async function ask() {
    const message = [
      earlier > 0 && closed && `This also closes the ${countOf(earlier, 'open month')} before it.`,
      !closed && 'This also closes every month before it.',
      'Its entries are approved, and its figures and rates are fixed. What arrives later counts in the next month.',
    ];
    const question = {
      title: `Close ${name} for ${vessel.name}?`,
      message: message.filter(Boolean).join('\n\n'),
      confirmLabel: 'Close month',
    };
    if (!(await confirm(question))) return;
    const outcome = await close(vessel.id, month, setLastClosed).finally(() => setLastClosed(undefined));
    if (outcome.gaps) setFound(outcome.gaps);
    showToast(
      outcome.gaps ? 'Not closed: a rate is missing' : `${name} is closed`,
      outcome.gaps && { tone: 'caution' },
    );
  }

  function mend({ link }) {
    select(vessel.id);
    openLink(link);
  }
  return (
    <>
      <MissingRates gaps={gaps} />
      {obstacles.length + gaps.length === 0 && <Notice tone="good">Nothing stands in the way.</Notice>}
      <Column gap="none" style={{ flexGrow: 1 }}>
        {obstacles.map(({ link, ...row }) => (
          <ListRow
            key={link}
            {...row}
            lines={4}
            iconTone="caution"
            trailing={<Icon name="chevron-forward" size={16} />}
            onPress={() => mend({ link })}
          />
        ))}
      </Column>
      {lastClosed && (
        <Text variant="small" aria-live="polite">{`Closed up to ${formatMonth(lastClosed)} so far.`}</Text>
      )}
      <Button
        kind="primary"
        icon="lock-closed-outline"
        label={`Close ${formatMonth(month, 'MMMM')}`}
        aria-label={`Close ${formatMonth(month, 'MMMM')} for ${vessel.name}`}
        disabled={(gaps.length > 0 && 'Set the rates to close') || (!online && 'Connect to close')}
        onPress={ask}
      />
    </>
  );
}
