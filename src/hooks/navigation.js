import { useNavigation, useRoute } from '@react-navigation/native';

export { useLinkTo as useOpenLink } from '@react-navigation/native';

const NONE = {};

/** The screen's query string as `[params, change]`. A change merges; `undefined` removes a parameter. */
export const useParams = () => [useRoute().params ?? NONE, useNavigation().setParams];

/** Changes parameters as a step that Back undoes. */
export function usePushParams() {
  const [params] = useParams();
  const navigation = useNavigation();
  return (changes) => navigation.pushParams({ ...params, ...changes });
}
