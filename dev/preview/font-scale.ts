import { Dimensions, type TextProps } from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit'>;

type TextSize = Pick<CSSStyleDeclaration, 'fontSize' | 'lineHeight'>;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: ScalingProps | null;
}

/** What react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

/**
 * Stands in for a phone's text size setting, which react-native-web fixes at 1. A change of `localStorage.fontScale`
 * applies at the next resize, which is when `useWindowDimensions` updates.
 */
export function emulateFontScale(): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  // `useWindowDimensions` compares snapshots by identity, so the object is not copied.
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale: readFontScale() });

  const unscaledSizes = new Map<HTMLElement, TextSize>();
  const scaleNewElements = (): void => {
    const fontScale = readFontScale();
    if (fontScale === 1) return;
    // Children come first, so that a nested text is measured before it inherits a scaled size.
    for (const element of Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)).reverse()) {
      if (unscaledSizes.has(element)) continue;
      unscaledSizes.set(element, { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight });
      scaleText(element, fontScale);
    }
  };

  const rescaleElements = (): void => {
    for (const [element, size] of unscaledSizes) Object.assign(element.style, size);
    unscaledSizes.clear();
    scaleNewElements();
  };

  new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
  // A text that shrinks to fit is measured after React has rendered the new layout.
  Dimensions.addEventListener('change', () => requestAnimationFrame(rescaleElements));
}

function readFontScale(): number {
  return Number(localStorage.getItem('fontScale') ?? 1);
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = readScalingProps(element);
  if (!allowFontScaling) return;

  const { fontSize, lineHeight } = getComputedStyle(element);
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const scaledFontSize = parseFloat(fontSize) * multiplier;
  element.style.fontSize = `${scaledFontSize}px`;
  if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    element.style.fontSize = `${Math.floor((scaledFontSize * element.clientWidth) / element.scrollWidth)}px`;
  }
}

/** react-native-web drops these props, so they are read from the components between `element` and its parent element. */
function readScalingProps(element: HTMLElement): ScalingProps {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
  const elementFiber = Reflect.get(element, fiberKey) as Fiber | undefined;
  const props: ScalingProps = {};
  for (let fiber = elementFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    Object.assign(props, fiber.memoizedProps);
  }
  return props;
}
