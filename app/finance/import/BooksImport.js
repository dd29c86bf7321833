import { useCallback, useMemo, useState } from 'react';
import { inCurrencyOrder } from '@/domain/currencies';
import { countOf } from '@/domain/describe';
import { NO_VESSEL } from '@/domain/import/books/names';
import { formatMoney, sumOf } from '@/domain/money';
import { Button, FirstFew, Grid, ListRow, Notice, Panel, Row, showToast, StatTile } from '@/src/components';
import { afterPaint } from '@/src/device/paint';
import { useImportActions, useLookUp } from '@/src/hooks/imports';
import { useMonths, useNameOf, useOrganisation, useReceived } from '@/src/hooks/records';
import { useOnline } from '@/src/hooks/sync';
import { countIn } from './kinds';
import { Reading, useReading } from './Reading';
import { UnknownNames } from './UnknownNames';

function Totals({ kind, saves }) {
  const amounts = saves.map(({ values }) => kind.moneyOf(values));
  return (
    <Grid min={160} most={4}>
      {inCurrencyOrder(amounts.map(({ currency }) => currency)).map((currency) => {
        const its = amounts.flatMap((each) => (each.currency === currency ? each.cents : []));
        return (
          <StatTile
            key={currency}
            label={`Total in ${currency}`}
            value={formatMoney(sumOf(its), currency)}
            note={countIn(kind.table, its.length)}
          />
        );
      })}
    </Grid>
  );
}

/** What saving would do, which `isReady` once the device has whatever the fleet may hold already. */
function usePlan(kind, { drafts }, fleet) {
  const get = useLookUp(kind.table);
  const { closed } = useOrganisation();
  const months = useMemo(
    () => [...new Set(drafts.flatMap(({ values }) => kind.monthOf?.(values) ?? []))],
    [kind, drafts],
  );
  const { groups, missing } = useMonths('expenses', months);
  const isReady = useReceived(kind.table) && missing.length === 0;
  return useMemo(() => {
    const plan = kind.plan(drafts, get, fleet);
    const logged = groups.flatMap(({ records }) => records.filter(({ deletedAt }) => !deletedAt));
    return { ...plan, isReady, remarks: kind.remarksOn(plan.saves, { closed, logged }) };
  }, [kind, drafts, get, fleet, groups, closed, isReady]);
}

function Preview({ kind, file, reading, fleet, onClose }) {
  const { bad, newCategories = new Map() } = reading;
  const { saves, known, remarks, isReady } = usePlan(kind, reading, fleet);
  const { importRecords } = useImportActions();
  const [online, knownName] = [useOnline(), useNameOf()];
  const nameOf = (table, id) => newCategories.get(id)?.name ?? knownName(table, id);
  const what = countIn(kind.table, saves.length);

  async function save() {
    const used = new Set(saves.flatMap(({ values }) => values.split?.categoryIds ?? values.categoryId));
    const categories = [...newCategories.values()]
      .filter(({ id }) => used.has(id))
      .map((values) => ({ values, set: { name: values.name } }));
    await afterPaint();
    await importRecords(file.name, { categories, [kind.table]: saves });
    showToast(`${what} imported`);
    onClose();
  }
  function drawSave({ values }) {
    const [title, ...details] = kind.wordsOf(values, nameOf);
    const money = kind.moneyOf?.(values);
    return (
      <ListRow
        key={values.id}
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        value={money && formatMoney(money.cents, money.currency)}
      />
    );
  }
  const drawBad = ({ number, reason }) => (
    <ListRow key={number} title={`Row ${number}`} subtitle={reason} lines={3} />
  );

  return (
    <>
      {kind.moneyOf && saves.length > 0 && <Totals kind={kind} saves={saves} />}
      {known > 0 && (
        <Notice tone="accent">{`The fleet has ${countIn(kind.table, known)} of this file already.`}</Notice>
      )}
      {remarks.map((remark) => (
        <Notice key={remark}>{remark}</Notice>
      ))}
      {bad.length > 0 && (
        <Panel title={`${countOf(bad.length, 'row')} left out`} tone="caution">
          <FirstFew items={bad} first={5} draw={drawBad} />
        </Panel>
      )}
      {saves.length > 0 && (
        <Panel title={`${what} to import`}>
          <FirstFew items={saves} first={5} draw={drawSave} />
        </Panel>
      )}
      <Row>
        <Button
          kind="primary"
          label={`Import ${what}`}
          disabled={
            (!isReady && (online ? 'Fetching those months…' : 'Connect to import')) ||
            (saves.length === 0 && 'Nothing to import')
          }
          onPress={save}
        />
      </Row>
    </>
  );
}

/** A file of entries, categories or budgets. Rows that name no vessel are offered to the one in view, or the only one. */
export function BooksImport({ vessel, ...props }) {
  const { kind, file, fleet, onClose } = props;
  const [start] = useState(() => {
    const inService = vessel ? [vessel] : fleet.vessels.filter(({ archived }) => !archived);
    return { names: inService.length === 1 ? { [NO_VESSEL]: inService[0].id } : {} };
  });
  const [options, setOptions] = useState(start);
  const reading = useReading(
    useCallback(() => kind.read(file.content, options, fleet), [kind, file, options, fleet]),
  );
  const answer = (more) => setOptions({ ...options, ...more });
  return (
    <Reading
      file={file}
      roles={kind.roles}
      reading={reading}
      onAnswer={answer}
      onReset={options !== start && (() => setOptions(start))}
      onClose={onClose}
    >
      {reading.unknown?.length > 0 && (
        <UnknownNames
          unknown={reading.unknown}
          fleet={fleet}
          onChoose={(names) => answer({ names: { ...options.names, ...names } })}
        />
      )}
      <Preview {...props} reading={reading} />
    </Reading>
  );
}
