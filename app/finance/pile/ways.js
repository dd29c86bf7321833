// The ways to the pile from other screens. Each takes the `vessel` in view there, if there is one.
import { useWindowDimensions, View } from 'react-native';
import { countOf } from '@/domain/describe';
import { mayAddEntry } from '@/domain/finance/own';
import { Button, IconButton, Notice } from '@/src/components';
import { useGutter } from '@/src/hooks/layout';
import { useOpenLink } from '@/src/hooks/navigation';
import { usePileSize } from '@/src/hooks/receipts';
import { useUser } from '@/src/hooks/records';
import { space } from '@/src/theme';
import { useAddReceipts } from './useAddReceipts';

const ROOM_FOR_LABEL = 1360;

function useOpenPile(vessel) {
  const openLink = useOpenLink();
  return () => openLink(vessel ? `/receipts?for=${vessel.id}` : '/receipts');
}

export function PileButton({ vessel }) {
  const button = { icon: 'receipt-outline', label: 'Receipts', onPress: useOpenPile(vessel) };
  return useWindowDimensions().width >= ROOM_FOR_LABEL ? (
    <Button {...button} />
  ) : (
    <IconButton framed {...button} />
  );
}

function Waiting({ vessel, inset }) {
  const count = usePileSize();
  const open = useOpenPile(vessel);
  const margins = { paddingHorizontal: useGutter(), paddingTop: space.sm };
  useAddReceipts({ vesselId: vessel?.id });
  return (
    count > 0 && (
      <View style={inset && margins}>
        <Notice
          tone="accent"
          action={<Button kind="quiet" label="Check" aria-label="Check receipts" onPress={open} />}
        >
          {`${countOf(count, 'receipt waits', 'receipts wait')} on this device.`}
        </Notice>
      </View>
    )
  );
}

/** Says how many receipts wait. While it is on a screen, files that are dropped or pasted there join them. */
export const PileNotice = (props) => mayAddEntry(useUser()) && <Waiting {...props} />;
