import { useCallback, useState } from 'react';
import { statementIn } from '@/domain/import/statement';
import { layoutOf } from '@/domain/import/table';
import { useStatement } from '@/src/hooks/reconciling';
import { Reading, useReading } from './Reading';
import { StatementPreview } from './StatementPreview';

/** Until the user answers anything, a file with the layout of the account's last is read as that one was. */
function readWith(file, { currency }, answers, remembered = '{}') {
  const plain = statementIn(file.content, { ...answers, currency });
  const { layout, ...choices } = JSON.parse(remembered);
  const isAlike = !answers && (plain.ask === 'sheet' || plain.table) && Object.keys(choices).length > 0;
  const table =
    isAlike && (plain.table ?? statementIn(file.content, { sheet: choices.sheet, currency }).table);
  if (table && layoutOf(table) === layout)
    return { ...statementIn(file.content, { ...choices, currency }), options: choices, isAsBefore: true };
  if (!(plain.accounts?.length > 1)) return { ...plain, options: answers };
  return {
    ask: 'account',
    question: 'This file has several accounts. Which is it?',
    choices: plain.accounts.map((value) => ({ value, label: value })),
  };
}

export function StatementImport({ kind, file, account, onClose }) {
  const remembered = useStatement(account.id)?.choices;
  const [answers, setAnswers] = useState();
  const reading = useReading(
    useCallback(() => readWith(file, account, answers, remembered), [file, account, answers, remembered]),
  );
  const { options = {}, table, isAsBefore } = reading;
  const answer = (more) => setAnswers({ ...options, ...more });
  return (
    <Reading
      file={file}
      roles={kind.roles}
      reading={reading}
      note={isAsBefore && `Read with the choices that were made for the last statement of ${account.name}.`}
      onAnswer={answer}
      onReset={Object.keys(options).length > 0 && (() => setAnswers({}))}
      onClose={onClose}
    >
      <StatementPreview
        file={file}
        account={account}
        reading={reading}
        choices={table && JSON.stringify({ ...options, layout: layoutOf(table) })}
        onAnswer={answer}
      />
    </Reading>
  );
}
