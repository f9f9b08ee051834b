const REFRESH_INTERVAL_MS = 1000;
const MAX_LISTED_PUSHES = 10;

const getElement = (id) => document.getElementById(id);

async function sendRequest(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${path} returned HTTP ${response.status}: ${await response.text()}`);
  return response.json();
}

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Leaves an unchanged element alone, so that a refresh keeps the focus and the selection. */
function renderItems(id, items, renderItem = String) {
  const element = getElement(id);
  const itemsJson = JSON.stringify(items);
  if (element.dataset.items === itemsJson) return;
  element.dataset.items = itemsJson;
  element.replaceChildren(...items.map((item) => renderItem(item)));
}

function renderPush({ id, title, body }) {
  const onclick = () => runAction(() => sendRequest('POST', `/control/pushes/${id}/tap`));
  return createElement(
    'li',
    {},
    createElement('button', { type: 'button', onclick }, `${title}. ${body}`),
  );
}

async function refreshPanel() {
  const paths = [
    '/panel/state',
    '/control/pushes',
    '/control/badge',
    '/control/widgets',
    '/control/push-permission',
  ];
  const [state, pushes, badge, widgets, { permission }] = await Promise.all(
    paths.map((path) => sendRequest('GET', path)),
  );
  renderItems('now', [state.now]);
  renderItems('logins', [state.logins.join(', ')]);
  renderItems('subscription', [state.subscription]);
  renderItems('storefront', state.storefronts, (name) => createElement('option', {}, name));
  renderItems('badge', [badge.count]);
  renderItems('permission', [permission]);
  renderItems('widgets', widgets.lines, (line) => createElement('li', {}, line));
  renderItems('push-count', [pushes.length]);
  renderItems('pushes', pushes.slice(-MAX_LISTED_PUSHES).reverse(), renderPush);
}

function showFailure(error) {
  getElement('result').textContent = `Failed: ${error.message}`;
}

async function runAction(sendAction) {
  getElement('result').textContent = 'Working…';
  try {
    const { message = 'Done.' } = await sendAction();
    await refreshPanel();
    getElement('result').textContent = message;
  } catch (error) {
    showFailure(error);
  }
}

function submitForm(actionName) {
  const { storefront = '', ...fields } = Object.fromEntries(new FormData(getElement('controls')));
  const [sellerId, marketplace] = storefront.split(' ');
  return sendRequest('POST', `/panel/${actionName}`, { ...fields, sellerId, marketplace });
}

/** These are single calls of the control interface. Any other action submits the form. */
const CONTROL_REQUESTS = {
  startThrottling: ['POST', '/control/reply', { path: '/', status: 429 }],
  stopThrottling: ['DELETE', '/control/reply'],
  allowNotifications: ['POST', '/control/push-permission', { permission: 'granted' }],
  denyNotifications: ['POST', '/control/push-permission', { permission: 'denied' }],
  cancelSubscription: ['POST', '/control/billing/cancel'],
  refundSubscription: ['POST', '/control/billing/refund'],
};

for (const button of document.querySelectorAll('[data-action]')) {
  const { action } = button.dataset;
  const request = CONTROL_REQUESTS[action];
  button.onclick = () => runAction(() => (request ? sendRequest(...request) : submitForm(action)));
}

refreshPanel().catch(showFailure);
setInterval(() => refreshPanel().catch(showFailure), REFRESH_INTERVAL_MS);
