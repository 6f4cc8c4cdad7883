import { z } from 'zod';

// Zod would compile each schema with `new Function`, which Hermes does slowly and the web app's security policy forbids.
z.config({ jitless: true });
