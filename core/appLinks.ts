export const APP_SCHEME = 'soldbell';
export const SIGN_IN_RETURN_PATH = 'signed-in';
export const SIGN_IN_RETURN_URL = `${APP_SCHEME}://${SIGN_IN_RETURN_PATH}`;
/** Opens the Dashboard on Today. */
export const TODAY_URL = `${APP_SCHEME}://today`;
