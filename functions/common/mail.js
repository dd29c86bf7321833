import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../domain/refusal.js';
import { MAIL_FROM, SMTP_URL } from '../settings.js';

/** A function that sends mail lists these among its `secrets`. */
export const MAIL_SECRETS = [SMTP_URL];

const TIMEOUT_MS = 15_000;

/** Sends plain text only, so that nothing a person typed can become markup. */
export async function sendMail({ to, subject, text }) {
  const { default: nodemailer } = await import('nodemailer');
  const transport = nodemailer.createTransport({
    url: SMTP_URL.value(),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  try {
    await transport.sendMail({ from: MAIL_FROM.value(), to: { address: to }, subject, text });
  } catch (error) {
    logger.error('The mail server did not take a message', error);
    throw new Refusal('The e-mail could not be sent. Check the address, or try again later.');
  }
}
