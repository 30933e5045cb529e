import { Dimensions, type TextProps } from 'react-native';

/** react-native-web sets `dir` on each `TextInput` and on each `Text` that is not nested. */
const TEXT_SELECTOR = '[dir=auto]';
/** app.html applies `--font-size` and `--line-height` to this class. */
const SCALED_CLASS = 'scaled-text';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web forwards neither scaling prop to the DOM, so both are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Multiplies font size and line height, as React Native does, and leaves other lengths alone. */
function scaleElements(elements: HTMLElement[], fontScale: number): void {
  elements.forEach((element) => element.classList.remove(SCALED_CLASS));
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const factor = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${factor})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${factor})`);
    element.classList.add(SCALED_CLASS);
  }
}

function listChangedTextElements({ type, target, addedNodes }: MutationRecord): HTMLElement[] {
  const addedElements = [...addedNodes]
    .filter((node) => node instanceof HTMLElement)
    .flatMap((element) => [element, ...element.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]);
  const elements = type === 'attributes' ? [target as HTMLElement] : addedElements;
  return elements.filter((element) => element.matches(TEXT_SELECTOR));
}

/** Emulates the phone's text size setting. It must run before the app renders. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  const observer = new MutationObserver((records) => {
    scaleElements(records.flatMap(listChangedTextElements), fontScale);
    // Discards the mutations that `scaleElements` made.
    observer.takeRecords();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
