import assert from 'node:assert/strict';

/** The text of the rows that can be read whole without scrolling, from the top. */
export async function rowsInView(phone) {
  const list = await phone.list().boundingBox();
  const rows = await phone
    .shown(phone.page.getByTestId('row'))
    .evaluateAll((nodes) => nodes.map((node) => [node.getBoundingClientRect().toJSON(), node.innerText]));
  return rows
    .filter(([box]) => box.top >= list.y && box.bottom <= list.y + list.height + 1)
    .sort(([one], [other]) => one.top - other.top)
    .map(([, words]) => words.replace(/[\s\ue000-\uf8ff]+/g, ' ').trim());
}

/** Taps each control, which must be on the screen already. */
export async function tapInView(phone, ...names) {
  for (const name of names) {
    const isReachable = await phone.control(name).evaluate((node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      return node.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
    assert.ok(isReachable, `${name} is out of view`);
    await phone.tap(name);
  }
}
