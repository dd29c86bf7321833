import { readCertificate } from '@/domain/scan/certificate';
import { useScanner } from '@/src/components';

/** A scanner that calls `onRead(fields, file)`. */
export const useCertificateScanner = (onRead) =>
  useScanner({
    title: 'Reading the certificate',
    onRead: (text, file) => onRead(readCertificate(text), file),
  });
