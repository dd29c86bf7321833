import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CONCERNS, toReview } from '@/domain/closing/review';
import { formatDate } from '@/domain/dates';
import { authorName, entryTitle } from '@/domain/finance/entries';
import { signed } from '@/domain/finance/value';
import { formatMoney } from '@/domain/money';
import {
  Column,
  EmptyState,
  IconButton,
  ListRow,
  ListWithDetail,
  Row,
  Text,
  Toggle,
  ToggleChip,
} from '@/src/components';
import { useThreads } from '@/src/hooks/closing';
import { useEntryGroups, useEntryMonths } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useOrganisation } from '@/src/hooks/records';
import { space } from '@/src/theme';
import { EntryDetail } from '../entry/EntryDetail';
import { MissingMonths, PeriodStepper } from '../period';
import { SelectionTools } from '../transactions/ListTools';
import { SelectableList } from '../transactions/ticks';
import { useSelection } from '../transactions/useSelection';
import { ReviewActions } from './ReviewActions';
import { ReviewDesk, toneOfConcern } from './ReviewDesk';

const ROW_HEIGHT = 56;
const ROWS_ABOVE = 3;
const FETCHED_AHEAD = 3;
const KEYS = 'J next · K back · A approve · Q query · C correct · X select';

function useRowOf() {
  const nameOf = useNameOf();
  const threads = useThreads();
  return ({ entry, concerns }) => ({
    title: entryTitle(entry, nameOf),
    subtitle: concerns.length ? (
      <Text variant="small" tone={toneOfConcern(concerns[0])} lines={1}>
        {concerns.map((name) => CONCERNS[name]).join(' · ')}
      </Text>
    ) : (
      authorName(entry, nameOf)
    ),
    value: formatMoney(signed(entry, entry.cents), entry.currency),
    status:
      (entry.approvedBy && 'Approved') ||
      (threads.get(entry.id)?.query && 'Queried') ||
      formatDate(entry.date, 'D MMM'),
  });
}

function Desk({ reviews, selection, onOpen }) {
  const [{ entry: openId }] = useParams();
  const rowOf = useRowOf();
  const list = useRef();
  const index = Math.max(
    0,
    reviews.findIndex(({ id }) => id === openId),
  );
  function step(by) {
    list.current?.scrollToOffset({ offset: (index - ROWS_ABOVE) * ROW_HEIGHT, animated: false });
    onOpen(reviews[index + by] ?? reviews[index]);
  }
  const draw = ({ item }) => (
    <Row gap="md" style={styles.row}>
      <Toggle
        bare
        label={`Select ${rowOf(item).title}`}
        value={selection.has(item)}
        onChange={() => selection.toggle(item)}
      />
      <Column grow>
        <ListRow {...rowOf(item)} selected={item === reviews[index]} onPress={() => onOpen(item)} />
      </Column>
    </Row>
  );
  return (
    <Row gap="md" align="stretch" grow>
      <FlatList
        ref={list}
        data={reviews}
        renderItem={draw}
        getItemLayout={(_, place) => ({ index: place, length: ROW_HEIGHT, offset: ROW_HEIGHT * place })}
        initialNumToRender={14}
        windowSize={2}
        style={styles.list}
      />
      <ReviewDesk
        review={reviews[index]}
        coming={reviews.slice(index + 1, index + 1 + FETCHED_AHEAD)}
        onStep={step}
        onOpen={onOpen}
        onSelect={() => selection.toggle(reviews[index])}
      />
    </Row>
  );
}

export function Review({ vessel, period }) {
  const office = useOffice();
  const [{ entry: openId }, setParams] = useParams();
  const [withApproved, setWithApproved] = useState(false);
  const { closed } = useOrganisation();
  const { groups, missing } = useEntryMonths(period.months, vessel?.id);
  const allGroups = useEntryGroups(vessel?.id);
  const all = useMemo(() => toReview(groups, closed, allGroups), [groups, closed, allGroups]);
  const waiting = useMemo(() => all.filter(({ entry }) => !entry.approvedBy), [all]);
  const reviews = withApproved ? all : waiting;
  const entries = useMemo(() => reviews.map(({ entry }) => entry), [reviews]);
  const selection = useSelection(entries, ReviewActions);
  const rowOf = useRowOf();
  const open = ({ id }) => setParams({ entry: id });

  const progress = <Text variant="strong">{`${waiting.length} of ${all.length} to review`}</Text>;
  const approvedChip = <ToggleChip label="Show approved" value={withApproved} onChange={setWithApproved} />;
  const empty =
    missing.length === 0 ? (
      <EmptyState
        icon="checkmark-done-outline"
        title={`Nothing to review for ${period.label}`}
        text={all.length > 0 ? 'Every entry is approved.' : 'No entry counts in it. Choose another month.'}
      />
    ) : null;

  if (office) {
    return (
      <Column grow style={styles.page}>
        <Row gap="md" wrap>
          {reviews.length > 0 && (
            <Toggle
              label="Select all"
              value={selection.allChosen}
              onChange={selection.allChosen ? selection.stop : selection.chooseAll}
            />
          )}
          {approvedChip}
          {selection.active ? (
            <SelectionTools selection={selection} />
          ) : (
            <>
              {progress}
              <Text variant="small" align="right" grow>
                {KEYS}
              </Text>
            </>
          )}
        </Row>
        <MissingMonths months={missing} />
        {reviews.length > 0 ? <Desk reviews={reviews} selection={selection} onOpen={open} /> : empty}
      </Column>
    );
  }
  const header = (
    <>
      <Row between wrap>
        <PeriodStepper />
        {approvedChip}
      </Row>
      <Row between>
        {progress}
        <IconButton icon="checkbox-outline" label="Select entries" onPress={selection.start} />
      </Row>
      <MissingMonths months={missing} />
    </>
  );
  return (
    <ListWithDetail detail={openId && <EntryDetail key={openId} id={openId} />}>
      <SelectableList
        entries={entries}
        rowOf={(entry) => rowOf(reviews[entries.indexOf(entry)])}
        selection={selection}
        onOpen={open}
        header={header}
        empty={empty}
      />
    </ListWithDetail>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.xl, paddingTop: space.md },
  list: { flexGrow: 0, flexShrink: 0, width: '30%', maxWidth: 420 },
  row: { height: ROW_HEIGHT, paddingLeft: 2 },
});
