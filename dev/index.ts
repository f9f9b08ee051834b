import { maybeCompleteAuthSession } from 'expo-web-browser';
import { startApp } from '../src/startApp';
import { createDevServices } from './app/createDevServices';

// In the browser, the sign-in popup loads this bundle only to hand its URL to the opener.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';
if (!isSignInPopup) startApp(createDevServices());
