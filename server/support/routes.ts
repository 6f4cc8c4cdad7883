import { availabilitySchema } from '@/domain/support/thread';

import type { Routes } from '../http/routes';
import type { RateLimit } from '../limits/rateLimits';
import { inboxRoutes } from './inboxRoutes';
import { createLiveHub } from './liveHub';
import { serveSocket } from './liveSocket';
import { queueDueNotices } from './notices';
import { availabilityReader } from './presence';
import { threadRoutes } from './threadRoutes';

// Generous, because a mobile network puts many phones behind one address.
const SOCKETS: RateLimit = { name: 'sockets', most: 3000, mostInDemo: 60_000, perSeconds: 60 };
const NOTICES_EVERY_MS = 15_000;

export const supportRoutes: Routes = async (api, { context }) => {
  const readAvailability = availabilityReader(context);
  const hub = createLiveHub(context, readAvailability);
  api.addHook('onClose', hub.close);
  context.jobs.repeat('support-notices', NOTICES_EVERY_MS, () => queueDueNotices(context));

  await api.register(threadRoutes, { context });
  await api.register(inboxRoutes, { context });

  api.get(
    '/support/availability',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Whether an agent is online, and the usual wait', response: { 200: availabilitySchema } },
    },
    readAvailability,
  );

  api.get(
    '/support/live',
    {
      websocket: true,
      config: { access: 'anyone', limit: SOCKETS },
      schema: {
        summary: 'A WebSocket for changes to threads',
        description: 'It sends nothing until the first frame, `{"type": "hello", "token": "…"}`, has signed it in.',
      },
    },
    (socket) => serveSocket(context, hub, socket),
  );
};
