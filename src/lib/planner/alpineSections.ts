import type { Plan } from './plan';

interface AlpineSection {
  startIndex: number;
  endIndex: number;
}

/** Each run of consecutive alpine legs, as the indices of its first and last waypoints. */
export function listAlpineSections({ legs }: Plan): AlpineSection[] {
  const sections: AlpineSection[] = [];
  legs.forEach(({ hasAlpineSection }, index) => {
    if (!hasAlpineSection) return;
    const previous = sections.at(-1);
    if (previous?.endIndex === index) previous.endIndex = index + 1;
    else sections.push({ startIndex: index, endIndex: index + 1 });
  });
  return sections;
}
