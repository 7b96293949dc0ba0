import { startServer } from '../index';
import { PlantStandIn } from './plant-stand-in';

// A server in a process of its own, whose memory a test can cap and read.

const server = await startServer({
  dataDir: String(process.argv[2]),
  plantIdentifier: new PlantStandIn(),
  rateLimits: { identify: 1000 },
});
const { token } = await server.createAccount('ana');

process.on('message', () => process.send?.(process.resourceUsage().maxRSS / 1024));
process.send?.({ url: server.url, token });
