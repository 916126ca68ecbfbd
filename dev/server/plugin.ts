import type { Connect, Plugin } from 'vite';
import { GATEWAY } from './gateway';
import { forwardToRealServices } from './live';
import { startStandInServices } from './standInServices';

export function servicesPlugin(isLive: boolean): Plugin {
  async function attach({ middlewares }: { middlewares: Connect.Server }) {
    const serve = isLive
      ? forwardToRealServices
      : await startStandInServices(process.env.VEREDA_DATA);
    middlewares.use(GATEWAY, async (request, response) => {
      try {
        const answer = await serve(new URL(`https:/${request.url}`), request.headers['user-agent']);
        const body = Buffer.from(await answer.arrayBuffer());
        response
          .writeHead(answer.status, {
            'content-type': 'application/octet-stream',
            'content-length': body.length,
          })
          .end(body);
      } catch (error) {
        console.warn(request.url, error);
        response.writeHead(502).end();
      }
    });
  }
  return { name: 'services', configureServer: attach, configurePreviewServer: attach };
}
