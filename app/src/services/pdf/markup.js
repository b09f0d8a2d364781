const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  return value || value === 0 ? String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]) : '';
}

/** A template tag that escapes every value which it did not make itself. */
export const markup = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + render(values[index])).join(''));
