/** HTML whose text has been escaped. Only `markup` creates it. */
export interface Markup {
  readonly html: string;
}

export type MarkupChild = Markup | string | null | undefined | false | readonly MarkupChild[];

function renderChild(child: MarkupChild): string {
  if (!child) return '';
  if (typeof child === 'string') return child.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'html' in child ? child.html : child.map(renderChild).join('');
}

/** A template tag that escapes every interpolated string, for element content and double-quoted attributes. */
export function markup(literals: TemplateStringsArray, ...children: MarkupChild[]): Markup {
  return { html: literals.map((literal, index) => literal + renderChild(children[index])).join('') };
}
