import { AppRegistry, NativeModules } from 'react-native';
import { TODAY_URL } from '../../core/appLinks';
import { installTestServices, storeSeller } from '../../test/support/storedSeller';
import { getDeviceServices } from '../services/deviceServices';
import { createAndroidWidgetPublisher } from './androidWidgetPublisher';
import { publishToday } from './publishToday';

const SALES_WIDGET = { widgetName: 'TodaySales', widgetId: 7, width: 150, height: 180 };
const UPDATED = expect.stringMatching(/^Updated 9:00\sAM$/);

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function getDrawnTree() {
  return drawWidgetById.mock.lastCall[0].light;
}

function listTexts({ props, children }): string[] {
  return props.text === undefined ? children.flatMap(listTexts) : [props.text];
}

async function runWidgetTask(widgetAction: string, overrides = {}): Promise<void> {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...SALES_WIDGET, widgetAction, ...overrides });
}

async function publishThreeCurrencies(): Promise<void> {
  await storeSeller({ GB: [1, 1, 1050], DE: [3, 3, 123456], JP: [4, 4, 4000] });
  await publishToday();
}

beforeEach(() => installTestServices({ widgetPublisher: createAndroidWidgetPublisher() }));

test('a publish redraws the widgets on the Home Screen', async () => {
  getWidgetInfo.mockResolvedValueOnce([{ ...SALES_WIDGET, widgetName: 'TodayOrders' }]);
  getWidgetInfo.mockResolvedValueOnce([SALES_WIDGET]);

  await publishThreeCurrencies();

  expect(drawWidgetById.mock.calls.map(([{ light }]) => listTexts(light))).toEqual([
    ['ORDERS', 'Jan 7', '8', UPDATED],
    ['SALES', 'Jan 7', '£10.50', '€1,234.56', '¥4,000', UPDATED],
  ]);
});

test('a widget too short for every currency counts the omitted ones', async () => {
  await publishThreeCurrencies();

  await runWidgetTask('WIDGET_RESIZED', { height: 110 });

  expect(listTexts(getDrawnTree())).toEqual(['SALES', 'Jan 7', '£10.50', '+2 more', UPDATED]);
});

test('the periodic redraw drops a marketplace after its midnight, without a sync', async () => {
  await publishThreeCurrencies();
  getDeviceServices().clock.getNowMs = () => Date.parse('2027-01-07T15:00:00Z');

  await runWidgetTask('WIDGET_UPDATE');

  expect(listTexts(getDrawnTree())).toEqual([
    'SALES',
    'Jan 7',
    '£10.50',
    '€1,234.56',
    'Without Japan',
    UPDATED,
  ]);
});

test('a widget added before the first launch asks the seller to connect', async () => {
  await runWidgetTask('WIDGET_ADDED');

  expect(listTexts(getDrawnTree())).toEqual(['SALES', 'Today', '—', 'Tap to connect']);
});

test('the widget links to Today', async () => {
  await runWidgetTask('WIDGET_ADDED');

  expect(getDrawnTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: TODAY_URL },
  });
});
