import { createItem, getElement, getStandIns, sendJson } from './elements.js';

const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };
const OUTPUT_LABELS = { copied: 'Copied', shared: 'Shared', opened: 'Opened' };

const permissionSelects = document.querySelectorAll('[data-permission]');

const setServerReachable = (isConnected) => sendJson('PUT', '/__dev/network', { isConnected });

function listOutputItems({ notifications, outputs }) {
  const createNotificationItem = ({ id, title, body, fireAt }) =>
    createItem({
      title,
      detail: fireAt ? `${body}\nScheduled for ${new Date(fireAt).toLocaleString()}` : body,
      onClick: () => notifications.press(id),
    });
  const outputItems = Object.entries(OUTPUT_LABELS)
    .filter(([kind]) => outputs.getLast(kind))
    .map(([kind, title]) => {
      const value = outputs.getLast(kind);
      const detail = typeof value === 'string' ? value : Object.values(value).join('\n');
      return createItem({ title, detail });
    });
  return [
    ...outputItems,
    ...[...notifications.listDisplayed(), ...notifications.listScheduled()].map(
      createNotificationItem,
    ),
  ];
}

function renderDeviceState() {
  const standIns = getStandIns();
  const isConnected = standIns.network.isConnected();
  getElement('offline').checked = !isConnected;
  getElement('connection').textContent = isConnected ? 'Wi-Fi' : 'Offline';
  for (const select of permissionSelects) {
    select.value = standIns[select.dataset.permission].getPermission();
  }
  getElement('outputs').replaceChildren(...listOutputItems(standIns));
}

/** Follows the stand-ins of the app that has just loaded. */
export function watchDevice() {
  getStandIns().subscribe(renderDeviceState);
  renderDeviceState();
  setServerReachable(getStandIns().network.isConnected());
}

export function bindDeviceControls() {
  getElement('offline').onchange = async ({ target }) => {
    const isConnected = !target.checked;
    await setServerReachable(isConnected);
    getStandIns().network.setConnected(isConnected);
  };
  // A frame's `prefers-color-scheme` follows the `color-scheme` of its element.
  getElement('appearance').onchange = ({ target }) => {
    getElement('phone').style.colorScheme = target.value;
  };
  getElement('size').onchange = ({ target }) => {
    getElement('phone').dataset.size = target.value;
  };
  getElement('scan-form').onsubmit = (event) => {
    event.preventDefault();
    getStandIns().camera.scanValue(new FormData(event.target).get('value'));
  };
  for (const select of permissionSelects) {
    select.append(
      ...Object.entries(PERMISSION_LABELS).map(([value, text]) => new window.Option(text, value)),
    );
    select.onchange = () => getStandIns()[select.dataset.permission].setPermission(select.value);
  }
}
