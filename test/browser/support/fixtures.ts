import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Every test also fails on a console error, an uncaught exception or a request to another host. */
export const test = base.extend<{ app: AppDriver }>({
  async app({ page, baseURL }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(baseURL)) errors.push(request.url());
    });
    await runTest(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
