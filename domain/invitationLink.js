// Fleet codes, usernames and codes hold only characters that need no escaping.
const PARAMETERS = Object.entries({ fleetCode: 'fleet', username: 'user', code: 'invite' });

export const invitationLink = (appUrl, invitation) =>
  `${appUrl.replace(/\/+$/, '')}/?${PARAMETERS.map(([field, name]) => `${name}=${invitation[field]}`).join('&')}`;

/** `{ fleetCode, username, code }` from an invitation's link; undefined for any other link. */
export function readInvitationLink(link) {
  const valueOf = (name) => new RegExp(`[?&]${name}=([\\w.-]*)`).exec(link)?.[1] ?? '';
  const invitation = Object.fromEntries(PARAMETERS.map(([field, name]) => [field, valueOf(name)]));
  return invitation.code ? invitation : undefined;
}
