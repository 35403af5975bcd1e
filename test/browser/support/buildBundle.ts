import { request, type FullConfig } from '@playwright/test';

/** Requests the bundle once, so that Metro's cold build counts against no test's timeout. */
export default async function buildBundle({ projects }: FullConfig) {
  const client = await request.newContext({
    baseURL: projects[0].use.baseURL,
    timeout: 900_000,
    failOnStatusCode: true,
  });
  const [, bundleUrl] = /<script src="([^"]+)"/.exec(await (await client.get('/')).text());
  await client.get(bundleUrl);
  await client.dispose();
}
