const {riverside} = require('../pictures/riverside');
const {button, expect, openPlan, test} = require('../support');

test.beforeEach(async ({page}) => {
  await openPlan(page, riverside());
  // Every word, but no icon, as a browser's text size does.
  await page.addStyleTag({
    content: '[dir="auto"]:not([style*="material"]), input {zoom: 1.5}',
  });
});

/** Runs in the page. The words that are broken over two lines, or stick out of the element. */
function spoiltWords(element) {
  const {left, right} = element.getBoundingClientRect();
  const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const spoilt = [];
  while (texts.nextNode()) {
    const node = texts.currentNode;
    for (const {0: word, index} of node.data.matchAll(/\w+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [box, ...more] = range.getClientRects();
      if (more.length > 0 || box.left < left || box.right > right)
        spoilt.push(word);
    }
  }
  return spoilt;
}

test('at 1.5 × text the status pill holds its words', async ({page}) => {
  const pill = page.getByTestId('editor.status');
  await expect(pill).toContainText(/permitted.*Pass, 1 condition.*min/);
  expect(await pill.evaluate(spoiltWords)).toEqual([]);
});

test('at 1.5 × text the heat map’s legend breaks no word', async ({
  page,
  site,
}) => {
  await site.goTo('Heat map');
  const legend = page.getByTestId('heatMap.legend');
  await expect(legend).toContainText(/Moderate.*Routes/);
  expect(await legend.evaluate(spoiltWords)).toEqual([]);
});

test('at 1.5 × text the buttons of Repeat are in view', async ({
  page,
  site,
}) => {
  await site.tool('Structure');
  await site.choose('Bar');
  await site.tap([0, 0]);
  await site.press('Repeat');
  for (const name of ['Side', 'Turn', 'Add copies']) {
    await expect(button(page, name)).toBeInViewport({ratio: 0.99});
  }
});
