import { setTimeout as sleep } from 'node:timers/promises';
import { by, device, element, expect } from 'detox';

const ELEMENT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 200;
const SCROLL_DISTANCE = 200;
// A fraction of the scroll view's height that is above the keyboard.
const SCROLL_START_Y = 0.4;
const SCROLL_VIEW_CLASSES = {
  ios: 'RCTScrollViewComponentView',
  android: 'android.widget.ScrollView',
};

/** Detox rejects, instead of returning an empty list, when nothing matches. */
export function countElements(matcher: Detox.NativeMatcher): Promise<number> {
  return element(matcher)
    .getAttributes()
    .then(
      (attributes) => ('elements' in attributes ? attributes.elements.length : 1),
      () => 0,
    );
}

/**
 * A label can match a control, its text and, on Android, a container of that control alone.
 * The last match is the innermost one, so its center is inside the control.
 */
async function queryLastVisibleElement(
  matcher: Detox.NativeMatcher,
  visiblePercent?: number,
): Promise<Detox.NativeElement | null> {
  for (let index = (await countElements(matcher)) - 1; index >= 0; index -= 1) {
    const candidate = element(matcher).atIndex(index);
    const isVisible = await expect(candidate)
      .toBeVisible(visiblePercent)
      .then(
        () => true,
        () => false,
      );
    if (isVisible) return candidate;
  }
  return null;
}

async function scrollDown(): Promise<void> {
  const scrollViewMatcher = by.type(SCROLL_VIEW_CLASSES[device.getPlatform()]);
  const scrollView = await queryLastVisibleElement(scrollViewMatcher, 10);
  // scroll() rejects at the end of the content.
  await scrollView?.scroll(SCROLL_DISTANCE, 'down', NaN, SCROLL_START_Y).catch(() => undefined);
}

/** Waits for a visible match, and scrolls down while every match is outside the viewport. */
export async function findVisibleElement(
  matcher: Detox.NativeMatcher,
): Promise<Detox.NativeElement> {
  const deadlineMs = Date.now() + ELEMENT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const isMounted = (await countElements(matcher)) > 0;
    const visibleElement = await queryLastVisibleElement(matcher);
    if (visibleElement) return visibleElement;
    if (isMounted) await scrollDown();
    await sleep(POLL_INTERVAL_MS);
  }
  // Detox's own failure names the matcher and includes the view hierarchy.
  await expect(element(matcher)).toBeVisible();
  return element(matcher);
}

/** A pattern must match the whole text. */
export async function expectText(text: string | RegExp): Promise<void> {
  await findVisibleElement(by.text(text));
}

/** A pattern must match the whole label. */
export async function expectLabel(label: string | RegExp): Promise<void> {
  await findVisibleElement(by.label(label));
}

/** The label alone also matches the text above the field. */
export function findField(label: string): Promise<Detox.NativeElement> {
  return findVisibleElement(by.label(label).and(by.type('input-field')));
}
