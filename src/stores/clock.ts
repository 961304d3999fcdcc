import { floorToSecond, SECOND_MS } from '../domain/time/localTime';
import type { Device } from '../services/device/Device';

/** The app's only timer for counters. It runs while it has listeners and is in the foreground. */
export interface Clock {
  getNowMs(): number;
  /** The whole second of the latest tick, so that everything drawn in one frame agrees. */
  getTickMs(): number;
  subscribe(listener: () => void): () => void;
}

export function createClock(device: Device): Clock {
  const listeners = new Set<() => void>();
  let tickMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromDevice: (() => void) | undefined;

  function stopTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  function startTimer() {
    stopTimer();
    if (!device.isForeground()) return;
    const nowMs = device.getNowMs();
    tickMs = floorToSecond(nowMs);
    timer = setTimeout(emitTick, tickMs + SECOND_MS - nowMs);
  }

  function emitTick() {
    startTimer();
    if (timer !== undefined) listeners.forEach((listener) => listener());
  }

  return {
    getNowMs: () => device.getNowMs(),
    getTickMs: () => (timer === undefined ? floorToSecond(device.getNowMs()) : tickMs),
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        unsubscribeFromDevice = device.subscribe(emitTick);
        startTimer();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        unsubscribeFromDevice?.();
        stopTimer();
      };
    },
  };
}
