export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatTries(count: number): string {
  return formatCount(count, 'try', 'tries');
}

/** Joins `items` as in "a, b and c". */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatMegabytes(sizeBytes: number): string {
  return `${Math.max(1, Math.round(sizeBytes / 1_000_000))} MB`;
}

/** The whole word of `text` that contains the character at `index`. */
export function getWordAt(text: string, index: number): string {
  const prefix = /[a-z']*$/i.exec(text.slice(0, index))?.[0] ?? '';
  const suffix = /^[a-z']*/i.exec(text.slice(index))?.[0] ?? '';
  return (prefix + suffix).toLowerCase();
}
