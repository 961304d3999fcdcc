import { SECOND_MS } from '../../../../src/domain/time/localTime';
import { findSupportedTimeZone } from '../../../../src/domain/time/timeZones';
import { type CounterData, createCounterView } from './counterView';

const dataJson = document.querySelector('[data-counter]')?.getAttribute('data-counter');
const data: CounterData = JSON.parse(dataJson ?? '');
const timeZone = findSupportedTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? 'UTC';
const view = createCounterView(data, timeZone);

function renderTick() {
  const nowMs = Date.now();
  for (const [name, text] of Object.entries(view.getFields(nowMs))) {
    const element = document.querySelector(`[data-field="${name}"]`);
    if (element && element.textContent !== text) element.textContent = text;
  }
  setTimeout(renderTick, SECOND_MS - (nowMs % SECOND_MS));
}

renderTick();

// A page restored from the back/forward cache may show a link that has been revoked since.
window.addEventListener('pageshow', (event) => {
  if (event.persisted) location.reload();
});
