import { buildData, buildSession } from '@test/support/builders';
import { buildLink } from '@test/support/links';
import { advanceTime, enterText, pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

/** The queries also treat the siblings of a modal view as hidden, which TalkBack does not. */
function isHiddenFromTalkBack(text) {
  let element = screen.getAllByText(text, { includeHiddenElements: true })[0];
  while (element && !element.props['aria-hidden']) element = element.parent;
  return element !== null;
}

function getTopNativeScreen() {
  return screen.UNSAFE_getAllByType('RNSScreen').at(-1);
}

async function openPeriodSheet() {
  await renderApp();
  await pressControl(/period/i);
  await pressControl(/^Period 2/);
}

async function openDiscardDialog() {
  await renderApp({ data: buildData({ sessions: [buildSession()] }) });
  await pressControl(/^Math/);
  enterText('Subject', 'Art');
  await pressControl('Close');
}

describe('a sheet', () => {
  test('hides its screen from TalkBack', async () => {
    await openPeriodSheet();
    expect(isHiddenFromTalkBack('Continue')).toBe(true);
  });

  test('exposes its screen again when it closes', async () => {
    await openPeriodSheet();
    await pressControl('Done');
    expect(isHiddenFromTalkBack('Continue')).toBe(false);
  });

  test('hides the sheet below it from TalkBack', async () => {
    await renderApp();
    await pressControl('Add class');
    await pressControl('Colour');
    expect(isHiddenFromTalkBack('Save')).toBe(true);
  });

  test('takes the focus of the screen reader', async () => {
    AccessibilityInfo.sendAccessibilityEvent.mockClear();
    await openPeriodSheet();
    const [[view, eventType]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
    expect([view.props['aria-label'], eventType]).toEqual(['Period 2', 'focus']);
  });

  test('disables the back swipe until it closes', async () => {
    await openPeriodSheet();
    expect(getTopNativeScreen().props.gestureEnabled).toBe(false);
    await pressControl('Done');
    expect(getTopNativeScreen().props.gestureEnabled).toBe(true);
  });

  test('is covered in full by an incoming link', async () => {
    const { adapters } = await renderApp();
    await pressControl('Add class');

    act(() => adapters.deepLinkListener.emitLink(buildLink()));
    await advanceTime();

    expect(screen.UNSAFE_getAllByType('RNSModalScreen').at(-1).props.stackPresentation).toBe('fullScreenModal');
  });
});

describe('a dialog', () => {
  test('hides the sheet below it from TalkBack', async () => {
    await openDiscardDialog();
    expect(isHiddenFromTalkBack('Edit class')).toBe(true);
  });

  test('limits the width of the view that has its background on iOS', async () => {
    await openDiscardDialog();
    // The mocked frame is 320 points wide.
    expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({ width: 280 });
  });
});
