import { useWatch } from 'react-hook-form';
import { readAmount } from '@/domain/finance/typedValues';
import { deviceLocale } from '@/src/device/locale';

/** The amount in one of the form's fields, as far as it has been typed. */
export const useTypedCents = (name, currency) =>
  readAmount(useWatch({ name }), deviceLocale(), currency).cents;
