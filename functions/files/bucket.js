import { BUCKET_ACCESS_KEY_ID, BUCKET_REGION, BUCKET_SECRET_ACCESS_KEY, BUCKET_URL } from '../settings.js';
import { presign } from './presign.js';

export const BUCKET_SECRETS = [BUCKET_SECRET_ACCESS_KEY];

/** The key starts with the caller's own organisation, so no path can lead to another's file. */
export const fileUrl = (user, path, method, headers) =>
  presign(
    {
      url: BUCKET_URL.value(),
      region: BUCKET_REGION.value(),
      accessKeyId: BUCKET_ACCESS_KEY_ID.value(),
      secretAccessKey: BUCKET_SECRET_ACCESS_KEY.value(),
    },
    { method, key: `${user.orgId}/${path}`, headers },
  );
