export interface Markup {
  source: string;
}

type Content = Markup | string | number | undefined | Content[];

function sourceOf(content: Content): string {
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (typeof content === 'object') return content.source;
  return String(content ?? '').replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template of HTML or SVG. Whatever is put into it stays text, unless it was made by this too. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: parts.map((part, i) => part + sourceOf(contents[i])).join('') };
}
