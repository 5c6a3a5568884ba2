import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App.js';
import { createAppStore } from '../../src/store/createAppStore.js';
import { prepareServices } from './launchStore.js';

const TRANSITION_DURATION_MS = 300;

export function waitForIdle() {
  return act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

export async function mountApp(services) {
  render(<App store={createAppStore(services)} />);
  // Once for the stored state, and once for the refresh that the navigator starts.
  await waitForIdle();
  await waitForIdle();
  return services;
}

/** Renders the real app on SQLite in a scenario, and returns its fake services. */
export async function renderApp(scenario) {
  return mountApp(await prepareServices(scenario));
}

/** Returns the topmost control whose name matches `pattern`. */
export function getControl(pattern) {
  return screen
    .getAllByRole(/^(button|tab|radio|checkbox|switch)$/, { name: new RegExp(pattern) })
    .at(-1);
}

export async function pressControls(...patterns) {
  for (const pattern of patterns) {
    fireEvent.press(getControl(pattern));
    await waitForIdle();
  }
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await waitForIdle();
  }
}

export async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  for (const appState of ['background', 'active']) {
    act(() => listeners.forEach((listener) => listener(appState)));
  }
  await waitForIdle();
}
