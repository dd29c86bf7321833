import { useEffect } from 'react';
import { create } from 'zustand';
import { Button } from '../Button';
import { Row } from '../layout';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { Layer } from './Layer';

const useQuestion = create(() => ({ question: undefined }));

function answer(agreed) {
  useQuestion.getState().question?.resolve(agreed);
  useQuestion.setState({ question: undefined });
}
const decline = () => answer(false);

/** Asks `{ title, message, confirmLabel, cancelLabel, danger }` and resolves to whether the user agreed. */
export function confirm(question) {
  decline();
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

/** Says `{ title, message }` and waits until it has been read. */
export const inform = (statement) => confirm({ ...statement, cancelLabel: 'Close' });

export function ConfirmHost() {
  const { question } = useQuestion();
  useEffect(() => decline, []);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger } = question;
  return (
    <Layer label={title} onClose={decline}>
      <Dialog
        width={400}
        onClose={decline}
        header={
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        }
        footer={
          <Row wrap>
            <Button grow label={cancelLabel} onPress={decline} />
            {confirmLabel && (
              <Button
                grow
                label={confirmLabel}
                kind={danger ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
            )}
          </Row>
        }
      >
        <Text tone="secondary">{message}</Text>
      </Dialog>
    </Layer>
  );
}
