import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, formatDate } from '../dates.js';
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
  [
    'dates in the order that the form states',
    'Advanced Fire Fighting\nCertificate No. 77120\nIssue date (MM/DD/YYYY): 03/10/2022\nExpiration date (MM/DD/YYYY): 03/10/2027',
    { type: 'Advanced fire fighting', number: '77120', issuedOn: '2022-03-10', expiresOn: '2027-03-10' },
  ],
  [
    'an American school’s dates',
    'Fort Lauderdale, FL 33316\nExpires 03/10/2027',
    { expiresOn: '2027-03-10' },
  ],
  [
    'such a school’s dates, stated day first',
    'Fort Lauderdale, FL 33316\nExpires (dd/mm/yyyy) 03/10/2027',
    { expiresOn: '2027-10-03' },
  ],
  [
    'a passport, as recognition leaves it',
    'PASSPORT\nPassport No. 533401927\nDate of birth 14 MAR /MARS 94\nDate of issue 02 JUN /JUIN 22\nDate of expiry 02 JUN /JUIN 32\nP<UTOBOWLINE<<ANNA<<<<<<<<<<<<<<<<<<<<<<<L<<<\n5334019272UT09403143<320602 1<<<<<<<<<<<<<<04',
    { type: 'Passport', number: '533401927', issuedOn: '2022-06-02', expiresOn: '2032-06-02' },
  ],
  [
    'a machine-readable zone alone, with letters for figures',
    'P<UTOBOWLINE<<ANNA<<<<««<<K<<<\n5334019272UTO94O3143F32O6O21<<<<<<<04',
    { type: 'Passport', number: '533401927', expiresOn: '2032-06-02' },
  ],
  [
    'the printed number where the zone’s fails its check',
    'Passport No. 533401927\n5384019272UTO9403143F3206021<<<<<<<<<<<<<<04',
    { type: 'Passport', number: '533401927', expiresOn: '2032-06-02' },
  ],
  [
    'a visa’s zone',
    'V<UTOBOWLINE<<ANNA<<<<<<<<<<<<<<<<<<<<<<<<<<\n5334019272UTO9403143F3206021<<<<<<<<<<<<<<<<',
    { type: 'Visa', number: '533401927', expiresOn: '2032-06-02' },
  ],
  ['a term with no date to run from', 'Valid for 5 years', {}],
  ['a date with no label', 'Anna Bow\n14/03/1994', {}],
  ['nothing', '', {}],
])('reads %s', (_, text, expected) => {
  expect(readCertificate(text)).toEqual(expected);
});

test.each([
  [
    'Certificate of Competency\nMaster (Yachts)\nThe holder must have an ENG1 medical',
    'Certificate of competency',
  ],
  ['Valid only with an ENG1 medical certificate\nCERTIFICATE OF\nCOMPETENCY', 'Certificate of competency'],
  [
    'Certificate of Competency\nFunctions: medical care, GMDSS\nPassport\n533401927',
    'Certificate of competency',
  ],
  ['Certificate of Competency\nGMDSS General Operator', 'GMDSS'],
  ['Seafarer Medical Certificate\nForm ENG 1', 'ENG1 medical'],
  ['Basic Safety Training\nPersonal survival techniques\nMedical first aid', 'STCW basic training'],
  ['Yachtmaster Offshore Certificate\nThe holder must hold a valid ENG1', 'Yachtmaster offshore certificate'],
  ['Utopia\nPassport / Passeport\nSurname BOWLINE', 'Passport'],
])('the type of %j is %s', (text, type) => {
  expect(readCertificate(text).type).toBe(type);
});

test.each([
  ['This certificate is valid for 5 years', '2027-03-10'],
  ['Valid for a period of five (5)\nyears from the date of issue', '2027-03-10'],
  ['Validity: 24 months', '2024-03-10'],
  ['Examined on 1 March 2022\nExpires two years after the date of examination', '2024-03-01'],
  ['Valid for 5 years\nExpiry date: 9 March 2027', '2027-03-09'],
  ['Refresher training is advised every 5 years', undefined],
])('issued on 10 March 2022 and %j, it expires on %s', (words, expiresOn) => {
  expect(readCertificate(`Date of issue: 10 March 2022\n${words}`).expiresOn).toBe(expiresOn);
});

test('any date is read in the order that its form states', () => {
  const format = fc.constantFrom(
    'MM/DD/YYYY',
    'DD/MM/YYYY',
    'MM-DD-YY',
    'MM.DD.YYYY',
    'DD.MM.YYYY',
    'YYYY-MM-DD',
  );
  fc.assert(
    fc.property(fc.nat(5000), format, (days, pattern) => {
      const expiresOn = addDays('2024-01-01', days);
      expect(readCertificate(`Expiration date (${pattern}): ${formatDate(expiresOn, pattern)}`)).toEqual({
        expiresOn,
      });
    }),
    { seed: 6, numRuns: 300 },
  );
});
