import { useState } from 'react';
import { isCrew, isManager } from '@/domain/roles';
import { readCertificate } from '@/domain/scan/certificate';
import { Button, Chips, Column, Field, Sheet, Text, useScanner } from '@/src/components';
import { newId } from '@/src/device/ids';
import { useAttach } from '@/src/hooks/files';
import { useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { CertificateForm } from './CertificateForm';

/** `start()` asks whose certificate it is, scans it and opens the form. The caller renders `sheets`. */
export function useAddCertificate() {
  const user = useUser();
  const { vessel, vessels } = useVesselScope();
  const attach = useAttach();
  const [asking, setAsking] = useState(false);
  const [holder, setHolder] = useState();
  const [draft, setDraft] = useState();

  const blank = () => ({
    id: newId(),
    ...(holder === user.id
      ? { table: 'certificates', values: { userId: holder } }
      : { table: 'vesselCertificates', values: { vesselId: holder } }),
  });

  const scanner = useScanner({
    title: 'Reading the certificate',
    async onRead(text, file) {
      const { id, table, values } = blank();
      setDraft({
        id,
        table,
        scanned: true,
        values: { ...values, ...readCertificate(text), filePath: await attach(table, id, file) },
      });
    },
  });

  function start() {
    setHolder((isManager(user) && (vessel ?? vessels[0])?.id) || user.id);
    setAsking(true);
  }

  const then = (next) => () => {
    setAsking(false);
    next();
  };

  const holders = [
    { value: user.id, label: 'Me' },
    ...vessels.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const sheets = (
    <>
      {asking && (
        <Sheet
          title="Add certificate"
          onClose={() => setAsking(false)}
          footer={
            <Column gap="sm">
              <Button
                kind="primary"
                icon="scan-outline"
                label="Scan certificate"
                onPress={then(scanner.open)}
              />
              <Button label="Fill it in by hand" onPress={then(() => setDraft(blank()))} />
            </Column>
          }
        >
          <Text tone="secondary">A scan fills in the type, number and dates for you to check.</Text>
          {!isCrew(user) && (
            <Field label="Held by" hint="Crew add their own certificates.">
              <Chips
                label="Held by"
                options={holders}
                value={holder}
                onChange={(chosen) => setHolder(chosen)}
              />
            </Field>
          )}
        </Sheet>
      )}
      {scanner.sheet}
      {draft && (
        <CertificateForm
          {...draft}
          overline={vessels.find(({ id }) => id === holder)?.name ?? user.displayName}
          onClose={() => setDraft()}
        />
      )}
    </>
  );
  return { start, sheets };
}
