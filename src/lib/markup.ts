const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Escapes text for XML or HTML, and drops the control characters that XML 1.0 forbids. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]|[^\t\n\r -\ufffd]/g, (character) => ENTITIES[character] ?? '');
}
