/** What `markup` has made. Any other text is escaped, so the owner's text stays text. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Not named `html`, which formatters would take as leave to add spaces. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return new Html(parts.reduce((text, part, index) => text + part + render(contents[index]), ''));
}

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (typeof content === 'number') return String(content);
  if (typeof content === 'string')
    return content.replace(/[&<>"']/g, (sign) => ESCAPES[sign] ?? '');
  return content ? content.map(render).join('') : '';
}
