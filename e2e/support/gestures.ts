/** Exceeds the distance at which a row commits its swipe action. */
export const SWIPE_DISTANCE = 130;

const STEP_COUNT = 12;
/** A reorderable list applies the last pointer position within this many frames. */
const REORDER_FRAME_COUNT = 3;

function waitForFrame(page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

/** Presses the centre of `locator` and moves by the offsets, without releasing the pointer. */
export async function startDrag(locator, offsetX, offsetY) {
  const page = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await page.mouse.move(x + width / 2 + offsetX * fraction, y + height / 2 + offsetY * fraction);
    await waitForFrame(page);
  }
}

export async function swipeRow(row, offsetX) {
  await startDrag(row, offsetX, 0);
  await row.page().mouse.up();
}

/** Drags the row of `handle` by `offsetY`, without releasing the pointer. */
export async function startReorder(handle, offsetY) {
  const page = handle.page();
  // A reorderable list accepts a drag once its first layout has positioned the rows absolutely.
  await page.locator('[style*="position: absolute"]').filter({ has: handle }).waitFor();
  await startDrag(handle, 0, offsetY);
  for (let frameIndex = 0; frameIndex < REORDER_FRAME_COUNT; frameIndex += 1)
    await waitForFrame(page);
}

export async function reorderRow(handle, offsetY) {
  await startReorder(handle, offsetY);
  await handle.page().mouse.up();
}
