/** A failure to open the diary that has a message of its own. */
export class StorageError extends Error {
  constructor(readonly reason: 'newer' | 'openElsewhere') {
    super(reason);
  }
}
