import { test as base, expect } from '@playwright/test';
import { driveApp } from '../../dev/scripts/driveApp';
import { GATEWAY } from '../../dev/server/gateway';
import { SERVICE_HOSTS } from '../../dev/server/live';

export { expect };

/** Every browser test also fails on an uncaught error, or a request to any other source. */
export const test = base.extend({
  app: async ({ page, baseURL }, provide) => {
    const errors = [];
    const hosts = new Set();
    page.on('pageerror', error => errors.push(error.stack));
    page.context().on('request', request => {
      const { origin, protocol, host, pathname } = new URL(request.url());
      if (protocol.startsWith('http') && (origin !== baseURL || pathname.startsWith(GATEWAY))) {
        hosts.add(origin === baseURL ? pathname.split('/')[2] : `direct to ${host}`);
      }
    });
    await provide({ ...driveApp(page), hosts });
    expect(errors).toEqual([]);
    expect([...hosts].filter(host => !SERVICE_HOSTS.includes(host))).toEqual([]);
  },
});
