import { act } from '@testing-library/react-native';

const STEP_COUNT = 10;

function createTouchEvent(previous, current) {
  const touch = {
    touchActive: true,
    previousPageX: previous.x,
    previousPageY: previous.y,
    currentPageX: current.x,
    currentPageY: current.y,
    currentTimeStamp: current.timeMs,
  };
  return {
    nativeEvent: { touches: [touch] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: current.timeMs,
      touchBank: [touch],
    },
  };
}

function findPanHandlers(element) {
  return element.props.onMoveShouldSetResponderCapture
    ? element.props
    : findPanHandlers(element.parent);
}

/** Drags one finger over the nearest PanResponder at or above `element`. */
export async function dragElement(element, { dx, dy = 0, durationMs = 500, isReleased = true }) {
  const handlers = findPanHandlers(element);
  const getSample = (stepIndex) => ({
    x: (dx * stepIndex) / STEP_COUNT,
    y: (dy * stepIndex) / STEP_COUNT,
    timeMs: (durationMs * stepIndex) / STEP_COUNT,
  });
  const events = Array.from({ length: STEP_COUNT }, (_, stepIndex) =>
    createTouchEvent(getSample(stepIndex), getSample(stepIndex + 1)),
  );

  await act(async () => {
    handlers.onStartShouldSetResponderCapture(events[0]);
    const grantIndex = events.findIndex((event) => handlers.onMoveShouldSetResponderCapture(event));
    if (grantIndex === -1) return;
    handlers.onResponderGrant(events[grantIndex]);
    events.slice(grantIndex + 1).forEach((event) => handlers.onResponderMove(event));
    if (isReleased) handlers.onResponderRelease(events.at(-1));
  });
}
