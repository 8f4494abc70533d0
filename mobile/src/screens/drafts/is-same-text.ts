import type { DraftText } from '@frostcall/contract';

/** Ignores surrounding whitespace, which a save removes. */
export function isSameText(first: DraftText, second: DraftText): boolean {
  return first.title.trim() === second.title.trim() && first.body.trim() === second.body.trim();
}
