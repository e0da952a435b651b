import { pressButton, pressTab } from '../../support/interactions';
import { createPeople, createRotation } from '../../support/records';
import { renderApp } from '../../support/renderApp';

/** Opens the Turns tab on 10 March 2027. By default it has "Bins out", with members A, B and C. */
export async function renderTurnsTab(data = {}) {
  const app = await renderApp({
    now: '2027-03-10T15:00',
    data: { people: createPeople('A', 'B', 'C'), rotations: [createRotation()], ...data },
  });
  await pressTab('Turns');
  return app;
}

export async function renderRotationDetail(data) {
  const app = await renderTurnsTab(data);
  await pressButton('Bins out');
  return app;
}
