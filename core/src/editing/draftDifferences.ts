import type { TrailDraft } from '../model/draft';
import { toDraftContent } from './draftContent';
import type { DraftContent } from './draftContent';
import { isContentSaved } from './rebaseContent';

const COMPARED_FIELDS = [
  'name',
  'description',
  'kind',
  'stops',
  'magicWord',
  'treatText',
  'lineTexts',
] as const;
type ComparedField = (typeof COMPARED_FIELDS)[number];

/** The fields of `draft` that saving `content` would change. */
export function listDifferingFields(content: DraftContent, draft: TrailDraft): ComparedField[] {
  const serverContent = toDraftContent(draft);
  return COMPARED_FIELDS.filter(
    field => !isContentSaved({ ...serverContent, [field]: content[field] }, draft),
  );
}
