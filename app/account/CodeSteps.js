import { useState } from 'react';
import { CODE_LIFETIMES } from '@/domain/accounts';
import { Button, Form, FrontPage, Row, showToast, SubmitButton, useZodForm } from '@/src/components';
import { useSession, useSessionActions } from '@/src/hooks/session';
import { CodeField } from './fields';

function Step({ title, intro, schema, defaults, fields, submitLabel, onSubmit, children }) {
  const form = useZodForm(schema, defaults);
  return (
    <FrontPage title={title} intro={intro}>
      <Form form={form} onSubmit={onSubmit}>
        {fields}
        <SubmitButton label={submitLabel} />
      </Form>
      <Row between wrap>
        {children}
      </Row>
    </FrontPage>
  );
}

/** `{ page, asked }` if a code has been sent and is still awaited. Fetching it from the mail may reload the app. */
export function useCodeStep() {
  const { codeStep } = useSession();
  const [openedAt] = useState(() => Date.now());
  return openedAt - codeStep?.at < CODE_LIFETIMES.reset.ms ? codeStep : undefined;
}

/** Two pages: the form `ask` has a code e-mailed, and the form `answer(asked)` takes that code. */
export function CodeSteps({ page, title, ask, answer, onBack }) {
  const { keepCodeStep } = useSessionActions();
  const sent = useCodeStep();
  const [asked, setAsked] = useState(sent?.asked ?? ask.defaults);

  async function send(values) {
    await ask.onSubmit(values);
    setAsked(values);
    await keepCodeStep({ page, asked: values, at: Date.now() });
  }

  if (!sent) {
    return (
      <Step key="ask" title={title} submitLabel="Send code" {...ask} defaults={asked} onSubmit={send}>
        <Button kind="quiet" icon="arrow-back" label="Back to sign-in" onPress={onBack} />
      </Step>
    );
  }

  const { defaults, fields, ...step } = answer(asked);
  return (
    <Step
      key="answer"
      title={title}
      {...step}
      defaults={{ ...asked, code: '', ...defaults }}
      fields={
        <>
          <CodeField autoFocus />
          {fields}
        </>
      }
    >
      <Button kind="quiet" icon="arrow-back" label="Back" onPress={() => keepCodeStep()} />
      <Button
        kind="quiet"
        label="Send a new code"
        onPress={() => send(asked).then(() => showToast('New code sent'))}
      />
    </Step>
  );
}
