import { runInNewContext } from 'node:vm';
import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { Children, isValidElement } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';
import { TODAY_URL } from '../../core/appLinks';
import { SYNC_TIME_MS, installTestServices, storeSeller } from '../../test/support/storedSeller';
import { createIosWidgetPublisher } from './iosWidgetPublisher';
import { publishToday } from './publishToday';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'];
const UPDATED = expect.stringMatching(/^Updated 9:00\sAM$/);
const TIME = expect.stringMatching(/^9:00\sAM$/);

const { storedWidgets } = globalThis.expo.modules.ExpoWidgets;

/** Like the widget extension, evaluates the stored source with no access to the app's modules. */
function evaluateLayout(widgetName: string, props: object, widgetFamily: string) {
  const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };
  return runInNewContext(`(${storedWidgets[widgetName].layout})`, globals)(props, { widgetFamily });
}

function listTexts(node: unknown): unknown[] {
  return isValidElement(node) ? Children.toArray(node.props.children).flatMap(listTexts) : [node];
}

function renderEntry(widgetName: string, widgetFamily: string, entryIndex = 0) {
  const { props } = storedWidgets[widgetName].timeline[entryIndex];
  return evaluateLayout(widgetName, props, widgetFamily);
}

beforeEach(async () => {
  await installTestServices({ widgetPublisher: createIosWidgetPublisher() });
  await storeSeller({ GB: [1, 1, 1050], US: [2, 2, 2000], DE: [3, 3, 123456], JP: [4, 4, 4000] });
  await publishToday();
});

test.each([
  ['TodayOrders', 'systemSmall', ['ORDERS', 'Jan 7', '10', UPDATED]],
  ['TodayOrders', 'accessoryCircular', ['Jan 7', '10', TIME]],
  ['TodayOrders', 'accessoryRectangular', ['ORDERS', 'Jan 7', '10', UPDATED]],
  [
    'TodaySales',
    'systemSmall',
    ['SALES', 'Jan 7', '£10.50', '$20.00', '€1,234.56', '+1 more', UPDATED],
  ],
  [
    'TodaySales',
    'systemMedium',
    ['SALES', 'Jan 7', '£10.50', '$20.00', '€1,234.56', '¥4,000', UPDATED],
  ],
  ['TodaySales', 'accessoryRectangular', ['SALES', 'Jan 7', '£10.50', '$20.00', TIME, '+2 more']],
])('%s as %s shows its day, the figures that fit and the update time', (name, family, expected) => {
  expect(listTexts(renderEntry(name, family))).toEqual(expected);
});

test('the timeline has an entry at each marketplace’s midnight', () => {
  expect(storedWidgets.TodaySales.timeline.map(({ timestamp }) => timestamp)).toEqual([
    SYNC_TIME_MS,
    Date.parse('2027-01-07T15:00:00Z'),
    Date.parse('2027-01-07T23:00:00Z'),
    Date.parse('2027-01-08T00:00:00Z'),
    Date.parse('2027-01-08T08:00:00Z'),
  ]);
});

test.each([
  [1, ['ORDERS', 'Jan 7', '6+', 'Without Japan', UPDATED]],
  [2, ['ORDERS', 'Jan 7', '3+', 'Without 2 marketplaces', UPDATED]],
  [4, ['ORDERS', 'Today', '—', expect.stringMatching(/^Updated Jan 7, 9:00\sAM$/)]],
])('entry %i says which figures are unknown after midnight', (entryIndex, expected) => {
  expect(listTexts(renderEntry('TodayOrders', 'systemSmall', entryIndex))).toEqual(expected);
});

test.each(FAMILIES)('%s links to Today', (family) => {
  expect(renderEntry('TodayOrders', family).props.modifiers).toContainEqual(
    modifiers.widgetURL(TODAY_URL),
  );
});

test('the placeholder renders without props', () => {
  expect(listTexts(evaluateLayout('TodayOrders', {}, 'systemSmall'))).toEqual([]);
});

test('the timeline holds no null or undefined, which UserDefaults cannot store', () => {
  const json = JSON.stringify(storedWidgets.TodaySales.timeline, (_key, value) => value ?? null);

  expect(json).not.toContain('null');
});
