import { useState } from 'react';
import { countOf } from '@/domain/describe';
import { looksAfterSafety } from '@/domain/roles';
import { searchFor } from '@/domain/search';
import {
  EmptyState,
  ListWithDetail,
  orSyncMark,
  RecordList,
  SearchBox,
  textColumn,
  useWhyHidden,
} from '@/src/components';
import { useCurrentCertificates } from '@/src/hooks/crew';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { CrewPage } from '../CrewPage';
import { CertificateDetail } from './CertificateDetail';
import { certificateRow, CertificateTag, expiryOf } from './CertificateRow';
import { useAddCertificate } from './useAddCertificate';

const COLUMNS = [
  textColumn('Certificate', (held) => held.type, { flex: 1.5, variant: 'strong' }),
  textColumn('Holder', (held) => held.holder),
  textColumn('Number', (held) => held.number, { tone: 'secondary', from: 800 }),
  textColumn('Expires', (held) => held.expiresOn ?? 'never', { width: 110, render: expiryOf }),
  {
    key: 'status',
    title: 'Status',
    width: 100,
    render: orSyncMark((held) => <CertificateTag certificate={held} />),
  },
];

export function CertificatesScreen({ vessel }) {
  const user = useUser();
  const seesCrews = looksAfterSafety(user);
  const [{ certificate: id }, setParams] = useParams();
  const [query, setQuery] = useState('');
  const certificates = useCurrentCertificates(vessel?.id, user.id);
  const nameOf = useNameOf();
  const adding = useAddCertificate();
  const matches = searchFor(query);
  const isFound = (held) => matches(held.type, held.holder, held.number);
  useWhyHidden(
    (saved) =>
      !isFound({ holder: saved.userId ? user.displayName : nameOf('vessels', saved.vesselId), ...saved }) &&
      'Your search hides it.',
  );
  const open = (certificate) => setParams({ certificate: certificate?.id, edit: undefined });

  return (
    <CrewPage
      tab="certificates"
      overline={countOf(certificates.length, 'certificate')}
      title="My Certificates"
      main={{ label: 'Add certificate', onPress: adding.start }}
    >
      <ListWithDetail detail={id && <CertificateDetail key={id} id={id} onClose={() => open()} />}>
        <RecordList
          table="certificates"
          label="Certificates"
          records={query ? certificates.filter(isFound) : certificates}
          columns={COLUMNS}
          rowOf={(held) => certificateRow(held, seesCrews)}
          selectedId={id}
          onPress={open}
          header={seesCrews && <SearchBox label="Search certificates" value={query} onChange={setQuery} />}
          empty={
            <EmptyState
              icon="ribbon-outline"
              title={query ? 'Nothing matches' : 'No certificates yet'}
              text={
                query ? 'Try a type, a name or a number.' : 'Add one, and a reminder comes before it expires.'
              }
            />
          }
        />
      </ListWithDetail>
      {adding.sheets}
    </CrewPage>
  );
}
