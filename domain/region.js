/** Where the functions run unless a setting says otherwise. Devices of version 1.0 know no other. */
export const DEFAULT_REGION = 'us-central1';

export const functionsUrlOf = (projectId, region) =>
  `https://${region || DEFAULT_REGION}-${projectId}.cloudfunctions.net`;
