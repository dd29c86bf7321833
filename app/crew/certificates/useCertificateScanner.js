import { useScanner } from '@/src/components';

/** A scanner that calls `onRead(fields, file)`. */
export const useCertificateScanner = (onRead) =>
  useScanner({
    title: 'Reading the certificate',
    onRead: async (text, file) => onRead((await import('@/domain/scan')).readCertificate(text), file),
  });
