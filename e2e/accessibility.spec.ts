import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/preview';
import { openScene, SCENES } from './support/scenes';

const MIN_TOUCH_SIZE = 44;
/** A 568-point screen, less its status bar and a 260-point keyboard. */
const HEIGHT_ABOVE_KEYBOARD = 288;
const FORM_BUTTONS = {
  'onboarding-3-too-long': 'Continue',
  'label-blank': 'Save',
  'delete-typed': 'Delete everything',
};
const CONTROL_SELECTOR =
  'input, [role=button], [role=radio], [role=switch], [role=tab], [role=slider]';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

async function findAxeViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id}: ${html}`));
}

function findSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => `small control: ${control.outerHTML}`),
      MIN_TOUCH_SIZE,
    );
}

for (const scene of SCENES.filter(({ name }) => Object.hasOwn(FORM_BUTTONS, name))) {
  test(`${scene.name} keeps its field and button above the keyboard at 200%`, async ({
    app,
    page,
  }) => {
    await openScene(app, scene, 2);

    await page.setViewportSize({ width: 320, height: HEIGHT_ABOVE_KEYBOARD });

    await expect(app.phone.getByRole('textbox')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('button', FORM_BUTTONS[scene.name])).toBeInViewport({ ratio: 1 });
  });
}

for (const scene of SCENES) {
  test(`${scene.name} has no accessibility violation`, async ({ app, page }) => {
    await openScene(app, scene);

    const violations = [
      ...(await findAxeViolations(page, 'light')),
      ...(await findAxeViolations(page, 'dark')),
      ...(await findSmallControls(page)),
    ];

    expect(violations).toEqual([]);
  });
}
