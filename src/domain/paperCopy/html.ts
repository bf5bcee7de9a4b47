/** Markup that is already escaped. */
export interface Html {
  markup: string;
}

/** `false` renders nothing, for `condition && html`. */
type HtmlValue = string | false | Html | Html[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue | undefined): string {
  if (!value) return '';
  if (typeof value === 'string') return escapeText(value);
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}

export function repeatHtml(fragment: Html, count: number): Html[] {
  return Array.from({ length: count }, () => fragment);
}
