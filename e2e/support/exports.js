const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

/** The project with every kind of object in it. */
const fullPlan = () =>
  JSON.parse(
    fs.readFileSync(
      path.join(__dirname, '../../fixtures/project-v1.json'),
      'utf8',
    ),
  );

const formatRow = (page, id) =>
  page.getByTestId(`export.${id}`).getByRole('button');

/** On the Export screen: the name and bytes of the file that a format gives. */
async function downloadExport(page, id) {
  const started = page.waitForEvent('download');
  await formatRow(page, id).tap();
  const download = await started;
  return {
    name: download.suggestedFilename(),
    bytes: fs.readFileSync(await download.path()),
  };
}

/** Runs in the page. A test cannot work the print window, so it takes the job. */
function catchPrintJob() {
  const {prototype} = HTMLIFrameElement;
  const {get} = Object.getOwnPropertyDescriptor(prototype, 'contentWindow');
  window.printJob = null;
  Object.defineProperty(prototype, 'contentWindow', {
    configurable: true,
    get() {
      const frame = get.call(this);
      frame.print = () => {
        const html = `<!doctype html>${frame.document.documentElement.outerHTML}`;
        window.printJob = {name: document.title, html};
      };
      return frame;
    },
  });
}

/** The text of each page of a PDF. */
function pagesOf(pdf) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: pdf,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
  return text
    .split('\f')
    .slice(0, -1)
    .map(one => one.replace(/\s+/g, ' '));
}

/** On the Export screen: prints a document to a real PDF, and reads its pages. */
async function printExport(page, id) {
  await page.evaluate(catchPrintJob);
  await formatRow(page, id).tap();
  const job = await page.waitForFunction(() => window.printJob);
  const {name, html} = await job.jsonValue();

  const printer = await page.context().newPage();
  await printer.setContent(html);
  const pdf = await printer.pdf({preferCSSPageSize: true});
  await printer.close();
  return {name, html, pdf, pages: pagesOf(pdf)};
}

module.exports = {
  catchPrintJob,
  downloadExport,
  fullPlan,
  printExport,
};
