import { useState } from 'react';
import { alreadyHeld, renewableBy } from '@/domain/crew/certificates';
import { isManager, isOfficer } from '@/domain/roles';
import { Button, Chips, Column, confirm, Field, Sheet, Text } from '@/src/components';
import { newId } from '@/src/device/ids';
import { useCertificates } from '@/src/hooks/crew';
import { useAttach } from '@/src/hooks/files';
import { useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { CertificateForm } from './CertificateForm';
import { useCertificateScanner } from './useCertificateScanner';

const askToRenew = (held) =>
  confirm({
    title: 'Is this a renewal?',
    message: `${alreadyHeld(held)} A renewal takes its place, and ends its reminders.`,
    confirmLabel: 'Renew',
    cancelLabel: 'Keep both',
  });

/** `start()` asks whose certificate it is, scans it and opens the form. The caller renders `sheets`. */
export function useAddCertificate() {
  const user = useUser();
  const { lastVessel, vessels } = useVesselScope();
  const attach = useAttach();
  const certificates = useCertificates();
  const [asking, setAsking] = useState(false);
  const [holder, setHolder] = useState();
  const [draft, setDraft] = useState();

  const blank = () => ({
    id: newId(),
    ...(holder === user.id
      ? { table: 'certificates', values: { userId: holder } }
      : { table: 'vesselCertificates', values: { vesselId: holder } }),
  });

  const scanner = useCertificateScanner(async (read, file) => {
    const { id, table, values: ofHolder } = blank();
    const values = { ...ofHolder, ...read, filePath: await attach(table, id, file) };
    const [held] = renewableBy(values, certificates);
    const renewal = held &&
      (await askToRenew(held)) && { renews: held, values: { ...values, remindDays: held.remindDays } };
    setDraft({ id, table, read, values, ...renewal });
  });

  function start() {
    setHolder((isManager(user) && lastVessel?.id) || user.id);
    setAsking(true);
  }

  const then = (next) => () => {
    setAsking(false);
    next();
  };

  const holders = [
    { value: user.id, label: 'Me' },
    ...vessels
      .filter((each) => !each.archived || each === lastVessel)
      .map(({ id, name }) => ({ value: id, label: name })),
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
          {isOfficer(user) && (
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
