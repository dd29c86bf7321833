/** `values` holds each setting under its name in .env.example. `missing` names the required ones that are empty. */
export function readSettings(values) {
  const missing = Object.keys(values).filter((name) => name.includes('FIREBASE') && !values[name]);
  return {
    missing,
    firebase: {
      apiKey: values.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: values.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      authDomain: values.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      region: values.EXPO_PUBLIC_FUNCTIONS_REGION,
    },
    workAccountClientId: values.EXPO_PUBLIC_WORK_ACCOUNT_CLIENT_ID,
  };
}
