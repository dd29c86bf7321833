import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

export { useLinkTo as useOpenLink } from '@react-navigation/native';

const NONE = {};

/** The screen's query string as `[params, change]`. A change merges; `undefined` removes a parameter. */
export const useParams = () => [useRoute().params ?? NONE, useNavigation().setParams];

/** Goes to the screen before this one; undefined if a link opened the app here. */
export function useGoBack() {
  const navigation = useNavigation();
  return useNavigationState(({ history }) => history.length > 1) ? () => navigation.goBack() : undefined;
}
