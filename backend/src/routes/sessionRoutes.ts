import type { sessionOperations } from '../../../core/contracts/session';
import { redeemSellerCode, resumeSession } from '../services/signIn/sessions';
import type { Routes } from './defineRoute';

export const sessionRoutes: Routes<typeof sessionOperations> = {
  redeemSellerCode: ({ context, userId, parseRequest }) =>
    redeemSellerCode(context, userId, parseRequest()),
  resumeSession: ({ context, parseRequest }) => resumeSession(context, parseRequest()),
};
