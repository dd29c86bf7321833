export const LONGEST_FILE_NAME = 120;

// Headings are in capitals anyway, so "manuals" and "Manuals" are one folder.
export const folderOf = ({ folder = '' }) => folder.toUpperCase();

/** The device's preferences that keep a document on it: its `own`, and its `folder`'s. */
export const keepPreferences = (paper) => ({
  own: `keep/document/${paper.id}`,
  folder: `keep/folder/${paper.vesselId}/${folderOf(paper)}`,
});

/** Gives `[{ path, name }]`. A photo from the camera has no name, and nor has a file that version 1.0 attached. */
export const namedAttachments = ({ attachments, attachmentNames }) =>
  attachments.map((path, index) => ({
    path,
    name: attachmentNames?.find((each) => each.path === path)?.name ?? `Attachment ${index + 1}`,
  }));
