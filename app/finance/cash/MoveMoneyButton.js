import { useState } from 'react';
import { TRANSFER_KINDS } from '@/domain/cash/transfers';
import { Button, OptionSheet } from '@/src/components';
import { useAccounts } from '@/src/hooks/cash';
import { useNameOf } from '@/src/hooks/records';
import { TransferForm } from './TransferForm';

const ICONS = {
  moneyIn: 'enter-outline',
  topUp: 'card-outline',
  withdrawal: 'cash-outline',
  advance: 'arrow-redo-outline',
  return: 'arrow-undo-outline',
  exchange: 'swap-horizontal',
  moneyOut: 'exit-outline',
};
const KINDS = Object.entries(TRANSFER_KINDS).map(([value, { label, detail }]) => ({
  value,
  label,
  detail,
  icon: ICONS[value],
}));

/** Asks which kind of transfer, and on which vessel if that is not plain. It starts from the `account` in view. */
export function MoveMoneyButton({ vesselId, account, ...button }) {
  const nameOf = useNameOf();
  const vesselIds = [...new Set(useAccounts(vesselId).map((each) => each.vesselId))];
  const [asking, setAsking] = useState();
  const [chosen, setChosen] = useState({});
  const close = () => setAsking(undefined);
  function next(choices) {
    setChosen(choices);
    setAsking(['vesselId', 'kind'].find((name) => !choices[name]) ?? 'form');
  }
  return (
    <>
      <Button
        label="Move money"
        icon="swap-horizontal"
        onPress={() => next(vesselIds.length === 1 ? { vesselId: vesselIds[0] } : {})}
        {...button}
      />
      {asking === 'vesselId' && (
        <OptionSheet
          title="Vessel"
          options={vesselIds.map((value) => ({ value, label: nameOf('vessels', value) }))}
          onChange={(id) => next({ vesselId: id })}
          onClose={close}
        />
      )}
      {asking === 'kind' && (
        <OptionSheet
          overline="None of these is spending"
          title="Move money"
          options={KINDS}
          onChange={(kind) => next({ ...chosen, kind })}
          onClose={close}
        />
      )}
      {asking === 'form' && <TransferForm {...chosen} account={account} onClose={close} />}
    </>
  );
}
