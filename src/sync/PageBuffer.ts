/**
 * Hands pages to `commitPages` in runs that double in length. A commit can rewrite every shard and
 * rank every place, so one commit per page would make a large sync quadratic.
 */
export class PageBuffer<Page> {
  private pages: Page[] = [];
  private committedPageCount = 0;

  constructor(private readonly commitPages: (pages: Page[]) => void) {}

  addPage(page: Page): void {
    this.pages.push(page);

    if (this.pages.length >= this.committedPageCount) {
      this.flushPages();
    }
  }

  flushPages(): void {
    const { pages } = this;
    this.pages = [];
    this.committedPageCount += pages.length;

    if (pages.length > 0) {
      this.commitPages(pages);
    }
  }
}
