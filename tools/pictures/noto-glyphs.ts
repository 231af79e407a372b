import { readFileSync } from 'node:fs';

import { getIconData, iconToSVG } from '@iconify/utils';

type IconSet = Parameters<typeof getIconData>[0];

let iconSet: IconSet | undefined;

/** The set is 25 MB of JSON, so it is parsed on first use rather than on import. */
function loadIconSet(): IconSet {
  iconSet ??= JSON.parse(
    readFileSync(require.resolve('@iconify-json/noto/icons.json'), 'utf8'),
  ) as IconSet;
  return iconSet;
}

export function getNotoGlyph(name: string): { body: string; viewBox: string } {
  const icon = getIconData(loadIconSet(), name);
  if (!icon) throw new Error(`Noto has no glyph named "${name}"`);
  const { body, attributes } = iconToSVG(icon);
  return { body, viewBox: attributes.viewBox };
}
