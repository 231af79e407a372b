import { create, type TailwindFn } from 'twrnc';

import { COLORS, FONT_FAMILIES, type ColorScheme } from '@/constants/theme';

function createTailwind(scheme: ColorScheme): TailwindFn {
  return create({
    theme: {
      colors: { ...COLORS[scheme], transparent: 'transparent' },
      fontFamily: {
        heading: [FONT_FAMILIES.heading],
        regular: [FONT_FAMILIES.regular],
        caption: [FONT_FAMILIES.medium],
        strong: [FONT_FAMILIES.strong],
      },
    },
  });
}

/** One instance per scheme, so class names carry color roles and need no `dark:` variants. */
export const TAILWIND_INSTANCES: Record<ColorScheme, TailwindFn> = {
  light: createTailwind('light'),
  dark: createTailwind('dark'),
};
