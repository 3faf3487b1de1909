export const getElement = (id) => document.getElementById(id);

/** Returns the controls of the stand-ins, or undefined while the app is loading. */
export const getStandIns = () => getElement('app').contentWindow.standIns;

export const restartApp = () => getElement('app').contentWindow.location.reload();

/** Creates a list item, which is a button if it has `onClick`. */
export function createItem({ title, detail, onClick }) {
  const item = document.createElement(onClick ? 'button' : 'div');
  item.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('span'), { textContent: detail }),
  );
  return Object.assign(item, { className: 'item', onclick: onClick });
}

export const sendJson = (method, path, body) =>
  fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
