import { useState } from 'react';
import { openFile } from '@/domain/import/file';
import { MOST_BYTES, TOO_LARGE } from '@/domain/import/limits';
import { refuseIf } from '@/domain/refusal';
import { Button, Chips, FilterChip, Notice, PageBody, Panel, Row, Text } from '@/src/components';
import { bytesAt } from '@/src/device/bytes';
import { pickDocuments } from '@/src/device/documents';
import { deviceLocale } from '@/src/device/locale';
import { shareFile } from '@/src/device/share';
import { explainError } from '@/src/diagnostics';
import { useAccounts } from '@/src/hooks/cash';
import { useFleetToImportInto } from '@/src/hooks/imports';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf } from '@/src/hooks/records';
import { BooksImport } from './BooksImport';
import { KINDS } from './kinds';
import { PastImports } from './PastImports';
import { StatementImport } from './StatementImport';

function AccountChoice({ accounts, value }) {
  const nameOf = useNameOf();
  const [, setParams] = useParams();
  if (accounts.length === 0) return <Notice>Add the card or bank account under Cash and cards first.</Notice>;
  const options = accounts.map(({ id, name, vesselId, currency }) => ({
    value: id,
    label: `${name} · ${nameOf('vessels', vesselId)}`,
    detail: currency,
  }));
  return (
    <FilterChip
      label="Choose an account"
      options={options}
      value={value}
      onChange={(into) => setParams({ into })}
    />
  );
}

function FileImport({ kind, accounts, account, vessel }) {
  const fleet = useFleetToImportInto();
  const [{ file, fault }, setOpened] = useState({});
  const close = () => setOpened({});

  async function choose() {
    const [pick] = await pickDocuments({ several: false });
    if (!pick) return;
    try {
      refuseIf(pick.size > MOST_BYTES && TOO_LARGE);
      setOpened({ file: { ...pick, content: await openFile(await bytesAt(pick.uri)) } });
    } catch (error) {
      setOpened({ fault: `${pick.name}: ${explainError(error)}` });
    }
  }
  const saveTemplate = () =>
    shareFile({
      name: `${kind.label} template.csv`,
      mimeType: 'text/csv',
      text: kind.template(fleet, deviceLocale()),
    });

  if (file) {
    return kind.table ? (
      <BooksImport kind={kind} file={file} fleet={fleet} vessel={vessel} onClose={close} />
    ) : (
      <StatementImport kind={kind} file={file} account={account} onClose={close} />
    );
  }
  return (
    <>
      <Panel title={kind.title}>
        <Text tone="secondary">{kind.text}</Text>
        <Row wrap>
          {!kind.table && <AccountChoice accounts={accounts} value={account?.id} />}
          <Button
            kind="primary"
            icon="document-outline"
            label="Choose a file"
            disabled={!kind.table && !account}
            onPress={choose}
          />
          {kind.template && (
            <Button icon="download-outline" label="Get the template" onPress={saveTemplate} />
          )}
        </Row>
        {fault && <Notice tone="danger">{fault}</Notice>}
      </Panel>
      <PastImports />
    </>
  );
}

/** Reads a file, shows what was understood, and only then saves. */
export function ImportPage({ vessel }) {
  const [{ what, into }, setParams] = useParams();
  const kind = KINDS.find(({ value }) => value === what) ?? KINDS[0];
  const accounts = useAccounts().filter((each) => each.kind !== 'cash' && !each.archived);
  const account = accounts.find(({ id }) => id === into);
  return (
    <PageBody>
      <Chips
        label="What to import"
        options={KINDS}
        value={kind.value}
        onChange={(next) => setParams({ what: next })}
      />
      <FileImport
        key={`${kind.value} ${account?.id}`}
        kind={kind}
        accounts={accounts}
        account={account}
        vessel={vessel}
      />
    </PageBody>
  );
}
