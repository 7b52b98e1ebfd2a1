import * as z from 'zod';

// Building a schema otherwise probes `new Function`, which the content security policy reports as a violation.
z.config({ jitless: true });
