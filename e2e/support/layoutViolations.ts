import type { Page } from '@playwright/test';

// Playwright serialises each `find` function into the page, so none of them can share a helper.

/** Excludes the screens that are mounted below the current one. */
const VISIBLE = ':visible:not([aria-hidden=true]:has([role=heading]) *)';

const ROLES = ['button', 'checkbox', 'radio', 'tab'];
const CONTROLS = `:is(input, textarea, ${ROLES.map((role) => `[role=${role}]`).join()})${VISIBLE}`;
const TEXTS = `[dir=auto]:not(input, textarea)${VISIBLE}`;
/** Running text and FAQ questions are exempt: a German compound can exceed the line width. */
const LABELS = `${CONTROLS}:not([aria-expanded]) ${TEXTS}, [role=heading]${VISIBLE}`;

function findSmallTargets(controls: HTMLElement[]) {
  const minSize = 44;
  // A virtualised list can unmount a row after the locator has found it.
  const mountedControls = controls.filter((control) => control.isConnected);
  return mountedControls.flatMap((control) => {
    // The target of a switch is its row.
    const target = control.role === 'switch' ? control.parentElement.parentElement : control;
    const { offsetWidth: width, offsetHeight: height } = target;
    const name = control.ariaLabel ?? control.textContent;
    return Math.min(width, height) < minSize ? [`Target is ${width}×${height}: ${name}`] : [];
  });
}

function findControlsWithoutRole(elements: HTMLElement[]) {
  return elements
    .filter((element) => getComputedStyle(element).cursor === 'pointer')
    .map((element) => `Control has no role: ${element.textContent}`);
}

function findOverflows(elements: HTMLElement[]) {
  const tolerance = 1;

  function isClippedHorizontally(element: HTMLElement) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto') {
        return false;
      }
      const bounds = parent.getBoundingClientRect();
      const overflow = Math.max(bounds.left - left, right - bounds.right);
      if (overflowX !== 'visible' && overflow > tolerance) {
        return true;
      }
    }
    return false;
  }

  return elements
    .filter(isClippedHorizontally)
    .map(({ textContent }) => `Overflow: ${textContent}`);
}

function findTruncatedTexts(texts: HTMLElement[]) {
  const tolerance = 2;
  return texts
    .filter(
      (text) =>
        text.scrollWidth > text.clientWidth + tolerance ||
        text.scrollHeight > text.clientHeight + tolerance,
    )
    .map(({ textContent }) => `Truncated: ${textContent}`);
}

/** Finds words that span two lines without a hyphen. An email address may do so. */
function findSplitWords(texts: HTMLElement[]) {
  const textNodes = texts
    .flatMap((text) => [...text.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && !node.textContent.includes('@'));
  return textNodes.flatMap((node) =>
    [...node.textContent.matchAll(/[\p{L}\d]+/gu)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      // The rectangles of the first character include the hyphen of a preceding soft hyphen.
      range.setStart(node, index + 1);
      range.setEnd(node, index + word.length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      return lineCount > 1 ? [`Split word: ${word}`] : [];
    }),
  );
}

/** Returns one message for each control or text of the current screen that does not fit. */
export async function listLayoutViolations(page: Page) {
  const violationLists = await Promise.all([
    page.locator(CONTROLS).evaluateAll(findSmallTargets),
    page.locator(`div[tabindex="0"]:not([role])${VISIBLE}`).evaluateAll(findControlsWithoutRole),
    page.locator(`${CONTROLS}, ${TEXTS}`).evaluateAll(findOverflows),
    page.locator(TEXTS).evaluateAll(findTruncatedTexts),
    page.locator(LABELS).evaluateAll(findSplitWords),
  ]);
  return violationLists.flat();
}
