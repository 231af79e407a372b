import path from 'node:path';

const MAX_LISTED_PROBLEMS = 30;

export interface SourceLocation {
  filePath: string;
  /** One-based; absent when the problem concerns the whole file. */
  line?: number;
}

export interface ContentProblem extends SourceLocation {
  cause: string;
}

export function createProblem({ filePath, line }: SourceLocation, cause: string): ContentProblem {
  return { filePath, line, cause };
}

export function formatLocation({ filePath, line }: SourceLocation): string {
  return path.relative(process.cwd(), filePath) + (line === undefined ? '' : `:${line}`);
}

export function formatProblem(problem: ContentProblem): string {
  return `${formatLocation(problem)}: ${problem.cause}`;
}

export class ContentError extends Error {
  override name = 'ContentError';

  constructor(problems: ContentProblem[]) {
    const lines = problems.slice(0, MAX_LISTED_PROBLEMS).map(formatProblem);
    const omittedCount = problems.length - lines.length;
    super([...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join('\n'));
  }
}

/** Reports each row whose key has already occurred `maxCount` times. */
export function findRepeatedRows<Row extends SourceLocation>(
  rows: Row[],
  getKey: (row: Row) => string,
  describeCause: (row: Row, firstRow: Row) => string,
  maxCount = 1,
): ContentProblem[] {
  const occurrences = new Map<string, { firstRow: Row; count: number }>();
  return rows.flatMap((row) => {
    const key = getKey(row);
    const occurrence = occurrences.get(key) ?? { firstRow: row, count: 0 };
    occurrence.count += 1;
    occurrences.set(key, occurrence);
    if (occurrence.count <= maxCount) return [];
    return [createProblem(row, describeCause(row, occurrence.firstRow))];
  });
}
