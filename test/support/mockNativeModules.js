/* global jest */
const { Linking, NativeModules } = require('react-native');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's mock returns undefined in place of a promise.
Linking.getInitialURL.mockResolvedValue(null);

// These libraries ship no mock. Only their native modules are replaced, so their JavaScript runs.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn() };
}
NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() };

const storedWidgets = {};
globalThis.expo.modules.ExpoWidgets = {
  storedWidgets,
  Widget: class {
    constructor(name, layout) {
      this.layout = layout;
      storedWidgets[name] = this;
    }

    updateTimeline(timeline) {
      this.timeline = timeline;
    }
  },
};
