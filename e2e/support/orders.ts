import { randomInt, randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Schema } from '@/services/api/types';

import type { DevServer, TestClient } from './devServer';
import { getSearchField } from './markets';
import type { PreviewApp } from './previewApp';

type Order = Schema<'Order'>;

/** Tests share a server, so each instrument gets a symbol that Search finds alone. */
export function createUniqueInstrument(
  server: DevServer,
  fields: Parameters<DevServer['createInstrument']>[0],
) {
  const symbol = String.fromCharCode(...Array.from({ length: 8 }, () => randomInt(65, 91)));
  return server.createInstrument({ symbol, ...fields });
}

/** Places an MIS limit buy through the API, unless `fields` say otherwise. */
export function placeOrder(client: TestClient, token: string, fields: object): Promise<Order> {
  const defaults = { side: 'BUY', product: 'MIS', orderType: 'LIMIT', clientOrderId: randomUUID() };
  return client.request('POST', '/orders', { ...defaults, token, ...fields });
}

export async function listOrders(client: TestClient): Promise<Order[]> {
  return (await client.request<{ items: Order[] }>('GET', '/orders')).items;
}

export async function createBasket(client: TestClient, name: string, legs: object[]) {
  const { id } = await client.request<{ id: string }>('POST', '/baskets', { name });
  for (const leg of legs) {
    await client.request('POST', `/baskets/${id}/legs`, {
      ...{ side: 'BUY', product: 'NRML', orderType: 'MARKET' },
      ...leg,
    });
  }
}

/** The ticket and the Orders screens, driven as a client drives them. */
export class OrderScreens {
  constructor(
    private readonly page: Page,
    private readonly app: PreviewApp,
  ) {}

  get confirmButton(): Locator {
    return this.page.getByRole('button', { name: /^Confirm (AMO|buy|sell|changes)/ });
  }

  async openTicket(symbol: string, side: 'Buy' | 'Sell' = 'Buy'): Promise<void> {
    await this.app.openTab('Orders');
    await this.app.pressButton('Find something to trade');
    await this.searchInstrument(symbol);
    await this.app.pressButton(side);
    await this.getField('Quantity').waitFor();
  }

  async searchInstrument(symbol: string): Promise<void> {
    await getSearchField(this.page).fill(symbol);
    await this.page
      .getByRole('button', { name: new RegExp(`^${symbol}`) })
      .first()
      .click();
  }

  getChoice(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async selectChoices(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getChoice(name).click();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  /** Finds a labelled figure, such as "Brokerage: ₹0.00". */
  getFigure(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  async pressCardButton(cardText: string, name: RegExp): Promise<void> {
    const card = this.page.getByTestId(/^order-/).filter({ hasText: cardText, visible: true });
    await card.getByRole('button', { name }).click();
  }

  getStatus(label: string): Locator {
    return this.page.getByText(label, { exact: true }).filter({ visible: true });
  }

  /** Drops order events, so that the app learns of an order only through HTTP. */
  async dropOrderEvents(): Promise<void> {
    await this.page.routeWebSocket(/socket\.io/, (socket) => {
      socket.connectToServer().onMessage((message) => {
        if (!String(message).includes('["order"')) socket.send(message);
      });
    });
  }

  /** Fails order placements and lookups. With `reachesServer`, only the reply is lost. */
  async failOrderRequests({ reachesServer }: { reachesServer: boolean }): Promise<void> {
    await this.page.route(/\/orders(\?clientOrderId=.*)?$/, async (route) => {
      if (reachesServer && route.request().method() === 'POST') await route.fetch();
      await route.abort();
    });
  }
}
