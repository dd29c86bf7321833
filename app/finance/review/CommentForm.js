import { useState } from 'react';
import { z } from 'zod';
import { canAnswer } from '@/domain/closing/queries';
import { authorOf, entryTitle } from '@/domain/finance/entries';
import { comments } from '@/domain/tables/closing';
import { checkOn } from '@/domain/tables/fields';
import { FileField, FormSheet, Notice, TextField } from '@/src/components';
import { newId } from '@/src/device/ids';
import { useClosingActions } from '@/src/hooks/closing';
import { useNameOf, useRecord } from '@/src/hooks/records';

const { text, filePath } = comments.schema.shape;
const WRITTEN = z
  .object({ text, filePath })
  .check(checkOn('text', (each) => !each.text && !each.filePath && 'Write something first'));

const WORDS = {
  question: { title: 'Query', label: 'Question', submitLabel: 'Send question', done: 'Question saved' },
  answer: { title: 'Answer', label: 'Your answer', submitLabel: 'Send answer', done: 'Answer saved' },
};

export function CommentForm({ entry, kind, onClose }) {
  const [id] = useState(newId);
  const { comment } = useClosingActions();
  const { label, ...words } = WORDS[kind];
  const author = useRecord('users', authorOf(entry));
  return (
    <FormSheet
      overline={entryTitle(entry, useNameOf())}
      {...words}
      schema={WRITTEN}
      defaultValues={{ text: '', filePath: '' }}
      onSubmit={(values) => comment([entry], { ...values, id, kind })}
      onClose={onClose}
    >
      {kind === 'question' && author && !canAnswer(author, entry) && (
        <Notice>{`${author.displayName} has left, so this goes to the vessel’s captains.`}</Notice>
      )}
      <TextField name="text" label={label} autoComplete="off" autoFocus />
      <FileField
        name="filePath"
        label="Photo"
        addLabel="Add a photo or PDF"
        table="comments"
        recordId={id}
        pdf
      />
    </FormSheet>
  );
}
