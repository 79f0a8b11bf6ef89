import type { Page } from '@playwright/test';
import { hashSync } from 'bcryptjs';

import type { SavedSession } from '@/services/auth/savedSession';

import { PIN, type DevServer, type TestClient } from './devServer';

export type TabName = 'Watchlist' | 'Markets' | 'Orders' | 'Portfolio' | 'Account';

/** The browser preview of the app, pointed at one dev server. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly previewUrl: string,
    private readonly server: DevServer,
  ) {}

  async launch(): Promise<void> {
    await this.page.goto(`${this.previewUrl}/?serverPort=${this.server.port}`);
  }

  /** Launches the app as a client who has signed in before, and enters the PIN. */
  async signIn(client: TestClient): Promise<void> {
    await this.saveSession(client);
    await this.relaunch();
  }

  /** Stores the session as an earlier sign-in would have. */
  async saveSession({ clientId, token, expiresAt }: TestClient): Promise<void> {
    const pinHash = hashSync(PIN, 4);
    const session: SavedSession = {
      ...{ clientId, token, expiresAt, pinHash },
      wrongPinCount: 0,
      hasAcceptedRisk: true,
      clockOffsetMs: Date.parse(this.server.startTime) - Date.now(),
    };
    // Any small file of the preview's origin gives access to its storage without starting the app.
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    await this.page.evaluate((sessionText) => {
      localStorage.setItem('sauda.session', sessionText);
      localStorage.setItem('sauda/@device/install', JSON.stringify({ version: 1, data: true }));
    }, JSON.stringify(session));
  }

  /** A cold start: memory is lost, storage is kept, and the PIN is asked. */
  async relaunch(): Promise<void> {
    await this.launch();
    await this.enterPin();
    await this.page.getByRole('tab', { name: 'Account' }).waitFor();
  }

  async enterPin(pin = PIN): Promise<void> {
    await this.page.getByLabel('PIN', { exact: true }).fill(pin);
  }

  /** Goes through the first two steps of sign-in. */
  async submitClientIdAndCode(clientId: string): Promise<void> {
    await this.page.getByLabel('Client ID').fill(clientId);
    await this.pressButton('Send code');
    await this.submitCode(clientId);
  }

  async submitCode(clientId: string): Promise<void> {
    const codeField = this.page.getByLabel('Code', { exact: true });
    await codeField.waitFor();
    await codeField.fill(await this.server.readLatestCode(clientId));
  }

  async chooseNewPin(pin = PIN): Promise<void> {
    await this.page.getByLabel('New PIN').fill(pin);
    await this.page.getByLabel('Repeat PIN').fill(pin);
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async openSettings(): Promise<void> {
    await this.openTab('Account');
    await this.pressButton(/^Settings/);
  }

  async openOrderTool(name: 'Baskets' | 'Risk limits' | 'GTT and alerts'): Promise<void> {
    await this.openTab('Orders');
    await this.pressButton('Order tools');
    await this.pressButton(new RegExp(`^${name}`));
  }

  /** Presses the button with exactly this name, or whose name matches the pattern. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }
}
