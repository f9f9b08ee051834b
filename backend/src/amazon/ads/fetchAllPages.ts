import { OperationError } from '../../../../core/errors';

/** Follows `nextToken` to the last page. A repeated token throws, since it would never end. */
export async function fetchAllPages<Page extends { nextToken?: string | null }>(
  operationName: string,
  fetchPage: (nextToken: string | undefined) => Promise<Page>,
): Promise<Page[]> {
  const pages: Page[] = [];
  const usedTokens = new Set<string | undefined>();
  let nextToken: string | undefined;
  do {
    if (usedTokens.has(nextToken)) {
      throw new OperationError('unexpected_response', `${operationName} repeats a nextToken`);
    }
    usedTokens.add(nextToken);
    const page = await fetchPage(nextToken);
    pages.push(page);
    nextToken = page.nextToken ?? undefined;
  } while (nextToken);
  return pages;
}
