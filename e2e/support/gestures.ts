/** Exceeds the distance at which a row commits its swipe action. */
export const SWIPE_DISTANCE = 130;

const STEP_COUNT = 12;
const STEP_DURATION_MS = 25;

/** Presses the centre of `locator` and moves by the offsets, without releasing the pointer. */
export async function startDrag(locator, offsetX, offsetY) {
  const page = locator.page();
  await locator.hover();
  // A reorderable list accepts a drag only after it has measured its rows.
  await page.waitForTimeout(500);
  // Measuring or scrolling can move the element away from the pointer.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  // A drag handle cancels if the pointer moves before it activates.
  await page.waitForTimeout(300);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await page.mouse.move(x + width / 2 + offsetX * fraction, y + height / 2 + offsetY * fraction);
    await page.waitForTimeout(STEP_DURATION_MS);
  }
}

export async function dragElement(locator, offsetX, offsetY) {
  await startDrag(locator, offsetX, offsetY);
  await locator.page().mouse.up();
}
