import { fakeBottomSheet } from '@test/fakes/bottom-sheet';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';

const SLIDE_TIMEOUT_MS = 1000;

async function openEditor() {
  await renderApp();
  await pressControl('Add class');
}

/** Starts the slide that follows a drag, and ends it at `endIndex` without the library's `onClose`. */
async function dragSheet(endIndex) {
  await act(async () => fakeBottomSheet.props.onAnimate(0, -1));
  fakeBottomSheet.props.animatedIndex.set(endIndex);
  await advanceTime(SLIDE_TIMEOUT_MS);
}

function isEditorMounted() {
  return screen.queryByLabelText('Subject') !== null;
}

afterEach(() => {
  fakeBottomSheet.isStuck = false;
});

test('closes when the library never reports the end of its slide', async () => {
  await openEditor();
  fakeBottomSheet.isStuck = true;

  await pressControl('Close');
  await advanceTime(SLIDE_TIMEOUT_MS);

  expect(isEditorMounted()).toBe(false);
});

test('closes when a drag leaves it off screen without a report', async () => {
  await openEditor();

  await dragSheet(-1);

  expect(isEditorMounted()).toBe(false);
});

test('stays open when the user catches it as it slides out', async () => {
  await openEditor();

  await dragSheet(-0.4);

  expect(isEditorMounted()).toBe(true);
});

test('slides in when the library mounts it off screen', async () => {
  fakeBottomSheet.isStuck = true;
  await openEditor();

  await advanceTime(SLIDE_TIMEOUT_MS);

  expect(fakeBottomSheet.props.animatedIndex.get()).toBe(0);
});
