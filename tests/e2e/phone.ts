import { join } from 'node:path';

const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../../test-results/screenshots');
const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'];

/** Wraps a page of the preview in the actions of someone who holds the phone. */
export function createPhone(page) {
  const getControl = (name) =>
    CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((left, right) => left.or(right))
      .last();
  const pressControl = (name) => getControl(name).click();
  const fillField = (label, text) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible')).last().fill(text);

  return {
    page,
    getControl,
    pressControl,
    fillField,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    async pickDate(label, value) {
      await pressControl(label);
      await fillField(`${label} picker`, value);
      await pressControl(label);
    },
    async pickOption(label, query, optionName = query) {
      await pressControl(label);
      await fillField('Search', query);
      await pressControl(optionName);
    },
    async pickFiles(files) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressControl('Choose a file');
      await (await fileChooser).setFiles(files.map(({ name, content }) => ({ name, buffer: content, mimeType: '' })));
    },
    async takeScreenshot(name) {
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || image.loading === 'lazy'),
      );
      await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}.png`), animations: 'disabled' });
    },
  };
}
