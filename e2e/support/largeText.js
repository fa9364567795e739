/**
 * Runs in the page, and grows its text as a phone's text size setting would. The web build drops
 * `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from React's own tree.
 */
export const enlargeText = (scale) => {
  const done = new WeakSet();
  const limitOf = (element) => {
    const key = Object.keys(element).find((name) =>
      name.startsWith("__reactFiber"),
    );
    // The Text component is the nearest owner with a style.
    let owner = element[key].return;
    while (!owner.memoizedProps.style) owner = owner.return;
    const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps;
    return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
  };
  const enlarge = () => {
    const fresh = [
      ...document.querySelectorAll("[dir=auto], input, textarea, select"),
    ].filter((element) => !done.has(element));
    const sizes = fresh.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize, lineHeight };
    });
    fresh.forEach((element, index) => {
      done.add(element);
      const factor = Math.min(scale, limitOf(element) ?? scale);
      for (const [name, size] of Object.entries(sizes[index])) {
        if (size.endsWith("px"))
          element.style[name] = `${parseFloat(size) * factor}px`;
      }
    });
  };
  new MutationObserver(enlarge).observe(document.body, {
    childList: true,
    subtree: true,
  });
  enlarge();
};

/** Runs in the page, and lists the visible text that no scrolling would bring into view. */
export const cutOffText = () => {
  const scrolls = (element, axis) =>
    Boolean(element) &&
    (/auto|scroll/.test(getComputedStyle(element)[axis]) ||
      scrolls(element.parentElement, axis));
  return [...document.querySelectorAll("[dir=auto]")]
    .filter((element) => {
      if (!element.checkVisibility({ visibilityProperty: true })) return false;
      const { left, right, bottom } = element.getBoundingClientRect();
      return (
        ((left < -1 || right > innerWidth + 1) &&
          !scrolls(element, "overflowX")) ||
        (bottom > innerHeight + 1 && !scrolls(element, "overflowY"))
      );
    })
    .map((element) => element.textContent);
};
