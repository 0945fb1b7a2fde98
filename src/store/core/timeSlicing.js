import { call } from 'redux-saga/effects';
import { callAdapter, getTime } from './adapters';

const SLICE_MS = 10;

export const yieldToEventLoop = () => callAdapter(({ clock }) => clock.yieldToEventLoop());

/** Advances `steps` until it ends or SLICE_MS have passed. */
function runSlice(steps, clock) {
  const endTime = clock.getTime() + SLICE_MS;
  let step = steps.next();
  while (!step.done && clock.getTime() < endTime) {
    step = steps.next();
  }
  return step;
}

function* runAndPause(effect) {
  const startTime = yield getTime();
  const value = yield effect;
  if ((yield getTime()) - startTime >= SLICE_MS) {
    yield yieldToEventLoop();
  }
  return value;
}

function* runSlices(steps) {
  while (true) {
    const { done, value } = yield callAdapter(({ clock }) => runSlice(steps, clock));
    if (done) {
      return value;
    }
    yield yieldToEventLoop();
  }
}

/** Results in the value of `effect`, and lets the event loop run if that took SLICE_MS or more. */
export const pauseIfSlow = effect => call(runAndPause, effect);

/**
 * Results in the return value of the generator `steps`, which yields wherever it may be paused.
 * The event loop runs between slices, so that a long computation delays no tap.
 */
export const runInSlices = steps => pauseIfSlow(call(runSlices, steps));
