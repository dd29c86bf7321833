import { useState } from 'react';
import { Button, Form, FrontPage, Row, showToast, SubmitButton, useZodForm } from '@/src/components';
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

/** Two pages: the form `ask` has a code e-mailed, and the form `answer(asked)` takes that code. */
export function CodeSteps({ title, ask, answer, onBack }) {
  const [{ asked, sent }, setProgress] = useState({ asked: ask.defaults });

  async function send(values) {
    await ask.onSubmit(values);
    setProgress({ asked: values, sent: true });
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
      <Button kind="quiet" icon="arrow-back" label="Back" onPress={() => setProgress({ asked })} />
      <Button
        kind="quiet"
        label="Send a new code"
        onPress={() => send(asked).then(() => showToast('New code sent'))}
      />
    </Step>
  );
}
