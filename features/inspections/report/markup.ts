export interface Markup {
  source: string;
}

type Content = string | number | false | Markup | Markup[];

function toSource(content: Content): string {
  if (Array.isArray(content)) return content.map(toSource).join('');
  if (typeof content === 'object') return content.source;
  return content === false ? '' : String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value except nested markup. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + toSource(contents[index] ?? '')).join('') };
}
