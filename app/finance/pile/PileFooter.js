import { StyleSheet } from 'react-native';
import { entryTitle } from '@/domain/finance/entries';
import { Button, Column, confirm, Row, showToast } from '@/src/components';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { usePileActions, usePileSize } from '@/src/hooks/receipts';
import { useNameOf } from '@/src/hooks/records';
import { colours, space } from '@/src/theme';

const DROP = {
  title: 'Drop this receipt?',
  message: 'It leaves the pile, and no entry is made of it.',
  confirmLabel: 'Drop receipt',
  danger: true,
};

/** What can be done with a receipt, always in reach. `children` is the button that saves it. */
export function PileFooter({ receipt, children }) {
  const office = useOffice();
  const nameOf = useNameOf();
  const { skip, drop, join, before } = usePileActions();
  const hasOthers = usePileSize() > 1;
  const earlier = receipt.page && before(receipt);
  const Layout = office ? Row : Column;

  async function joinToEarlier() {
    await join(receipt);
    showToast(earlier.entry ? `Page added to ${entryTitle(earlier.entry, nameOf)}` : 'Page added');
  }
  const askToDrop = async () => (await confirm(DROP)) && drop(receipt);

  return (
    <Layout
      gap="sm"
      align={office ? 'flex-end' : 'stretch'}
      style={[styles.footer, { paddingHorizontal: useGutter() }]}
    >
      <Row grow={office} wrap>
        {/* Each keeps its place from one receipt to the next. */}
        <Button grow={!office} label="Skip" disabled={!hasOthers} onPress={() => skip(receipt)} />
        <Button grow={!office} label="Join to the one before" disabled={!earlier} onPress={joinToEarlier} />
        <Button grow={!office} label="Drop" onPress={askToDrop} />
      </Row>
      <Column gap="sm" grow={office}>
        {children}
      </Column>
    </Layout>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colours.line },
});
