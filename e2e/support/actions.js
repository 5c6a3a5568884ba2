const CONTROL_ROLES = ['tab', 'radio', 'checkbox', 'switch'];

/** Presses the topmost visible control whose name starts with `name`. */
export async function pressControl(page, name) {
  const options = { name: new RegExp(`^${name}`) };
  let controls = page.getByRole('button', options);
  for (const role of CONTROL_ROLES) controls = controls.or(page.getByRole(role, options));
  await controls.last().click();
}

export async function pressControls(page, ...names) {
  for (const name of names) await pressControl(page, name);
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Drags across the chart named `label`, between two fractions of its width. */
export async function dragAcrossChart(page, label, [startFraction, endFraction]) {
  const { x, y, width, height } = await page.getByRole('slider', { name: label }).boundingBox();
  await page.mouse.move(x + width * startFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * endFraction, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
