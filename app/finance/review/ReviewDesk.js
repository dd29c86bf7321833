import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CONCERNS } from '@/domain/closing/review';
import { isRestorable } from '@/domain/finance/deleted';
import { entryTitle, pagesOf } from '@/domain/finance/entries';
import { isPaidOnEntry } from '@/domain/finance/payments';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import {
  Button,
  Column,
  EmptyState,
  Panel,
  RecordNotices,
  Row,
  showToast,
  Tag,
  Text,
  useAnyLayer,
} from '@/src/components';
import { useKeys } from '@/src/device/keys';
import { explainError } from '@/src/diagnostics';
import { useNow } from '@/src/hooks/clock';
import { useClosingActions } from '@/src/hooks/closing';
import { useFile } from '@/src/hooks/files';
import { useNameOf, useUser } from '@/src/hooks/records';
import { space } from '@/src/theme';
import { RestoreButton } from '../entry/EntryActions';
import { EntryFacts } from '../entry/EntryFacts';
import { openEntryForm } from '../entry/EntryFormHost';
import { EntryHistory } from '../entry/EntryHistory';
import { Payments } from '../entry/Payments';
import { ReceiptPages } from '../receipt/ReceiptPages';
import { CommentForm } from './CommentForm';
import { StandingNotices, useMayApprove } from './Standing';
import { Thread } from './Thread';

export const toneOfConcern = (name) => (['selfPaid', 'deleted'].includes(name) ? 'danger' : 'caution');

function FetchAhead({ entry }) {
  useFile(pagesOf(entry)[0]);
  return null;
}

/** One entry with its receipt large beside it. `coming` are the next ones, and `onStep(by)` moves along the list. */
export function ReviewDesk({ review: { entry, concerns }, coming, onStep, onOpen, onSelect }) {
  const user = useUser();
  const now = useNow();
  const nameOf = useNameOf();
  const { approve } = useClosingActions();
  const mayApprove = useMayApprove()(entry);
  const [asking, setAsking] = useState(false);
  const isOpen = !entry.deletedAt && !entry.approvedBy && !entry.closedIn;

  async function approveAndGoOn() {
    await approve([entry]);
    onStep(1);
  }
  const ask = () => setAsking(!entry.deletedAt);
  const correct = () =>
    isOpen && openEntryForm({ entry, correcting: entry.createdBy !== user.id, onSaved: onOpen });
  const keys = {
    j: () => onStep(1),
    arrowdown: () => onStep(1),
    k: () => onStep(-1),
    arrowup: () => onStep(-1),
    // A key that is held down would approve what nobody has seen.
    a: ({ repeat }) =>
      repeat || approveAndGoOn().catch((error) => showToast(explainError(error), { tone: 'danger' })),
    q: ask,
    c: correct,
    x: onSelect,
  };
  useKeys(useAnyLayer() ? {} : keys);

  return (
    <Row gap="md" align="stretch" grow>
      <Panel style={styles.facts} role="region">
        <ScrollView key={entry.id} tabIndex={0} contentContainerStyle={styles.scrolled}>
          <Column gap="none">
            <Text variant="overline">{`${EXPENSE_KINDS[entry.kind]} · ${nameOf('vessels', entry.vesselId)}`}</Text>
            <Text variant="heading" role="heading" aria-level={2} aria-live="polite">
              {entryTitle(entry, nameOf)}
            </Text>
          </Column>
          {concerns.length > 0 && !entry.deletedAt && (
            <Row wrap gap="xs">
              {concerns.map((name) => (
                <Tag key={name} label={CONCERNS[name]} tone={toneOfConcern(name)} />
              ))}
            </Row>
          )}
          <RecordNotices table="expenses" id={entry.id} />
          <StandingNotices entry={entry} />
          <EntryFacts entry={entry} />
          <Thread entry={entry} />
          {!isPaidOnEntry(entry) && <Payments entry={entry} />}
          <EntryHistory entry={entry} />
        </ScrollView>
        <Row gap="xs" wrap>
          {mayApprove && (
            <Button
              grow
              kind="primary"
              label={entry.deletedAt ? 'Approve the deletion' : 'Approve'}
              onPress={approveAndGoOn}
            />
          )}
          {entry.deletedAt ? (
            isRestorable(entry, now) && <RestoreButton grow entry={entry} />
          ) : (
            <Button grow label="Query" onPress={ask} />
          )}
          {isOpen && <Button grow label="Correct" onPress={correct} />}
          <Button grow label="Next" repeatable onPress={() => onStep(1)} />
        </Row>
      </Panel>
      {pagesOf(entry).length > 0 ? (
        <ReceiptPages key={entry.id} entry={entry} />
      ) : (
        <Panel grow>
          <EmptyState icon="receipt-outline" title="No receipt" />
        </Panel>
      )}
      {coming.map((next) => (
        <FetchAhead key={next.id} entry={next.entry} />
      ))}
      {asking && <CommentForm entry={entry} kind="question" onClose={() => setAsking(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { width: '44%', minWidth: 280, maxWidth: 400 },
  scrolled: { gap: space.md },
});
