import type { Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Acts on the visible screen as a user does. A string name must match exactly. */
export interface Driver {
  page: Page;
  pressControl(name: string | RegExp, role?: Role): Promise<void>;
  fillField(label: string | RegExp, text: string): Promise<void>;
  /** Makes every later database write fail. */
  failWrites(): Promise<void>;
}

export interface ScreenState {
  /** The stem of the file names, and the text that the filter matches. */
  name: string;
  scenario: string;
  /** Leads from the first screen to this state. */
  navigateToState?(driver: Driver): Promise<void>;
}
