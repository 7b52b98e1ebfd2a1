import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from './render-app';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 420 } } };

/** The test renderer has no layout pass, and a preview is empty until it has a size. */
export function layOutPreview(name) {
  const preview = screen.getByRole('img', { name });
  fireEvent(preview, 'layout', LAYOUT_EVENT);
  return preview;
}

export function getCaptureView() {
  return screen.getByTestId('capture-view', { includeHiddenElements: true });
}

/** Lets the pending capture proceed. */
export async function layOutCaptureView() {
  fireEvent(getCaptureView(), 'layout', LAYOUT_EVENT);
  await advanceTime();
}

export async function exportScene(buttonName = 'Save to Photos') {
  await pressControl(buttonName);
  await layOutCaptureView();
}

export function listSceneTexts(view) {
  return view.findAllByType('RNSVGTSpan').map(({ props }) => props.content);
}
