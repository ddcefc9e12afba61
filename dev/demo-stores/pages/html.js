import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** Template tag that escapes every interpolated value except the results of other `html` templates. */
export function html(strings, ...values) {
  return new Markup(String.raw({raw: strings}, ...values.map(formatValue)));
}

function formatValue(value) {
  if (Array.isArray(value)) {
    return value.map(formatValue).join('');
  }
  return value instanceof Markup ? value.text : escapeHtml(value);
}
