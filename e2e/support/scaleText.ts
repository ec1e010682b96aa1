import type { Page } from "@playwright/test";

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Zero-length animations override styles and leave React's own untouched. */
async function applyFontScale(fontScale: number): Promise<void> {
  const animationId = "font-scale";

  /** react-native-web drops the props that limit scaling, so they are read from React's tree. */
  function getMaxScale(element: Element): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
    for (let fiber: ReactFiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  for (const animation of document.getAnimations()) {
    if (animation.id === animationId) animation.cancel();
  }
  window.previewFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event("resize"));
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  if (fontScale === 1) return;

  // Every size is read before any is changed, since nested text inherits its size.
  const textElements = document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea");
  const overrides = [...textElements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    const keyframe = {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === "normal" ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
    return { element, keyframe };
  });
  for (const { element, keyframe } of overrides) {
    element.animate([keyframe], { id: animationId, fill: "forwards" });
  }
}

/** Scales the text now on screen, as a phone's text size setting does. A scale of 1 undoes it. */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(applyFontScale, fontScale);
}
