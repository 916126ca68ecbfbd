export const GATEWAY = '/services';

/** https://host/path is reached as /services/host/path on the dev server. */
export const viaGateway = (url: string, gateway = GATEWAY) => url.replace('https:/', gateway);

export type Serve = (url: URL, userAgent?: string) => Promise<Response>;
