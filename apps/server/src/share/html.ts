import escapeHtml from 'escape-html';

/** Text that is already HTML. */
export interface Markup {
  markup: string;
}

type Value = string | number | Markup | Markup[];

function render(value: Value): string {
  if (Array.isArray(value)) return value.map(render).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template that escapes every value but other markup, so that no place in a page can be forgotten. */
export const html = (parts: TemplateStringsArray, ...values: Value[]): Markup => ({
  markup: String.raw({ raw: parts }, ...values.map(render)),
});
