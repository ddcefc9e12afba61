import {useEffect, useState} from 'react';

// A band across the upper part of the viewport, just below the sticky bars.
const READING_AREA_MARGIN = '-30% 0px -69% 0px';

export function getSectionId(colorHex) {
  return `section-${colorHex.slice(1)}`;
}

/** Returns the color whose section is being read. */
export default function useVisibleColor(colors, hasSections) {
  const [visibleColor, setVisibleColor] = useState(colors[0]);

  useEffect(() => {
    if (!hasSections) {
      return undefined;
    }
    const observer = new IntersectionObserver(
      entries => {
        const sectionId = entries.findLast(entry => entry.isIntersecting)
          ?.target.id;
        if (sectionId) {
          setVisibleColor(
            colors.find(colorHex => getSectionId(colorHex) === sectionId),
          );
        }
      },
      {rootMargin: READING_AREA_MARGIN},
    );
    for (const colorHex of colors) {
      observer.observe(document.getElementById(getSectionId(colorHex)));
    }
    return () => observer.disconnect();
  }, [colors, hasSections]);

  return visibleColor;
}
