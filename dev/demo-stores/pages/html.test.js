import {html} from './html.js';

test('escapes interpolated text', () => {
  expect(html`<p>${'<b>"A" & B</b>'}</p>`.text).toBe(
    '<p>&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;</p>',
  );
});

test('keeps the markup of nested templates', () => {
  const items = ['A', '<'].map(text => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.text).toBe('<p><i>A</i><i>&lt;</i></p>');
});
