/** Pairs imported records with saved ones. Each record is in one pair at most. */
export class RecordMatcher<Imported, Saved> {
  readonly matches = new Map<Imported, Saved>();
  readonly unmatchedImported: Set<Imported>;
  readonly unmatchedSaved: Set<Saved>;

  constructor(imported: Iterable<Imported>, saved: Iterable<Saved>) {
    this.unmatchedImported = new Set(imported);
    this.unmatchedSaved = new Set(saved);
  }

  /** Pairs each unmatched imported record with the result of `findSaved`, if that is unmatched too. */
  matchBySearch(findSaved: (imported: Imported) => Saved | undefined): void {
    for (const imported of this.unmatchedImported) {
      const saved = findSaved(imported);

      if (saved !== undefined && this.unmatchedSaved.has(saved)) {
        this.matches.set(imported, saved);
        this.unmatchedImported.delete(imported);
        this.unmatchedSaved.delete(saved);
      }
    }
  }

  matchByKey(
    getImportedKey: (imported: Imported) => string | null,
    getSavedKey: (saved: Saved) => string,
  ): void {
    const savedByKey = new Map<string | null, Saved[]>();

    for (const saved of this.unmatchedSaved) {
      const key = getSavedKey(saved);
      const candidates = savedByKey.get(key) ?? [];
      candidates.push(saved);
      savedByKey.set(key, candidates);
    }

    this.matchBySearch((imported) => savedByKey.get(getImportedKey(imported))?.shift());
  }
}
