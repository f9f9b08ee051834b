import type { sessionOperations } from '../../../core/contracts/session';
import type { BackendContext } from '../context';
import { disconnectAccount, signOutOtherPhones } from '../services/accounts/holders';
import { refreshAccount } from '../services/accounts/refreshAccount';
import { redeemSellerCode, resumeSession } from '../services/signIn/sessions';
import { defineAccountRoute, type Route, type Routes } from './defineRoute';
import { enforceOpenEndpointLimits } from './openEndpointLimits';

/** A route that needs no ID token, because its request carries a credential of its own. */
function defineOpenRoute<Request, Response>(
  service: (
    context: BackendContext,
    request: Request,
    callerId: string | null,
  ) => Promise<Response>,
): Route<Request, Response, never> {
  return async ({ context, userId, rawRequest, parseRequest }) => {
    enforceOpenEndpointLimits(rawRequest);
    return service(context, parseRequest(), userId);
  };
}

export const sessionRoutes: Routes<typeof sessionOperations> = {
  redeemSellerCode: defineOpenRoute(redeemSellerCode),
  resumeSession: defineOpenRoute(resumeSession),
  disconnectAccount: defineOpenRoute(disconnectAccount),
  refreshAccount: defineAccountRoute(refreshAccount),
  signOutOtherPhones: defineAccountRoute(signOutOtherPhones),
};
