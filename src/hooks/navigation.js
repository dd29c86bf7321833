import { useNavigation, useRoute } from '@react-navigation/native';

export { useLinkTo as useOpenLink } from '@react-navigation/native';

const NONE = {};

/** The screen's query string as `[params, change]`. A change merges; `undefined` removes a parameter. */
export const useParams = () => [useRoute().params ?? NONE, useNavigation().setParams];
