// The backend's rules, free of HTTP and SQL. Each call takes the hub's context and the signed-in account.
export { setAwayTerms } from './away-terms';
export { createHousehold, deleteHousehold, householdsOf } from './households';
export type * from './hub-store';
export { acceptInvite, createInvite, listInvites, previewInvite, revokeInvite } from './invites';
export { checkMediaAccess, checkMediaListing } from './media-access';
export { changeRole, forgetAccount, removePerson } from './people';
export { pull } from './pull';
export { push } from './push';
export { upload } from './upload';
