import { bindDeviceControls, watchDevice } from './device.js';
import { getElement, getStandIns, restartApp } from './elements.js';
import { reinstallApp, renderLogins } from './logins.js';
import { watchMail } from './mail.js';

const CLOCK_INTERVAL_MS = 10_000;

function renderClock() {
  getElement('clock').textContent = new Date().toLocaleTimeString([], { timeStyle: 'short' });
}

async function renderBuildError() {
  const response = await fetch('/__dev/bundle.js');
  getElement('build-error').textContent = response.ok
    ? 'The app threw an error while loading. See the browser console.'
    : (await response.json()).message;
  getElement('build-error').hidden = false;
}

function handleAppLoad({ target }) {
  getElement('build-error').hidden = true;
  if (getStandIns()) {
    watchDevice();
  } else if (target.src !== 'about:blank') {
    renderBuildError();
  }
}

getElement('app').addEventListener('load', handleAppLoad);
getElement('app').src = window.location.href;
getElement('restart').onclick = restartApp;
getElement('reinstall').onclick = () => reinstallApp();
new window.EventSource('/__dev/changes').onmessage = restartApp;

bindDeviceControls();
renderLogins();
watchMail();
renderClock();
setInterval(renderClock, CLOCK_INTERVAL_MS);
