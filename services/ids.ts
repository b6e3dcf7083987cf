let counter = 0;

/** Ids made in one run sort in the order they were made. */
export function newId(): string {
  counter = (counter + 1) % 36 ** 4;
  const random = Math.floor(Math.random() * 36 ** 4);
  return [Date.now(), counter, random].map((part) => part.toString(36).padStart(4, '0')).join('');
}
