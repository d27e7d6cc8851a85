import { createTestServices } from './createTestServices';
import { openTab, pressButton, renderSeededApp } from './renderApp';

/** Matches the row of any run that `createRun` dates by default. */
export const RUN_ROW_NAME = /Sunday, January 10/;

/** Launches the app with `run` stored, and opens it from the Runs tab. */
export async function openRunDetail(run, settings = {}, windowSize?) {
  const data = { runs: [run], settings };
  const services = await renderSeededApp(data, createTestServices(), windowSize);
  await openTab('Runs');
  await pressButton(RUN_ROW_NAME);
  return services;
}
