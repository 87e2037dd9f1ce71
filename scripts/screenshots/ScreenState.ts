import type { Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** A string must match exactly. */
export type AccessibleName = string | RegExp;

/** Acts on the visible screen as a user does. */
export interface Driver {
  page: Page;
  pressControl(name: AccessibleName, role?: Role): Promise<void>;
}

/** The name of a button to press, the name and role of another control, or any other action. */
export type Step =
  AccessibleName | [name: AccessibleName, role: Role] | ((driver: Driver) => Promise<void>);

export interface ScreenState {
  /** The stem of the file names, and the text that the filter matches. */
  name: string;
  scenario: string;
  /** Lead from the scenario's first screen to this state. */
  steps?: Step[];
  /** A console error that must occur. Any other one fails the state. */
  expectedConsoleError?: RegExp;
}
