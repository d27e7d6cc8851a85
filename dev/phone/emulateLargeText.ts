import { Dimensions, type TextProps } from 'react-native';

const LARGE_FONT_SCALE = 2;
/** public/index.html applies the scaled sizes to elements of this class. */
const SCALED_CLASS_NAME = 'scaled-text';

interface Fiber {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  return: Fiber | null;
}

let fontScale = 1;

// This listener precedes the app's own, which therefore read the emulated scale.
Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

function setFontScale(nextFontScale: number): void {
  fontScale = nextFontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** The scaling props of a `Text` do not reach the DOM, so they are read from React's tree. */
function getMaxFontScale(element: Element): number {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) break;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return 1;
}

function scaleTexts(root: HTMLElement): void {
  const elements = [...root.querySelectorAll<HTMLElement>('[dir=auto], span, input')];
  elements.forEach((element) => element.classList.remove(SCALED_CLASS_NAME));
  // A nested text inherits its sizes, so all are measured before any is changed.
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
    element.classList.toggle(SCALED_CLASS_NAME, scale > 1);
  }
}

/** Draws the text in `root` as Dynamic Type does at 200%. Returns a function that restores it. */
export function emulateLargeText(root: HTMLDivElement): () => void {
  const observer = new MutationObserver(() => scaleTexts(root));
  observer.observe(root, { childList: true, subtree: true });
  setFontScale(LARGE_FONT_SCALE);
  scaleTexts(root);
  return () => {
    observer.disconnect();
    setFontScale(1);
    scaleTexts(root);
  };
}
