import { readFirebaseSettings } from './src/config/firebaseSettings';
import { createPhoneServices, systemClock } from './src/phoneServices';
import { createFirebaseClients } from './src/services/api/firebaseClients';
import { startApp } from './src/startApp';

startApp({
  ...createPhoneServices(),
  clock: systemClock,
  connectFirebase: () => createFirebaseClients(readFirebaseSettings()),
  push: null,
  billing: null,
});
