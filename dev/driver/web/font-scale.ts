import { Dimensions, type TextProps } from 'react-native';

// A browser ignores the system text size, so this module scales text as a phone does.

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web sets `dir` on each outer Text, and renders a nested Text as a span. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

const styleElement = document.head.appendChild(document.createElement('style'));
let fontScale = 1;

// Registered before the app's listeners, which then read the changed value.
Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

export function setFontScale(scale: number): void {
  if (scale === fontScale) return;
  fontScale = scale;
  visualViewport?.dispatchEvent(new Event('resize'));
}

/** The scaling props never reach the DOM. A nested Text inherits them. */
function getTextScale(element: Element): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  for (let fiber = (elementFiber ?? null) as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fontScale;
}

function createRule(element: HTMLElement, index: number): string {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = getTextScale(element);
  const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
  return `[data-text-index="${index}"] {
    font-size: calc(${fontSize} * ${scale}) !important;
    line-height: ${scaledLineHeight} !important;
  }`;
}

/** Scales the text that is rendered now. Call it again after each render. */
export function applyTextScale(): void {
  styleElement.textContent = '';
  if (fontScale === 1) return;
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  const rules = elements.map(createRule);
  elements.forEach((element, index) => (element.dataset.textIndex = String(index)));
  styleElement.textContent = rules.join('\n');
}
