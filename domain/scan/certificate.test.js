import { expect, test } from 'vitest';
import { readCertificate } from './certificate.js';

test.each([
  [
    'labels beside their values',
    'SEAFARER MEDICAL CERTIFICATE (ENG 1)\r\nPassport No: 533401872\r\nDate of birth: 14/03/1994\r\nSerial number: 2048817\r\nDate of examination 02/06/2026   Expiry date 01/06/2028',
    { type: 'ENG1 medical', number: '2048817', issuedOn: '2026-06-02', expiresOn: '2028-06-01' },
  ],
  [
    'headings above a row of dates',
    'Certificate of Proficiency\nAdvanced Fire Fighting\nCertificate No. AFF/0412/23\nDate of birth  Date of issue  Valid until\n\n9 May 1988   3 Oct 2023   2 Oct 2028',
    {
      type: 'Advanced fire fighting',
      number: 'AFF/0412/23',
      issuedOn: '2023-10-03',
      expiresOn: '2028-10-02',
    },
  ],
  [
    'a type that is not listed',
    'INTERNATIONAL TONNAGE CERTIFICATE\nNo. CI 77120\nIMO number 9074729\nIssued at George Town on the 5th day of March 2021',
    { type: 'International tonnage certificate', number: 'CI 77120', issuedOn: '2021-03-05' },
  ],
  [
    'a birth date alone',
    'Security awareness\nIssued to Anna Bow, born 14 March 1994',
    { type: 'Security awareness' },
  ],
  [
    'a span of dates',
    'Valid from 01.02.2026 to 31.01.2031',
    { issuedOn: '2026-02-01', expiresOn: '2031-01-31' },
  ],
  [
    'a course’s last day, which is no expiry',
    'Course held from 01/06/2026 to 05/06/2026\nIssue date: 08/06/2026',
    { issuedOn: '2026-06-08' },
  ],
  [
    'a birth date beside the holder’s name',
    'Certificate No:AB1234\nIssued to Anna Bow 14/03/1994\nIss. 02.06.2026 Exp. 01.06.2028',
    { number: 'AB1234', issuedOn: '2026-06-02', expiresOn: '2028-06-01' },
  ],
  [
    'headings in two languages',
    'Certificate Number\n448812\nDate of Expiry / Date d’expiration\n01 JUN/JUIN 2031',
    { number: '448812', expiresOn: '2031-06-01' },
  ],
  ['a date with no label', 'Anna Bow\n14/03/1994', {}],
  ['nothing', '', {}],
])('reads %s', (_, text, expected) => {
  expect(readCertificate(text)).toEqual(expected);
});
