import { useState } from 'react';
import { countOf } from '@/domain/describe';
import { folderOf, keepPreferences } from '@/domain/vessel/papers';
import { Button, Column, FileMark, Row, Sheet, Text, Toggle } from '@/src/components';
import { usePreference } from '@/src/hooks/local';
import { useVesselRecords } from '@/src/hooks/vessels';

const KEEP = 'Keep on this device';

export function KeepDocument({ paper }) {
  const { own, folder } = keepPreferences(paper);
  const [kept, keep] = usePreference(own);
  const [folderKept] = usePreference(folder);
  return (
    <Toggle
      label={KEEP}
      hint={
        folderKept
          ? `It is kept with the folder ${paper.folder}.`
          : 'Its latest file is fetched ahead, so it opens with no link.'
      }
      value={kept || folderKept}
      disabled={folderKept}
      onChange={keep}
    />
  );
}

function Folder({ papers }) {
  const [kept, keep] = usePreference(keepPreferences(papers[0]).folder);
  return (
    <Row>
      <Column grow>
        <Toggle
          label={papers[0].folder}
          hint={countOf(papers.length, 'document')}
          value={kept}
          onChange={keep}
        />
      </Column>
      <FileMark paths={papers.map(({ filePath }) => filePath)} />
    </Row>
  );
}

export function KeepFolders({ vessel }) {
  const papers = useVesselRecords('documents', vessel.id);
  const [open, setOpen] = useState(false);
  if (papers.length === 0) return null;
  return (
    <>
      <Button icon="cloud-download-outline" label={KEEP} onPress={() => setOpen(true)} />
      {open && (
        <Sheet overline={vessel.name} title={KEEP} onClose={() => setOpen(false)}>
          <Text tone="secondary">
            A ticked folder is fetched ahead, with whatever is added to it later, so it opens with no link. To
            keep just one document, open it.
          </Text>
          <Column gap="none">
            {[...new Set(papers.map(folderOf))].sort().map((folder) => (
              <Folder key={folder} papers={papers.filter((paper) => folderOf(paper) === folder)} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
