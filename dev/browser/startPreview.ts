import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

export interface Preview {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Reuses the server at PREVIEW_URL, or else starts one on a free port. */
export async function startPreview(): Promise<Preview> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => undefined };
  }

  const port = await findFreePort();
  const scriptPath = path.resolve(__dirname, '../cli/servePreview.ts');
  const server = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = `http://localhost:${port}/`;
  await new Promise<void>((resolve, reject) => {
    server.stdout.on(
      'data',
      output => String(output).includes(url) && resolve(),
    );
    server.once('exit', code =>
      reject(new Error(`The preview server exited with code ${code}`)),
    );
  });
  return { url, stop: () => void server.kill() };
}
