import type { Connect, Plugin } from 'vite';
import { GATEWAY, type Serve } from './gateway';

export function servicesPlugin(start: () => Promise<Serve>): Plugin {
  async function attach({ middlewares }: { middlewares: Connect.Server }) {
    const serve = await start();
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
