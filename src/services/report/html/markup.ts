import escapeHtml from 'escape-html';

/** Text that is already valid HTML. */
export interface Markup {
  source: string;
}

/** `false` and `null` render nothing, as in JSX. */
export type Content = Markup | string | number | false | null | Content[];

function serializeContent(content: Content = null): string {
  if (content === null || content === false) {
    return '';
  }
  if (typeof content !== 'object') {
    return escapeHtml(String(content));
  }
  return Array.isArray(content) ? content.map(serializeContent).join('') : content.source;
}

/** Template tag that escapes every interpolated string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index]));
  return { source: parts.join('') };
}
